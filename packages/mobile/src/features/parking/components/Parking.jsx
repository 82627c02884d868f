import { useTranslation } from 'react-i18next';
import { CallButton, Screen } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { SubscriptionCard } from '../../billing/components/SubscriptionCard';
import { ParkingHelp } from './ParkingHelp';
import { PlatesSection } from './PlatesSection';

export function Parking() {
  const { t } = useTranslation();
  const { membership, association } = useMembership();
  const phone = association.contactPhone;
  const call = phone && <CallButton phone={phone} aria-label={t('access.callAdmin')} />;

  return (
    <Screen label={association.name} title={t('places.parking')} actions={call}>
      <SubscriptionCard membership={membership} />
      <PlatesSection membershipId={membership.id} />
      <ParkingHelp call={call} />
    </Screen>
  );
}
