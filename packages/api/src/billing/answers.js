import { z } from 'zod';

export const subscriptionAnswer = z.strictObject({
  id: z.guid().nullable(),
  membershipId: z.guid(),
  paidBy: z.enum(['self', 'association']).nullable(),
  validFrom: z.iso.date().nullable(),
  validTo: z.iso.date().nullable(),
  status: z.enum(['active', 'expired', 'none']),
});
