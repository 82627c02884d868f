import { z } from 'zod';

export const historyAnswer = z.strictObject({
  id: z.guid(),
  action: z.string(),
  details: z.looseObject({}),
  text: z.string().describe("What happened, in the reader's language"),
  actorId: z.guid().nullable().describe('Null for what Ograda did by itself'),
  actorName: z.string().nullable(),
  membershipId: z.guid().nullable(),
  memberUserId: z.guid().nullable(),
  memberName: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
