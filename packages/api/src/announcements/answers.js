import { z } from 'zod';

export const announcementAnswer = z.strictObject({
  id: z.guid(),
  associationId: z.guid(),
  title: z.string(),
  body: z.string(),
  createdAt: z.iso.datetime(),
});
