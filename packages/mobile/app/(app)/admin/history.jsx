import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen } from '../../../src/components/ui';
import { useMembership } from '../../../src/contexts/Membership';
import { useAssociationHistory } from '../../../src/features/history/api';
import { HistoryEntryRow } from '../../../src/features/history/components/HistoryEntries';

export default function AssociationHistory() {
  const { t } = useTranslation('history');
  const query = useAssociationHistory(useMembership().association.id);

  return (
    <Screen back="/admin" scroll={false} label={t('places.admin')} title={t('title')}>
      <PagedList
        query={query}
        empty={<EmptyState icon={History} title={t('empty.title')} text={t('empty.text')} />}
        renderRow={(entry) => <HistoryEntryRow namesMember entry={entry} />}
      />
    </Screen>
  );
}
