import { useLocalSearchParams } from 'expo-router';
import { PaymentDetail } from '../../../src/features/billing/components/PaymentDetail';

export default function OnePayment() {
  const { id } = useLocalSearchParams();
  return <PaymentDetail id={encodeURIComponent(id)} />;
}
