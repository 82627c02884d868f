import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { control } from './control.js';
import { gateControls } from './gate.js';
import { inventStatement } from './statement.js';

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

  app.register(gateControls, { ...services, prefix: '/gate' });

  app.post('/store/purchases', control({ paymentId: z.guid().toLowerCase() }), async ({ body }) =>
    stores.purchase(body.paymentId),
  );

  app.get('/statement.csv', control(), async (request, reply) =>
    reply.type('text/csv').send(await inventStatement(services)),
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
