import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createJobRunner } from '@ograda/api/src/job-runner.js';
import { assembleServer } from '@ograda/api/src/server.js';
import { controlRoutes } from './controls/routes.js';
import { fillWithDemoData } from './demo/index.js';
import { keepGateMemory, readGateMemory } from './gate-memory.js';
import { createDatabase, databaseNameIn, localDatabaseUrl } from './local-database.js';
import { openServicesWithStandIns } from './services.js';
import { findTestLogins } from './test-logins.js';

/** Where a database's files and its gate's memory are kept. */
export const dataFolderOf = (database) =>
  join(import.meta.dirname, '../.data', `db-${encodeURIComponent(database)}`);

/** The API and its jobs in one process, with a stand-in for every outside service. */
export async function startDevServer(env, { onMail, onDemoStart } = {}) {
  const database = databaseNameIn(env.DATABASE_URL ?? '') || 'ograda_dev';
  const folder = dataFolderOf(database);
  if (await createDatabase(database)) await rm(folder, { recursive: true, force: true });

  const settings = {
    LOG_LEVEL: 'warn',
    ...env,
    DATABASE_URL: localDatabaseUrl(database),
    FILES_DIR: env.FILES_DIR || join(folder, 'files'),
  };
  const gateMemory = await readGateMemory(folder);
  const services = await openServicesWithStandIns(settings, { onMail, gateMemory });
  const { config, db, gate } = services;
  const saveGateMemory = keepGateMemory(folder, gate.memory);
  if (env.DEMO !== 'off') await fillWithDemoData(services, onDemoStart);
  const logins = await findTestLogins(db);

  const jobs = await createJobRunner(services);
  const app = await assembleServer(services);
  app.addHook('onSend', allowLoopbackPages);
  app.register(controlRoutes, { prefix: '/dev', services, jobs, logins });
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  await jobs.start();

  async function close() {
    await Promise.all([jobs.stop(), app.close()]);
    await Promise.all([saveGateMemory(), db.close()]);
  }
  return { url, services, jobs, logins, close };
}

/** The API lets in one origin, but a browser may call this machine localhost or 127.0.0.1. */
async function allowLoopbackPages({ headers: { origin } }, reply) {
  if (/^http:\/\/(localhost|127\.0\.0\.1):\d+$/.test(origin)) {
    reply.header('access-control-allow-origin', origin);
  }
}
