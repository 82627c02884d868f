import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY } from '../../src/lib/clock.js';
import { startApi } from '../support/api.js';
import { bodyOf } from '../support/client.js';
import { payForAllFlats, recordCash, subscriptionOf, validToOf } from '../support/payments.js';

const { clock, newAdmin } = await startApi();
const typed = JSON.parse(
  readFileSync(new URL('../../../shared/test/fixtures/typed.json', import.meta.url)),
);

const newOwner = () => newAdmin({ association: { billingMode: 'collective', unitLabel: '1' } });
const dayOf = (moment) => new Date(moment).toISOString().slice(0, 10);

function plusMonths(day, months) {
  const [year, month, date] = day.split('-').map(Number);
  const lastOfMonth = Date.UTC(year, month + months, 0);
  return dayOf(Math.min(Date.UTC(year, month - 1 + months, date), lastOfMonth));
}

for (const { paidAt, before, months, after } of typed.validTo) {
  test(`${months} months paid at ${paidAt}, on top of ${before}, end on ${after}`, async () => {
    const earlierMonths = before > paidAt ? 2 : 1;
    const start = before ? `${plusMonths(before, -earlierMonths)}T10:00:00Z` : paidAt;
    clock.set(start);
    const owner = await newOwner();
    if (before) await recordCash(owner, owner, earlierMonths);
    // A visit half-way keeps the session alive.
    clock.set((Date.parse(start) + Date.parse(paidAt)) / 2);
    assert.equal(await validToOf(owner), before);

    clock.set(paidAt);
    const quote = await owner.read(
      `/associations/${owner.associationId}/quote?months=${months}&membershipId=${owner.membershipId}`,
    );
    await recordCash(owner, owner, months);
    assert.deepEqual([quote.validTo, await validToOf(owner)], [after, after]);
  });
}

test('a subscription is active until midnight in Bucharest on its last day', async () => {
  clock.set('2027-03-15T10:00:00Z');
  const owner = await newOwner();
  await recordCash(owner, owner);
  clock.set('2027-04-15T20:59:00Z');
  assert.equal((await subscriptionOf(owner)).status, 'active');
  clock.set('2027-04-15T21:00:00Z');
  assert.equal((await subscriptionOf(owner)).status, 'expired');
});

const step = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({ months: fc.integer({ min: 1, max: 12 }), collective: fc.boolean() }),
  },
  { weight: 2, arbitrary: fc.record({ days: fc.constantFrom(1, 2, 28, 31, 90, 170) }) },
  fc.record({ reverse: fc.nat() }),
);

async function playAgainstModel(steps) {
  let now = Date.parse('2027-12-30T10:00:00Z');
  clock.set(now);
  const owner = await newOwner();
  const paid = [];

  for (const { months, collective, days, reverse } of steps) {
    if (days) {
      clock.set((now += days * DAY));
    } else if (months) {
      const paying = collective
        ? payForAllFlats(owner, { months })
        : recordCash(owner, owner, months);
      paid.push({ id: (await paying).id, day: dayOf(now), months });
    } else if (paid.length > 0) {
      const [{ id }] = paid.splice(reverse % paid.length, 1);
      await bodyOf(owner.post(`/payments/${id}/reverse`, { reason: 'A mistake' }));
    }

    let end = null;
    for (const payment of paid)
      end = plusMonths(end > payment.day ? end : payment.day, payment.months);
    const { validTo, status } = await subscriptionOf(owner);
    assert.deepEqual([validTo, status === 'active'], [end, end >= dayOf(now)]);
  }
}

test('any payments, reversals and days give the end date of a simple model', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), playAgainstModel), {
    seed: 20270131,
    numRuns: 20,
  }));
