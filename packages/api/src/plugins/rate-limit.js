import rateLimit from '@fastify/rate-limit';
import fp from 'fastify-plugin';
import { MINUTE } from '../lib/clock.js';
import { Refusal } from '../lib/refusal.js';

/** Limits the requests of each session or, where there is no valid one, of each IP address. */
export const rateLimitPlugin = fp(async (app, { config }) => {
  await app.register(rateLimit, {
    global: false,
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE,
    cache: 50_000,
    keyGenerator: (request) => request.caller?.sessionId ?? request.ip,
  });
  const count = app.createRateLimit();

  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.rateLimit === false) return;
    const { isExceeded, ttlInSeconds } = await count(request);
    if (!isExceeded) return;
    throw new Refusal('too_many', {
      message: 'Too many requests in a minute.',
      limit: 'requests',
      retryAfterSeconds: ttlInSeconds,
    });
  });
});
