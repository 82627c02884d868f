import { useTranslation } from 'react-i18next';
import { Screen } from '../../../src/components/ui';
import { useMembership } from '../../../src/contexts/Membership';
import { HistoryList } from '../../../src/features/history/components/HistoryList';

export default function AssociationHistory() {
  const { t } = useTranslation('history');
  const { association } = useMembership();

  return (
    <Screen wide back="/admin" scroll={false} label={t('places.admin')} title={t('title')}>
      <HistoryList associationId={association.id} />
    </Screen>
  );
}
