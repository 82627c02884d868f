import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MembersOnly } from '../../../src/components/MembersOnly';
import { PassDetail } from '../../../src/features/passes/components/PassDetail';

export default function PassRoute() {
  const { t } = useTranslation('passes');
  const { id } = useLocalSearchParams();
  return (
    <MembersOnly approved back="/guests" title={t('pass')}>
      <PassDetail id={id} />
    </MembersOnly>
  );
}
