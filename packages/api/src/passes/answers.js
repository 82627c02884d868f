import { PASS_STATUSES } from '@ograda/shared/passes';
import { GATE_STATES } from '@ograda/shared/plates';
import { z } from 'zod';

const guestDetail = z.string().nullable().describe('Null from 90 days after the pass has ended');

export const passAnswer = z.strictObject({
  id: z.guid(),
  associationId: z.guid(),
  membershipId: z.guid(),
  issuerId: z.guid(),
  issuer: z.strictObject({ name: z.string().nullable(), unitLabel: z.string().nullable() }),
  plate: guestDetail,
  guestName: guestDetail,
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  status: z.enum(PASS_STATUSES),
  revokedAt: z.iso.datetime().nullable(),
  revokedBy: z.enum(['issuer', 'admin']).nullable(),
  gateState: z.enum(GATE_STATES).nullable().describe('Null unless the pass is due at the gate'),
  createdAt: z.iso.datetime(),
});
