import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { createCaller } from '../../packages/api/test/support/client.js';
import { secondsUntilCaughtUp } from '../catching-up.js';
import { columnOf } from '../stored.js';
import { slowestMs } from '../timing.js';
import { secondsUntil } from '../waiting.js';

const END_ALL_SESSIONS = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`;

// The pool gives up on a connection after 5 s, and the app on a read after 10.
const SLOWEST_MS = 7000;

export const database = {
  title: 'every database connection cut; the database unreachable for 10 s',
  underLoad: true,

  async run(site, note) {
    const { relay, apis, traffic, load } = site;
    const health = () =>
      Promise.all(apis.map(async ({ url }) => (await createCaller(url).get('/health')).status));

    let cut = 0;
    for (let round = 0; round < 5; round++) {
      cut += (await columnOf(site.database, END_ALL_SESSIONS)).length;
      await sleep(1000);
      cut += relay.cut();
      await sleep(1000);
    }
    note(`${cut} connections cut in 10 rounds, by PostgreSQL and on the wire`);

    relay.setReachable(false);
    relay.cut();
    const [outage, itsStart, healthMeanwhile] = await Promise.all([
      traffic.watchFor(10_000),
      traffic.watchFor(3000),
      health(),
    ]);
    const meanwhile = outage.answers();
    relay.setReachable(true);
    assert.deepEqual(healthMeanwhile, [503, 503]);
    assert.deepEqual([...new Set(meanwhile.map(({ status }) => status))], [503]);
    note(`all ${meanwhile.length} answers meanwhile were 503, within ${slowestMs(meanwhile)} ms`);

    const isHealthy = async () => (await health()).every((status) => status === 200);
    note(`both replicas were healthy ${await secondsUntil('service returns', isHealthy)} s later`);
    await load.stop();
    assert.ok(slowestMs(itsStart.answers()) < SLOWEST_MS, 'a request was kept waiting for its 503');
    note(`the gate and the mail had caught up ${await secondsUntilCaughtUp(site)} s later`);
  },
};
