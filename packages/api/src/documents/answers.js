import { PROOF_TYPES } from '@ograda/shared/documents';
import { z } from 'zod';

export const documentAnswer = z.strictObject({
  id: z.guid(),
  membershipId: z.guid(),
  type: z.enum(PROOF_TYPES),
  status: z.enum(['pending', 'approved', 'rejected']),
  reason: z.string().nullable(),
  filePath: z.string().nullable().describe('The API path of the file; null once it is deleted'),
  contentType: z.enum(['image/jpeg', 'application/pdf']),
  createdAt: z.iso.datetime(),
  decidedAt: z.iso.datetime().nullable(),
});
