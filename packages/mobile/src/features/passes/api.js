import { useMembership } from '../../contexts/Membership';
import { api } from '../../lib/api';
import { findListed, itemsOfPages } from '../../lib/listed';
import { usePagedRead, useRead } from '../../lib/reads';
import { useWrite } from '../../lib/writes';
import { fromDraft, untilNextStatus } from './hours';

const entities = ['pass'];

const usePassesPath = () => `/associations/${useMembership().association.id}/passes`;

/** `params` are the API's: `scope`, `filter` and `q`. */
export const usePasses = (params) =>
  usePagedRead(usePassesPath(), {
    params,
    entities,
    refetchInterval: ({ state }) => untilNextStatus(itemsOfPages(state.data)),
  });

/** A pass that any list has shown opens at once, and offline too. */
export const usePass = (id) =>
  useRead(`/passes/${encodeURIComponent(id)}`, {
    entities,
    placeholderData: () => findListed('passes', id),
    refetchInterval: ({ state }) => untilNextStatus(state.data ? [state.data] : []),
  });

export function useIssuePass(options) {
  const path = usePassesPath();
  return useWrite({
    send: (draft, id) => api.post(path, { ...fromDraft(draft), id }),
    entities,
    ...options,
  });
}

export const useRevokePass = (id, options) =>
  useWrite({ send: () => api.post(`/passes/${id}/revoke`), entities, ...options });
