import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startApi } from '../support/api.js';
import { bodyOf } from '../support/client.js';
import { orderPayment, recordCash, startTransfer } from '../support/payments.js';
import { confirmStatement, sendStatement, statementOf } from '../support/statements.js';

const api = await startApi();
api.clock.set('2027-01-31T10:00:00Z');

/** Ana pays 50 RON at a time under an old reference. Each file has a line on each day of January. */
async function standingOrder() {
  const admin = await api.newAdmin();
  const ana = await api.newResident(admin);
  const { membershipId } = ana;
  const { id, reference } = await startTransfer(ana);
  await bodyOf(ana.post(`/payments/${id}/cancel`));
  return {
    admin,
    ana,
    csv: (...days) => statementOf(days.map((day) => [`2027-01-${day}`, 50, reference])),
    mt940: (...days) =>
      Buffer.from(days.map((day) => `:61:2701${day}C50,NTRF\n:86:/ROC/${reference}`).join('\n')),
    record: (file, lookalike) =>
      sendStatement(admin, '/record', file, {
        credit: 0,
        membershipId,
        months: 1,
        ...(lookalike && { lookalike }),
      }),
    async tap(file) {
      const { settled, credits } = await confirmStatement(admin, file);
      return [settled, ...credits.map(({ doubt }) => doubt)];
    },
  };
}

test('a transfer recorded as cash is not counted again, and is linked on the admin’s word', async () => {
  const { admin, ana, csv, record, tap } = await standingOrder();
  await recordCash(admin, ana);
  assert.deepEqual(await tap(csv(20)), [0, 'cash']);

  const { settled, credits } = await bodyOf(record(csv(20), 'same'));
  assert.deepEqual([settled, credits[0].match, credits[0].linked], [0, 'already_settled', true]);
  assert.deepEqual(await tap(csv(28)), [1, null]);
});

test('a transfer beside real cash counts once the admin says that it is other money', async () => {
  const { admin, ana, csv, record, tap } = await standingOrder();
  await recordCash(admin, ana);
  for (const file of [csv(20), statementOf([['2027-01-28', 50, 'parcare']])]) {
    assert.deepEqual((await record(file)).body.error.fields, { lookalike: 'required' });
    const answers = await Promise.all([1, 2].map(() => bodyOf(record(file, 'other'))));
    assert.deepEqual(answers.map(({ settled }) => settled).sort(), [0, 1]);
    assert.deepEqual(await tap(file), [0, null]);
  }
});

test('cash raises no doubt if it was reversed, is another amount, or a transfer fits', async () => {
  const { admin, ana, csv, tap } = await standingOrder();
  const { id } = await recordCash(admin, ana);
  await bodyOf(admin.post(`/payments/${id}/reverse`, { reason: 'It was a transfer' }));
  await recordCash(admin, ana, 2);
  assert.deepEqual(await tap(csv(10)), [1, null]);

  await recordCash(admin, ana);
  await bodyOf(orderPayment(admin, { membershipId: ana.membershipId, received: true }));
  assert.deepEqual(await tap(csv(20)), [0, null]);
});

test('a first or last credit that another format dates differently waits for the admin', async () => {
  const { csv, mt940, record, tap } = await standingOrder();
  await tap(csv(10, 25));
  assert.deepEqual(await tap(mt940(12, 22)), [0, 'other_format', 'other_format']);

  assert.equal((await bodyOf(record(mt940(12), 'same'))).settled, 0);
  assert.equal((await bodyOf(record(mt940(22), 'other'))).settled, 1);
  assert.deepEqual(await tap(mt940(13)), [1, null]);
});

test('however two formats date the same credits, the second adds nothing', async () => {
  const credit = fc.tuple(fc.integer({ min: 14, max: 24 }), fc.integer({ min: -4, max: 4 }));
  const addsNothing = fc.asyncProperty(
    fc.array(credit, { minLength: 1, maxLength: 5 }),
    async (credits) => {
      const { csv, mt940, tap } = await standingOrder();
      const first = csv(...credits.map(([day]) => day));
      const second = mt940(...credits.map(([day, shift]) => day + shift));
      const settled = [];
      for (const file of [first, second, second, first]) settled.push((await tap(file))[0]);
      assert.deepEqual(settled, [credits.length, 0, 0, 0]);
    },
  );
  const runDatedLater = [14, 17, 20].map((day) => [day, 3]);
  await fc.assert(addsNothing, { seed: 54, numRuns: 15, examples: [[runDatedLater]] });
});
