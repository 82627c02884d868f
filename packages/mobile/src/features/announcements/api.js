import { useMembership } from '../../contexts/Membership';
import { api } from '../../lib/api';
import { usePagedRead } from '../../lib/reads';
import { useWrite } from '../../lib/writes';

const entities = ['announcement'];

const useBoardPath = () => `/associations/${useMembership().association.id}/announcements`;

export const useAnnouncementBoard = () => usePagedRead(useBoardPath(), { entities });

export function usePostAnnouncement(options) {
  const path = useBoardPath();
  return useWrite({
    send: (announcement, id) => api.post(path, { ...announcement, id }),
    entities,
    ...options,
  });
}

export const useTakeAnnouncementDown = (id) =>
  useWrite({ send: () => api.delete(`/announcements/${id}`), entities });
