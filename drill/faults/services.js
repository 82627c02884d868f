import assert from 'node:assert/strict';
import { FAULTS } from '../../dev/loopback/behaviour.js';
import { createCaller, outcomeOf } from '../../packages/api/test/support/client.js';
import { secondsUntilCaughtUp } from '../catching-up.js';
import { columnOf } from '../stored.js';
import { medianMs, slowestMs } from '../timing.js';

// Longer than either adapter waits for an answer.
const FAULT_MS = 11_000;
// Shorter than that, so a request that waited for the gate or the mail would show.
const SLOWEST_MS = 5000;

const describe = (answers) =>
  `${answers.length} requests, median ${medianMs(answers)} ms, ` +
  `slowest ${slowestMs(answers)} ms`;

export const services = {
  title: 'the gate and SMTP down, failing, answering rubbish, and slow',
  underLoad: true,

  async run(site, note) {
    const { apis, gate, smtp, traffic, load } = site;
    const behave = (behaviour) => [gate, smtp].forEach((server) => server.behave(behaviour));
    // Nobody can sign in without mail, and the writes must go on through each fault.
    await traffic.signInAhead(160);
    const spells = { normal: await traffic.watchFor(FAULT_MS) };

    for (const fault of FAULTS) {
      behave(fault);
      const askingForCode = createCaller(apis[0].url).post('/auth/code', { email: 'a@example.ro' });
      spells[fault] = await traffic.watchFor(FAULT_MS);
      assert.equal(outcomeOf(await askingForCode), '503 unavailable');
    }
    behave('normal');
    await load.stop();

    for (const [behaviour, spell] of Object.entries(spells)) {
      const answers = spell.answers();
      note(`${behaviour}: ${describe(answers)}`);
      assert.deepEqual(
        answers.filter(({ status }) => status < 200 || status >= 300),
        [],
      );
      assert.ok(medianMs(answers) <= 3 * medianMs(spells.normal.answers()));
      assert.ok(slowestMs(answers) < SLOWEST_MS);
    }
    note(`the gate and the mail had caught up ${await secondsUntilCaughtUp(site)} s later`);
    const falseAlarms = "select params from notifications where params::text ~ 'not_recognised'";
    assert.deepEqual(await columnOf(site.database, falseAlarms), []);
  },
};
