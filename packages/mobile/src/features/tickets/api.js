import { api } from '../../lib/api';
import { findListed } from '../../lib/listed';
import { usePagedRead, useRead } from '../../lib/reads';
import { useWrite } from '../../lib/writes';

const entities = ['ticket'];

/** One's own tickets, or with `{ scope: 'all', status }` the association's. */
export const useTickets = (associationId, params) =>
  usePagedRead(`/associations/${associationId}/tickets`, {
    params,
    entities: [...entities, 'notification'],
  });

export const useTicketCounts = (associationId) =>
  useRead(`/associations/${associationId}/ticket-counts`, { entities });

/** A ticket that was seen in a list opens at once, also offline. */
export const useTicket = (id) =>
  useRead(`/tickets/${encodeURIComponent(id)}`, {
    entities,
    placeholderData: () => findListed('tickets', id),
  });

export const useTicketMessages = (id) =>
  usePagedRead(`/tickets/${encodeURIComponent(id)}/messages`, { entities });

export const useReplyToTicket = (ticketId, options) =>
  useWrite({
    send: (message, id) => api.post(`/tickets/${ticketId}/messages`, { ...message, id }),
    entities,
    ...options,
  });

export const useSetTicketStatus = (id, options) =>
  useWrite({ send: (status) => api.patch(`/tickets/${id}`, { status }), entities, ...options });
