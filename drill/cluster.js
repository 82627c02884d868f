import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startLoopbackGate } from '../dev/loopback/gate.js';
import { startLoopbackSmtp } from '../dev/loopback/smtp.js';
import { createDatabase, dropDatabase, localDatabaseUrl } from '../dev/server/local-database.js';
import { freePort } from '../dev/server/ports.js';
import { startDatabaseRelay } from './database-relay.js';
import { superviseProcess } from './process.js';

/** All that a server needs around it: an empty database and folder, a mail server and a gate. */
export async function createSurroundings(moreSettings) {
  const database = `ograda_drill_${randomUUID().slice(0, 8)}`;
  await createDatabase(database);
  const scratch = await mkdtemp(join(tmpdir(), 'ograda-drill-'));
  // The files folder is a link, so that it can be pointed at something unwritable in one step.
  await mkdir(join(scratch, 'disk'));
  await symlink('disk', join(scratch, 'files'));

  const relay = await startDatabaseRelay(localDatabaseUrl(database));
  const smtp = await startLoopbackSmtp();
  const gate = await startLoopbackGate();
  const settings = {
    ...smtp.settings,
    ...gate.settings,
    NODE_ENV: 'production',
    DATABASE_URL: relay.url,
    DATABASE_POOL_SIZE: '5',
    FILES_DIR: join(scratch, 'files'),
    PUBLIC_URL: 'https://ograda.example',
    TMPDIR: scratch,
    ...moreSettings,
  };

  async function close() {
    await Promise.all([relay.close(), smtp.close(), gate.close()]);
    await Promise.all([dropDatabase(database), rm(scratch, { recursive: true })]);
  }
  return { database, scratch, relay, smtp, gate, settings, close };
}

/** Two API processes and two workers, not yet started. */
export async function createCluster({ settings }) {
  const ports = await Promise.all([freePort(), freePort()]);
  const apis = ports.map((port) => ({
    ...superviseProcess('index.js', { ...settings, PORT: `${port}` }),
    url: `http://127.0.0.1:${port}`,
  }));
  const workers = apis.map(() => superviseProcess('worker.js', settings));
  return { apis, processes: [...apis, ...workers] };
}
