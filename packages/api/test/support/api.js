import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import {
  createDatabase,
  dropDatabase,
  localDatabaseUrl,
  queryOnce,
} from '../../../../dev/server/local-database.js';
import { openServicesWithStandIns } from '../../../../dev/server/services.js';
import { createJobRunner } from '../../src/job-runner.js';
import { assembleServer } from '../../src/server.js';
import { createPeople } from './people.js';

/** Turns an answer that differs from its route's schema into a 500, and logs how. */
async function holdToSchema(request, reply, payload) {
  const { statusCode } = reply;
  if (statusCode >= 300 || request.method === 'OPTIONS') return;
  const shape = request.routeOptions.schema.response[statusCode];
  assert.ok(shape, `the route does not declare ${statusCode}`);
  if (!reply.getHeader('content-type')?.includes('json')) return;
  const { error } = shape.safeParse(JSON.parse(payload));
  assert.equal(error, undefined, `${payload} differs from its schema: ${error}`);
}

/**
 * The API on a database of its own, with stand-ins for all else, until the test file ends.
 * Jobs run only on `runJobs()`.
 */
export async function startApi(settings = {}, { makeStores, dump } = {}) {
  const database = `ograda_test_${randomUUID().slice(0, 8)}`;
  await createDatabase(database);
  if (dump) await queryOnce(database, dump);
  const services = await openServicesWithStandIns({
    DATABASE_URL: localDatabaseUrl(database),
    DATABASE_POOL_SIZE: '5',
    PUBLIC_URL: 'https://ograda.example',
    FILES_DIR: await mkdtemp(join(tmpdir(), 'ograda-files-')),
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
    ...settings,
  });
  const { config } = services;
  if (makeStores) services.stores = makeStores(config);

  const app = await assembleServer(services);
  app.addHook('onSend', holdToSchema);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const runner = await createJobRunner(services);

  after(async () => {
    await app.close();
    await services.db.close();
    await dropDatabase(database);
    await rm(config.FILES_DIR, { recursive: true, force: true });
  });

  async function storedFiles() {
    const entries = await readdir(config.FILES_DIR, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  }

  return {
    ...services,
    ...createPeople(url, services.mailer),
    services,
    app,
    url,
    storedFiles,
    runJobs: runner.drain,
  };
}
