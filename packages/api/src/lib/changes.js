import pg from 'pg';

/**
 * @typedef {import('./audience.js').Audience & { entity: string, id?: string }} Change
 * A hint that something should be read again. It carries no content, and may be lost.
 */

const CHANNEL = 'changes';
const RECONNECT_MS = 500;
// A NOTIFY holds less than 8,000 bytes.
const RECIPIENTS_PER_MESSAGE = 150;

function* toMessages(changes) {
  for (const change of changes) {
    for (let from = 0; from < change.to.length; from += RECIPIENTS_PER_MESSAGE) {
      yield JSON.stringify({ ...change, to: change.to.slice(from, from + RECIPIENTS_PER_MESSAGE) });
    }
  }
}

/** Tells every process of committed changes. Those that pile up meanwhile share a query. */
export function createAnnouncer(db, log) {
  const waiting = new Set();
  let sending = Promise.resolve();

  async function sendWaiting() {
    const messages = [...waiting];
    waiting.clear();
    if (messages.length === 0) return;
    await db
      .run(`select pg_notify('${CHANNEL}', unnest($1::text[]))`, [messages])
      .catch((err) => log.warn({ err }, 'live updates lost'));
  }

  return {
    send(changes) {
      for (const message of toMessages(changes)) waiting.add(message);
      sending = sending.then(sendWaiting);
    },
    flush: () => sending,
  };
}

/** Hears every process's changes. `onGap` is called after a time in which some were missed. */
export async function listenForChanges(config, log, { onChange, onGap }) {
  let client;
  let retry;
  let closed = false;

  async function connect(onListening) {
    client = new pg.Client({
      connectionString: config.DATABASE_URL,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    client.on('notification', ({ payload }) => onChange(JSON.parse(payload)));
    client.on('error', (err) => log.warn({ err }, 'change listener cut'));
    client.once('end', () => {
      if (!closed) retry = setTimeout(connect, RECONNECT_MS, onGap);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      onListening?.();
    } catch {
      await client.end();
    }
  }

  await connect();
  return {
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
