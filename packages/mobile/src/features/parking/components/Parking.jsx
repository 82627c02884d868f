import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { SubscriptionCard } from '../../billing/components/SubscriptionCard';
import { ParkingHelp } from './ParkingHelp';
import { PlatesSection } from './PlatesSection';

export function Parking() {
  const { t } = useTranslation();
  const { membership, association } = useMembership();
  return (
    <Screen label={association.name} title={t('places.parking')}>
      <SubscriptionCard membership={membership} />
      <PlatesSection membershipId={membership.id} />
      <ParkingHelp phone={association.contactPhone} />
    </Screen>
  );
}
