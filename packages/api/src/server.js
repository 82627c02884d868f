import cors from '@fastify/cors';
import Fastify, { LogController } from 'fastify';
import { importFromAreas } from './areas.js';
import { writeJson } from './lib/json-text.js';
import { accessPlugin } from './plugins/access.js';
import { answerError, errorsPlugin } from './plugins/errors.js';
import { healthPlugin } from './plugins/health.js';
import { liveUpdatesPlugin } from './plugins/live-updates.js';
import { multipartPlugin } from './plugins/multipart.js';
import { openApiPlugin } from './plugins/openapi.js';
import { rateLimitPlugin } from './plugins/rate-limit.js';
import { sessionsPlugin } from './plugins/sessions.js';
import { validationPlugin } from './plugins/validation.js';
import { writesPlugin } from './plugins/writes.js';

// In the order in which a request meets them.
const PLUGINS = [
  errorsPlugin,
  sessionsPlugin,
  rateLimitPlugin,
  accessPlugin,
  multipartPlugin,
  validationPlugin,
  writesPlugin,
  liveUpdatesPlugin,
  openApiPlugin,
  healthPlugin,
];

/** The API, built from `{ config, log, db, clock, mailer, gate, stores, appleId, files }`. */
export async function assembleServer(services) {
  const { config, log } = services;
  const app = Fastify({
    loggerInstance: log,
    // Addresses hold invite codes, plates and names.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: 64 * 1024,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    frameworkErrors: answerError,
    return503OnClosing: false,
  });
  app.setReplySerializer(writeJson);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  // A request that is under way at a stop would otherwise leave its connection open for a minute.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });

  await app.register(cors, {
    origin: [new URL(config.PUBLIC_URL).origin],
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  for (const plugin of PLUGINS) await app.register(plugin, services);
  for (const { routes } of await importFromAreas('routes.js')) app.register(routes, services);
  return app;
}
