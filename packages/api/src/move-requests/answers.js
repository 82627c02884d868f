import { z } from 'zod';

const party = z.strictObject({
  membershipId: z.guid(),
  name: z.string().nullable(),
  unitLabel: z.string().nullable(),
  phone: z.string().nullable(),
});

export const moveRequestAnswer = z.strictObject({
  id: z.guid(),
  associationId: z.guid(),
  plate: z.string(),
  status: z
    .enum(['waiting', 'with_admins', 'on_my_way', 'unanswered', 'unknown_car'])
    .describe('`with_admins`: the owner has no account, so the admins were asked to call them'),
  side: z.enum(['asker', 'owner', 'host']).nullable().describe("The caller's part in it"),
  createdAt: z.iso.datetime(),
  answeredAt: z.iso.datetime().nullable(),
  asker: party.optional().describe('Only with `scope=all`'),
  keeper: party
    .extend({ isHost: z.boolean() })
    .nullish()
    .describe("The car's owner or the guest's host. Only with `scope=all`."),
});
