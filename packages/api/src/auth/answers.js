import { LOCALE_CODES } from '@ograda/shared/accounts';
import { z } from 'zod';

export const userAnswer = z.strictObject({
  id: z.guid(),
  name: z.string().nullable().describe('Null until the profile is filled in'),
  phone: z.e164().nullable(),
  email: z.string().nullable(),
  locale: z.enum(LOCALE_CODES),
  emailNotices: z.boolean(),
  createdAt: z.iso.datetime(),
});

export const sessionAnswer = z.strictObject({ token: z.string(), user: userAnswer });
