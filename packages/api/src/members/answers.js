import { MEMBER_ROLES } from '@ograda/shared/memberships';
import { z } from 'zod';
import { userAnswer } from '../auth/answers.js';
import { subscriptionAnswer } from '../billing/answers.js';
import { CONTACT_REASONS } from './standing.js';

const status = z.enum(['pending', 'approved', 'rejected', 'removed']);

export const membershipAnswer = z.strictObject({
  id: z.guid(),
  userId: z.guid(),
  associationId: z.guid(),
  role: z.enum(MEMBER_ROLES),
  status,
  unitLabel: z.string().nullable(),
  lastActiveAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
  subscription: subscriptionAnswer,
});

export const memberAnswer = membershipAnswer.extend({
  user: userAnswer.pick({ id: true, name: true, phone: true }).extend({ hasAccount: z.boolean() }),
  plateNumbers: z.array(z.string()),
  contactReasons: z.array(z.enum(Object.keys(CONTACT_REASONS))),
});

export const memberDetailAnswer = memberAnswer.extend({
  flatmates: z
    .array(z.strictObject({ id: z.guid(), name: z.string().nullable(), status }))
    .describe('Who else lives in the flat. Empty unless an admin asks.'),
});
