import { spacePlate } from '@ograda/shared/plates';
import { i18n } from '../../lib/i18n';

/** The address of a new ticket that already says that the gate does not open for a plate. */
export function plateTicketHref(number) {
  const [title, description] = ['title', 'description'].map((field) =>
    encodeURIComponent(i18n.t(`parking:ticket.${field}`, { plate: spacePlate(number) })),
  );
  return `/tickets/new?title=${title}&description=${description}`;
}
