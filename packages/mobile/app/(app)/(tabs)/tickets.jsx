export { OwnTickets as default } from '../../../src/features/tickets/components/OwnTickets';
