import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { startDevServer } from '../../dev/server/dev-server.js';
import { dropDatabase, localDatabaseUrl } from '../../dev/server/local-database.js';
import { freePort } from '../../dev/server/ports.js';
import { createPeople } from '../../packages/api/test/support/people.js';
import { startWebServer } from './web-server.js';

/** The app, the dev server and an empty database, for one Playwright worker alone. */
export async function startStack() {
  const database = `ograda_e2e_${randomUUID().slice(0, 8)}`;
  const port = await freePort();
  const appUrl = `http://127.0.0.1:${port}`;

  const { url, folder, services, jobs, close } = await startDevServer({
    DATABASE_URL: localDatabaseUrl(database),
    DATABASE_POOL_SIZE: '5',
    DEMO: 'off',
    LOG_LEVEL: 'error',
    PORT: '0',
    PUBLIC_URL: appUrl,
  });
  const web = await startWebServer({ port, apiUrl: url });

  return {
    appUrl,
    api: { ...services, ...createPeople(url, services.mailer), url, runJobs: jobs.drain },
    async stop() {
      await web.close();
      await close();
      await dropDatabase(database);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
