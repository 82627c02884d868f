import { useRead } from '../../lib/reads';

export const useAssociationSummary = (associationId) =>
  useRead(`/associations/${associationId}/summary`, {
    entities: ['membership', 'document', 'plate', 'payment', 'pass', 'ticket', 'gate'],
  });
