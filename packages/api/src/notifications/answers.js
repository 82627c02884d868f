import { NOTIFICATION_REFS } from '@ograda/shared/notifications';
import { z } from 'zod';

export const notificationAnswer = z.strictObject({
  id: z.guid(),
  userId: z.guid(),
  associationId: z.guid(),
  associationName: z.string(),
  kind: z.enum(Object.keys(NOTIFICATION_REFS)),
  refId: z.guid(),
  title: z.string().describe("In the user's language"),
  text: z.string().describe("In the user's language"),
  readAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
