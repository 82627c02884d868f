import closeWithGrace from 'close-with-grace';
import { createAppleId } from './adapters/apple-id.js';
import { createDiskFiles } from './adapters/files.js';
import { createHttpGate } from './adapters/gate.js';
import { createSmtpMailer } from './adapters/smtp.js';
import { createStores } from './adapters/stores.js';
import { readConfig, SettingsError } from './config.js';
import { systemClock } from './lib/clock.js';
import { connectDatabase } from './lib/database.js';
import { createLog } from './lib/log.js';
import { migrateDatabase } from './lib/migrate.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

function readConfigOrExit() {
  try {
    return readConfig(process.env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** The real outside world. */
export const connectServices = (config, log) => ({
  config,
  log,
  db: connectDatabase(config, log),
  clock: systemClock,
  mailer: createSmtpMailer(config),
  gate: createHttpGate(config),
  stores: createStores(config),
  appleId: createAppleId(config),
  files: createDiskFiles(config),
});

/**
 * Runs a production process. `start` is handed the real outside world, and returns the function
 * that stops it again on SIGTERM.
 */
export async function runWithServices(start) {
  const config = readConfigOrExit();
  const log = createLog(config);
  await migrateDatabase(config, log);

  const services = connectServices(config, log);
  const stop = await start(services);

  const options = { delay: 25_000, logger: log, skip: STOP_SIGNALS };
  const { close } = closeWithGrace(options, async ({ err }) => {
    if (err) log.error({ err }, 'stopping after an error');
    await stop();
    services.mailer.close();
    await services.db.close();
  });
  // Under `npm start` a signal arrives twice, and close-with-grace would exit at the second.
  new Promise((resolve) => STOP_SIGNALS.forEach((name) => process.on(name, resolve))).then(close);
}
