import { usePagedRead } from '../../lib/reads';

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

export const useAssociationHistory = (associationId) =>
  usePagedRead(`/associations/${associationId}/history`, { entities });

export const useMembershipHistory = (membershipId) =>
  usePagedRead(`/memberships/${membershipId}/history`, {
    params: { limit: MEMBER_PAGE },
    entities,
  });
