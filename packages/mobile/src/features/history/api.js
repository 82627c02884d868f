import { usePagedRead } from '../../lib/reads';
import { useFreshUser } from '../settings/api';

const MEMBER_PAGE = 10;

const entities = [
  'association',
  'membership',
  'document',
  'plate',
  'pass',
  'payment',
  'ticket',
  'gate',
  'announcement',
];

function useEntries(path, params) {
  // The API words them in the account's language, which another device may have changed.
  useFreshUser();
  return usePagedRead(path, { params, entities });
}

export const useAssociationHistory = (associationId) =>
  useEntries(`/associations/${associationId}/history`);

export const useMembershipHistory = (membershipId) =>
  useEntries(`/memberships/${membershipId}/history`, { limit: MEMBER_PAGE });
