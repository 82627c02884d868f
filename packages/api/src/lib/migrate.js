import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Brings the schema up to date. Processes that start together take turns. */
export async function migrateDatabase(config, log) {
  const applied = await runner({
    databaseUrl: config.DATABASE_URL,
    dir: fileURLToPath(new URL('../../db/migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
  if (applied.length > 0) log.info(`Applied ${applied.length} migrations`);
}
