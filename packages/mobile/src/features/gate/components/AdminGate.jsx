import { useTranslation } from 'react-i18next';
import { hasAnswer, QueryView, Screen } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { useGateOverview } from '../api';
import { GateLists } from './GateLists';

export function AdminGate() {
  const { t } = useTranslation();
  const { association } = useMembership();
  const overview = useGateOverview(association.id);

  return (
    <Screen
      wide
      back="/admin"
      scroll={!hasAnswer(overview)}
      label={t('places.admin')}
      title={t('places.gate')}
    >
      <QueryView query={overview}>
        {(gate) => <GateLists key={gate.manual} associationId={association.id} gate={gate} />}
      </QueryView>
    </Screen>
  );
}
