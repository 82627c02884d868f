import assert from 'node:assert/strict';
import pLimit from 'p-limit';
import { createCaller, outcomeOf } from '../../packages/api/test/support/client.js';
import { createPeople } from '../../packages/api/test/support/people.js';
import { exceedCounts, exceedSizes } from '../limits/members.js';
import { exceedSignIn } from '../limits/sign-in.js';
import { medianMs, timed } from '../timing.js';

const AT_ONCE = 16;
const MAX_MEGABYTES = 400;
const QUICK_MS = 2000;

const megabytesOf = async (api) => (await api.megabytes()) + (await api.sideMegabytes());

export const limits = {
  title: 'each limit exceeded tenfold',
  underLoad: true,
  // The drill stands where the proxy would, and so can say which address a request came from.
  settings: { TRUSTED_PROXIES: '127.0.0.1' },

  async run({ apis, smtp, load, after }, note) {
    let peak = 0;
    const watch = setInterval(async () => {
      peak = Math.max(...(await Promise.all(apis.map(megabytesOf))), peak);
    }, 200);
    after(() => clearInterval(watch));

    /**
     * Makes `times` requests over the replicas, all but `allowed` of which must get `refusal`. What
     * those few create in `table` goes into the ledger, so the audit shows that no other stored a row.
     */
    async function exceed(what, options, send) {
      const { as, refusal, allowed = 0, times = 10 * (allowed || 1), replicas = apis } = options;
      const attempt = (_, index) => {
        const { url } = replicas[index % replicas.length];
        const headers = options.from && { 'x-forwarded-for': options.from(index) };
        return timed(() => send({ ...createCaller(url, as?.token, headers), url }, index));
      };
      const limit = pLimit(AT_ONCE);
      const answers = await Promise.all(
        Array.from({ length: times }, (...args) => limit(attempt, ...args)),
      );

      const created = answers.filter(({ status }) => status === 201).map(({ body }) => body.id);
      if (options.table) load.record(options.table, ...created);

      const refused = answers.filter((answer) => outcomeOf(answer) === refusal);
      const outcomes = [...new Set(answers.map(outcomeOf))].join(', ');
      assert.equal(
        refused.length,
        times - allowed,
        `${what}: ${refused.length} refused (${outcomes})`,
      );
      assert.ok(
        answers.every(({ status }) => status > 0 && status < 500),
        `${what}: ${outcomes}`,
      );
      const median = medianMs(refused);
      note(`${what}: ${refused.length} of ${times} got ${refusal}, in a median ${median} ms`);
      assert.ok(median < QUICK_MS, `${what}: the refusal was slow`);
    }

    const people = createPeople(apis[0].url, smtp.inbox);
    const admin = await people.newAdmin();
    load.record('associations', admin.associationId);
    await exceedSignIn(exceed, people, smtp.inbox);
    await exceedCounts(exceed, people, admin);
    await exceedSizes(exceed, admin, load);

    const rate = { allowed: 600, replicas: [apis[1]], refusal: '429 too_many' };
    const askForProfile = ({ get }) => get('/me');
    await exceed('requests from a session', { ...rate, as: await people.signIn() }, askForProfile);
    await exceed('requests from an IP', { ...rate, from: () => '127.7.0.1' }, askForProfile);

    clearInterval(watch);
    note(`an API process and its side processes took ${peak} MB at most`);
    assert.ok(peak < MAX_MEGABYTES, `an API process took over ${MAX_MEGABYTES} MB`);
  },
};
