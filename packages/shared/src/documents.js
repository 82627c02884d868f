import { z } from 'zod';
import { clearable, idField, paragraphsField } from './fields.js';
import { MAX_LENGTH } from './limits.js';

export const PROOF_TYPES = ['ownership', 'tenancy'];

export const newDocumentSchema = z.object({
  id: idField.optional(),
  type: z.enum(PROOF_TYPES),
});

export const documentDecisionSchema = z
  .object({
    status: z.enum(['approved', 'rejected']),
    reason: clearable(paragraphsField(MAX_LENGTH.reason)),
  })
  .refine(({ status, reason }) => status === 'approved' || reason, {
    path: ['reason'],
    error: 'required',
  });
