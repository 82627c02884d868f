import { z } from 'zod';

export const inviteCodeAnswer = z.strictObject({
  id: z.guid(),
  associationId: z.guid(),
  code: z.string(),
  active: z.boolean(),
  createdAt: z.iso.datetime(),
  joinUrl: z.url().describe('What the QR code holds'),
});

export const invitationAnswer = z.strictObject({ name: z.string(), complexAddress: z.string() });
