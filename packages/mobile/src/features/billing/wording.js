import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { formatFullDay } from '../../lib/format';

export const METHOD_ICONS = {
  card: CreditCard,
  wallet: Smartphone,
  transfer: Landmark,
  cash: Banknote,
};

export function namePayer(t, { membershipId, payerName }) {
  if (!membershipId) return t('collective.title');
  return payerName ?? t('payment.formerMember');
}

/** The payer's flat, or how many flats a collective payment is for. */
export const nameFlats = (t, { unitCount, unitLabel }) =>
  unitCount ? t('flats', { count: unitCount }) : unitLabel;

export const describePaidTime = (t, { status, validTo }) =>
  t(`subscription.${status}`, { day: validTo && formatFullDay(validTo) });
