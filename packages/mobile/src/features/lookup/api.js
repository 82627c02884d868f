import { useRead } from '../../lib/reads';

export const usePlateLookup = (associationId, number) =>
  useRead(`/associations/${associationId}/plate-lookup`, {
    params: { number },
    entities: ['plate', 'pass', 'gate', 'membership', 'payment'],
    // Someone is let in on this answer, so an earlier one is never shown.
    persist: false,
    gcTime: 0,
  });
