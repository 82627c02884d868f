import { ageMembership } from '@ograda/shared/ageing';
import { api } from '../../lib/api';
import { usePagedRead, useRead } from '../../lib/reads';
import { shareApiSheet } from '../../lib/share';
import { useAged } from '../../lib/use-aged';
import { useWrite } from '../../lib/writes';

const SHOWN = ['membership', 'plate', 'payment'];
// Approval, a change of flat and an ending all reach the member's plates, passes and paid time.
const CHANGED = [...SHOWN, 'pass'];

const listOf = (associationId) => `/associations/${associationId}/memberships`;

export const useMemberDirectory = (associationId, { filter, q }) =>
  useAged(
    usePagedRead(listOf(associationId), { params: { filter, q: q || undefined }, entities: SHOWN }),
    ageMembership,
  );

export const useMemberRecord = (id) =>
  useAged(useRead(`/memberships/${encodeURIComponent(id)}`, { entities: SHOWN }), ageMembership);

export const useEnterMember = (associationId, options) =>
  useWrite({
    send: (member, id) => api.post(listOf(associationId), { ...member, id }),
    entities: CHANGED,
    ...options,
  });

export const useChangeMembership = (id, options) =>
  useWrite({
    send: (changes) => api.patch(`/memberships/${id}`, changes),
    entities: CHANGED,
    ...options,
  });

export const shareMemberSheet = (associationId, name) =>
  shareApiSheet(`${listOf(associationId)}.csv`, name);
