import fp from 'fastify-plugin';
import { judgeAccess } from '../lib/access-rules.js';
import { Refusal } from '../lib/refusal.js';

function requireSession(request) {
  if (!request.caller) throw new Refusal('signed_out');
}

function enforce(rule, request) {
  requireSession(request);
  const code = judgeAccess(rule, request.caller, request.subject);
  if (code) throw new Refusal(code);
}

/** Enforces each route's `config.access`. A route without one stops the server from starting. */
export const accessPlugin = fp(async (app) => {
  app.addHook('onRoute', (route) => {
    const rule = route.config?.access;
    if (!rule) throw new Error(`${route.method} ${route.url} does not say who may call it`);
    if (!rule.idInBody) return;

    const enforceOnBody = async (request) => {
      await request.identify(rule.table, request.body[rule.idInBody]);
      enforce(rule, request);
    };
    route.preHandler = [enforceOnBody].concat(route.preHandler ?? []);
  });

  app.addHook('onRequest', async (request) => {
    const rule = request.routeOptions.config.access;
    if (request.is404 || rule.who === 'anyone') return;
    if (rule.table && !rule.idInBody) enforce(rule, request);
    else requireSession(request);
  });
});
