import { agePass } from '@ograda/shared/ageing';
import { useMembership } from '../../contexts/Membership';
import { api } from '../../lib/api';
import { findListed } from '../../lib/listed';
import { usePagedRead, useRead } from '../../lib/reads';
import { useAged } from '../../lib/use-aged';
import { useWrite } from '../../lib/writes';
import { fromDraft } from './hours';

const entities = ['pass'];

const usePassesPath = () => `/associations/${useMembership().association.id}/passes`;

/** `params` are the API's: `scope`, `filter` and `q`. */
export const usePasses = (params) =>
  useAged(usePagedRead(usePassesPath(), { params, entities }), agePass);

/** A pass that any list has shown opens at once, and offline too. */
export function usePass(id) {
  const query = useRead(`/passes/${encodeURIComponent(id)}`, {
    entities,
    placeholderData: () => findListed('passes', id),
  });
  return useAged(query, agePass);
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
