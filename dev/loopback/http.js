import Fastify from 'fastify';
import { createBehaviour } from './behaviour.js';

/** Serves the routes that `addRoutes` registers on a free loopback port. */
export async function startLoopbackHttp(addRoutes) {
  const behaviour = createBehaviour();
  const server = Fastify({ forceCloseConnections: true });

  server.addHook('preHandler', async (request, reply) => {
    const fault = await behaviour.forCall();
    if (fault === 'failing') return reply.code(502).send();
    if (fault === 'rubbish') return reply.type('text/html').send('<h1>Welcome to the hotspot</h1>');
    if (fault === 'down') reply.hijack().raw.destroy();
  });
  await addRoutes(server);

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    behave: behaviour.set,
    close: () => server.close(),
  };
}
