import { useLocalSearchParams } from 'expo-router';
import { AllTickets } from '../../../src/features/tickets/components/AllTickets';

export default function AdminTickets() {
  const { status } = useLocalSearchParams();
  return <AllTickets key={status} initialStatus={status} />;
}
