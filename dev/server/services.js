import { createDiskFiles } from '@ograda/api/src/adapters/files.js';
import { readConfig } from '@ograda/api/src/config.js';
import { connectDatabase } from '@ograda/api/src/lib/database.js';
import { createLog } from '@ograda/api/src/lib/log.js';
import { migrateDatabase } from '@ograda/api/src/lib/migrate.js';
import { createTestAppleId } from './stand-ins/apple-id.js';
import { createSettableClock } from './stand-ins/clock.js';
import { createTestGate } from './stand-ins/gate.js';
import { createInbox } from './stand-ins/inbox.js';
import { createTestStores } from './stand-ins/stores.js';

/** What the API is built from: a real, migrated database and disk, and stand-ins for all else. */
export async function openServicesWithStandIns(settings, { onMail, gateMemory } = {}) {
  // Every server must name these two, though the inbox uses neither.
  const config = readConfig({ SMTP_URL: 'smtp://localhost', MAIL_FROM: 'Ograda', ...settings });
  const log = createLog(config);
  await migrateDatabase(config, log);

  const clock = createSettableClock();
  return {
    config,
    log,
    clock,
    db: connectDatabase(config, log),
    mailer: createInbox({ onMessage: onMail }),
    gate: createTestGate(clock, gateMemory),
    stores: createTestStores(),
    appleId: createTestAppleId(),
    files: createDiskFiles(config),
  };
}
