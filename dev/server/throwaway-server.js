import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createPeople } from '@ograda/api/test/support/people.js';
import { dataFolderOf, startDevServer } from './dev-server.js';
import { dropDatabase, localDatabaseUrl } from './local-database.js';

/** A dev server for tests, on a free port and a database of its own. `start` also restarts it. */
export function createThrowawayServer() {
  const database = `ograda_test_${randomUUID().slice(0, 8)}`;
  let server;

  async function stop() {
    await server?.close();
    server = null;
  }

  return {
    async start(settings) {
      await stop();
      server = await startDevServer({
        DATABASE_URL: localDatabaseUrl(database),
        DATABASE_POOL_SIZE: '5',
        DEMO: 'off',
        LOG_LEVEL: 'error',
        PORT: '0',
        PUBLIC_URL: 'http://localhost:8081',
        ...settings,
      });
      const { url, services, jobs } = server;
      return { ...services, ...createPeople(url, services.mailer), url, runJobs: jobs.drain };
    },

    async discard() {
      await stop();
      await dropDatabase(database);
      await rm(dataFolderOf(database), { recursive: true, force: true });
    },
  };
}
