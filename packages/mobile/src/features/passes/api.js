import { useMembership } from '../../contexts/Membership';
import { api } from '../../lib/api';
import { queryClient } from '../../lib/query-client';
import { usePagedRead, useRead } from '../../lib/reads';
import { useWrite } from '../../lib/writes';
import { fromDraft, untilNextStatus } from './hours';

const entities = ['pass'];

const usePassesPath = () => `/associations/${useMembership().association.id}/passes`;

const passesIn = (list) => list?.pages.flatMap((page) => page.items) ?? [];

/** `params` are the API's: `scope`, `filter` and `q`. */
export const usePasses = (params) =>
  usePagedRead(usePassesPath(), {
    params,
    entities,
    refetchInterval: ({ state }) => untilNextStatus(passesIn(state.data)),
  });

/** A pass that any list has shown opens at once, and offline too. */
export function usePass(id) {
  const queryKey = [usePassesPath()];
  return useRead(`/passes/${encodeURIComponent(id)}`, {
    entities,
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey })
        .flatMap(([, list]) => passesIn(list))
        .find((pass) => pass.id === id),
    refetchInterval: ({ state }) => untilNextStatus(state.data ? [state.data] : []),
  });
}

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
