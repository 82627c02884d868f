import { allow } from '@ograda/api/src/lib/access-rules.js';
import { z } from 'zod';

/** A control's route options: it needs no token, and is no part of the API's description. */
export const control = (fields) => ({
  config: { access: allow.anyone, rateLimit: false },
  schema: { hide: true, ...(fields && { body: z.object(fields) }) },
});
