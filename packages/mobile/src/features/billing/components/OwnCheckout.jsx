import Building2 from 'lucide-react-native/icons/building-2';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components/ui';
import { useMembership } from '../../../contexts/Membership';
import { Checkout } from './Checkout';

export function OwnCheckout({ title, back }) {
  const { t } = useTranslation('billing');
  const { membership, association } = useMembership();

  if (association.billingMode === 'individual') {
    return <Checkout title={title} back={back} payer={{ membershipId: membership.id }} />;
  }
  return (
    <Screen label={association.name} title={title} back={back}>
      <EmptyState icon={Building2} title={t('modes.collective')} text={t('pay.nothingToPay')} />
    </Screen>
  );
}
