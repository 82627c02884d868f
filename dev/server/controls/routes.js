import { readFile } from 'node:fs/promises';
import { allow } from '@ograda/api/src/lib/access-rules.js';
import { z } from 'zod';

const PLATE_ANSWERS = ['recognised', 'not_recognised', 'silent'];

/** A control needs no token, and is no part of the API's description. */
const control = (fields) => ({
  config: { access: allow.anyone, rateLimit: false },
  schema: { hide: true, ...(fields && { body: z.object(fields) }) },
});

const serve = (name, type) => async (request, reply) =>
  reply.type(type).send(await readFile(new URL(name, import.meta.url)));

/** The routes under /dev, which steer the stand-ins. */
export async function controlRoutes(app, { services, jobs, logins }) {
  const { config, db, clock, mailer, gate, stores } = services;

  app.get('/', control(), serve('page.html', 'text/html'));
  app.get('/page.js', control(), serve('page.js', 'text/javascript'));
  app.get('/openapi.json', control(), async () => app.swagger());
  app.get('/state', control(), async () => {
    const sites = await db.rows('select id, name from associations order by created_at');
    return {
      appUrl: config.PUBLIC_URL,
      logins,
      now: clock.now(),
      answer: gate.memory.answer,
      sites: sites.map((site) => ({ ...site, connected: gate.isConnected(site.id) })),
    };
  });

  app.get('/inbox', control(), async ({ query }) => ({ items: mailer.messagesTo(query.to) }));

  app.put('/gate', control({ answer: z.enum([...PLATE_ANSWERS, 'down']) }), async ({ body }) => {
    gate.answerAll(body.answer);
    return body;
  });

  app.get('/gate/:site', control(), async ({ params }) => ({ items: gate.held(params.site) }));

  app.put('/gate/:site', control({ connected: z.boolean() }), async ({ params, body }) => {
    gate.setConnected(params.site, body.connected);
    return body;
  });

  app.put('/gate/:site/:plate', control({ answer: z.enum(PLATE_ANSWERS) }), async (request) => {
    gate.answerPlate(request.params.site, request.params.plate, request.body.answer);
    return request.body;
  });

  app.delete('/gate/:site/:plate', control(), async ({ params }, reply) => {
    gate.forget(params.site, params.plate);
    reply.code(204);
  });

  app.post('/store/purchases', control({ paymentId: z.guid().toLowerCase() }), async ({ body }) =>
    stores.purchase(body.paymentId),
  );

  app.put('/clock', control({ now: z.iso.datetime({ offset: true }) }), async ({ body }) => {
    clock.set(body.now);
    return { now: clock.now() };
  });

  app.post('/jobs', control(), async () => {
    await jobs.drain();
    return { now: clock.now() };
  });
}
