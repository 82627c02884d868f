import { GATE_STATES } from '@ograda/shared/plates';
import { z } from 'zod';

export const plateAnswer = z.strictObject({
  id: z.guid(),
  membershipId: z.guid(),
  number: z.string(),
  gateState: z.enum(GATE_STATES),
  gateCheckedAt: z.iso
    .datetime()
    .nullable()
    .describe('When the gate last answered; null while checking'),
  createdAt: z.iso.datetime(),
});
