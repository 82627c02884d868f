import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { api } from '../../lib/api';
import { useOnline } from '../../lib/connection';
import { findListed } from '../../lib/listed';
import { refreshEntities } from '../../lib/query-client';
import { usePagedRead, useRead } from '../../lib/reads';
import { useWrite } from '../../lib/writes';
import { useUnreadTotal } from '../notifications/api';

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

const useInForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** While a thread is on show, what was notified about it counts as read. */
export function useMarkTicketSeen(id, newestMessageId) {
  const isFocused = useIsFocused();
  const inForeground = useInForeground();
  const online = useOnline();
  const shouldMark = useUnreadTotal() > 0 && isFocused && inForeground && online;

  useEffect(() => {
    if (!shouldMark) return;
    // What could not be marked stays unread, which needs no message.
    api.post('/notifications/read', { refId: id }).then(
      () => refreshEntities(['notification']),
      () => {},
    );
  }, [id, newestMessageId, shouldMark]);
}
