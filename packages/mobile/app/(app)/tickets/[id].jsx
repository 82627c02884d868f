import { useLocalSearchParams } from 'expo-router';
import { TicketDetail } from '../../../src/features/tickets/components/TicketDetail';

export default function OneTicket() {
  const { id } = useLocalSearchParams();
  return <TicketDetail key={id} id={id} />;
}
