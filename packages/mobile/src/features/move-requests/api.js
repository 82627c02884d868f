import { ageMoveRequest } from '@ograda/shared/ageing';
import { useMembership } from '../../contexts/Membership';
import { api } from '../../lib/api';
import { usePagedRead } from '../../lib/reads';
import { useAged } from '../../lib/use-aged';
import { useWrite } from '../../lib/writes';

const entities = ['move_request'];

const useRequestsPath = () => `/associations/${useMembership().association.id}/move-requests`;

export function useMoveRequests(scope) {
  // The two scopes' rows differ in shape, so neither can stand in while the other loads.
  const query = usePagedRead(useRequestsPath(), {
    params: { scope },
    entities,
    placeholderData: undefined,
  });
  return useAged(query, ageMoveRequest);
}

export function useAskToMove(options) {
  const path = useRequestsPath();
  return useWrite({ send: ({ plate }, id) => api.post(path, { id, plate }), entities, ...options });
}

export const usePromiseToMove = (id, options) =>
  useWrite({ send: () => api.post(`/move-requests/${id}/answer`), entities, ...options });
