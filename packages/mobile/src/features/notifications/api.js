import { useMembership } from '../../contexts/Membership';
import { api } from '../../lib/api';
import { usePagedRead } from '../../lib/reads';
import { useWrite } from '../../lib/writes';

const entities = ['notification'];

export const useNotificationList = (options) =>
  usePagedRead('/notifications', { entities, ...options });

/** The count comes with the memberships, so only a user with none has to ask for it. */
export function useUnreadTotal() {
  const { query, membership } = useMembership();
  const list = useNotificationList({ enabled: Boolean(query.data) && !membership });
  return membership?.home.unread ?? list.data?.unread;
}

/** One that could not be marked stays unread, which needs no message. */
export const useReadNotification = () =>
  useWrite({ send: (id) => api.post(`/notifications/${id}/read`), entities, onError: () => true });

export const useReadAllNotifications = () =>
  useWrite({ send: () => api.post('/notifications/read', {}), entities });
