import { readFile } from 'node:fs/promises';
import proxy from '@fastify/http-proxy';
import files from '@fastify/static';
import Fastify from 'fastify';
import { WEB_BUNDLE } from './build-web.js';

/** A page on the app's origin in which the app does not run. */
export const BLANK_PAGE = '/blank.html';

const HASHED = /^\/(_expo|assets)\//;

/**
 * Serves the app as deploy/Caddyfile does, and under its content security policy, so that a
 * journey fails if the policy would break that screen in production.
 */
export async function startWebServer({ port, apiUrl, bundle = WEB_BUNDLE }) {
  const caddyfile = await readFile(new URL('../../deploy/Caddyfile', import.meta.url), 'utf8');
  const [, policy] = caddyfile.replace(/\{\$\w+\}/g, '').match(/Content-Security-Policy "(.+)"/);

  const server = Fastify({ forceCloseConnections: true });
  server.addHook('onRequest', async (request, reply) => {
    reply.header('content-security-policy', policy);
  });
  server.register(proxy, { prefix: '/api', upstream: apiUrl, websocket: true });
  server.register(files, { root: bundle });
  server.addHook('onSend', async ({ url }, reply) => {
    if (HASHED.test(url)) reply.header('cache-control', 'public, max-age=31536000, immutable');
  });
  server.get(BLANK_PAGE, (request, reply) => reply.type('text/html').send('<!doctype html>'));
  server.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
  await server.listen({ host: '127.0.0.1', port });
  return server;
}
