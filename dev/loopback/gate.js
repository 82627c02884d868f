import { randomUUID } from 'node:crypto';
import { createSettableClock } from '../server/stand-ins/clock.js';
import { createTestGate } from '../server/stand-ins/gate.js';
import { startLoopbackHttp } from './http.js';

/** The stand-in `barrier`, behind the HTTP protocol of a gate's bridge. */
export async function startLoopbackGate(clock = createSettableClock()) {
  const barrier = createTestGate(clock);
  const token = randomUUID();

  const loopback = await startLoopbackHttp((server) => {
    server.addHook('preHandler', async ({ headers, params }, reply) => {
      if (headers.authorization !== `Bearer ${token}`) return reply.code(401).send();
      if (!(await barrier.list(params.site))) return reply.code(404).send();
    });

    server.get('/sites/:site/plates', ({ params }) => ({ items: barrier.held(params.site) }));

    server.put('/sites/:site/plates/:plate', async ({ params, body }) => ({
      state: await barrier.put(params.site, params.plate, body),
    }));

    server.delete('/sites/:site/plates/:plate', async ({ params }, reply) => {
      await barrier.remove(params.site, params.plate);
      return reply.code(204).send();
    });
  });

  return { ...loopback, barrier, settings: { GATE_URL: loopback.url, GATE_TOKEN: token } };
}
