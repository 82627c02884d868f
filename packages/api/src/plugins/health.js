import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { refuseAsUnavailable } from '../lib/refusal.js';

export async function healthPlugin(app, { db }) {
  app.get('/health', {
    // Phones probe it to learn whether they are online, and a whole block may share an address.
    config: { access: allow.anyone, rateLimit: false },
    schema: {
      summary: 'Whether the server and its database answer',
      response: { 200: z.strictObject({ ok: z.literal(true) }) },
    },
    handler: () => db.row('select true as ok').catch(refuseAsUnavailable),
  });
}
