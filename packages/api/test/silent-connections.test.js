import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import pg from 'pg';
import { localDatabaseUrl } from '../../../dev/server/local-database.js';
import { cutSilentConnections } from '../src/lib/silent-connections.js';

const PATIENCE_MS = 2000;

function openPool(t) {
  const pool = new pg.Pool({ connectionString: localDatabaseUrl('postgres'), max: 1 });
  cutSilentConnections(pool, PATIENCE_MS);
  t.after(() => pool.end());
  return pool;
}

const backendOf = async (pool) => (await pool.query('select pg_backend_pid() as id')).rows[0].id;

describe('a database connection', { concurrency: true }, () => {
  test('that gives no answer is cut, and another takes its place', async (t) => {
    const pool = openPool(t);
    const first = await backendOf(pool);
    await assert.rejects(pool.query('select pg_sleep(15)'), /terminated/);
    assert.notEqual(await backendOf(pool), first);
  });

  test('that keeps answering may be used for longer', async (t) => {
    const client = await openPool(t).connect();
    const first = await backendOf(client);
    for (let ms = 0; ms <= PATIENCE_MS; ms += 100) await client.query('select pg_sleep(0.1)');
    assert.equal(await backendOf(client).finally(() => client.release()), first);
  });

  test('that is not in use is left open', async (t) => {
    const pool = openPool(t);
    const first = await backendOf(pool);
    await wait(PATIENCE_MS + 100);
    assert.equal(await backendOf(pool), first);
  });
});
