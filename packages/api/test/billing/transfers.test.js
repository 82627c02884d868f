import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { DAY, MINUTE } from '../../src/lib/clock.js';
import { startApi } from '../support/api.js';
import { bodyOf, outcomeOf } from '../support/client.js';
import { noticesOf } from '../support/notices.js';
import {
  orderPayment,
  payByTestCard,
  recordCash,
  startTransfer,
  subscriptionOf,
  validToOf,
} from '../support/payments.js';
import { TEILOR } from '../support/people.js';
import { listenAs } from '../support/socket.js';

const { clock, newAdmin, newPending, newResident, runJobs, url } = await startApi();
const START = '2027-03-10T10:00:00Z';
let admin, ana;

beforeEach(async () => {
  clock.set(START);
  admin = await newAdmin();
  ana = await newResident(admin, { unitLabel: 'Ap. 17' });
});

const act = (person, { id }, action, body) => person.post(`/payments/${id}/${action}`, body);
const changeSettings = (fields) => admin.patch(`/associations/${admin.associationId}`, fields);
const quoteFor = (person, months = 1) =>
  person.read(
    `/associations/${person.associationId}/quote?months=${months}&membershipId=${person.membershipId}`,
  );

test('a transfer buys nothing until it is confirmed, and then counts from that day', async (t) => {
  const transfer = await startTransfer(ana, { months: 3 });
  assert.match(transfer.reference, /^OG[A-HJKMNP-Z2-9]{8}$/);
  assert.deepEqual(
    [transfer.status, transfer.amountRon, transfer.iban, transfer.beneficiary],
    ['pending', 150, TEILOR.iban, TEILOR.name],
  );
  assert.equal((await subscriptionOf(ana)).status, 'none');
  assert.match((await noticesOf(admin, 'transfer_waiting'))[0].text, /^Ana Pop is sending/);
  assert.equal(outcomeOf(await act(ana, transfer, 'confirm')), '403 not_allowed');

  const live = await listenAs(t, url, ana);
  clock.advance(2 * DAY);
  assert.equal((await bodyOf(act(admin, transfer, 'confirm'))).status, 'succeeded');
  const { validFrom, validTo, status, paidBy } = await subscriptionOf(ana);
  assert.deepEqual(
    [validFrom, validTo, status, paidBy],
    ['2027-03-12', '2027-06-12', 'active', 'self'],
  );
  assert.match((await noticesOf(ana, 'payment'))[0].text, /150\sRON for 3 months/);
  await live.hears({ entity: 'payment', id: transfer.id });
  await live.hears({ entity: 'membership', id: ana.membershipId });
  const { members } = await admin.read(`/associations/${admin.associationId}/summary`);
  assert.deepEqual([members.subscription_valid, members.never_paid], [1, 0]);
});

test('20 confirmations at once extend once', async () => {
  const transfer = await startTransfer(ana);
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => act(admin, transfer, 'confirm')),
  );
  assert.deepEqual([...new Set(answers.map(outcomeOf))], ['200']);
  assert.equal(await validToOf(ana), '2027-04-10');
  assert.equal((await noticesOf(ana, 'payment')).length, 1);
});

test('different payments at once all count', async () => {
  const transfer = await startTransfer(ana);
  await Promise.all([
    act(admin, transfer, 'confirm'),
    payByTestCard(ana, { months: 2 }),
    recordCash(admin, ana, 4),
  ]);
  assert.equal(await validToOf(ana), '2027-10-10');
});

test('a payer has one pending transfer, and can cancel it to start another', async () => {
  const answers = await Promise.all([1, 2, 3].map(() => orderPayment(ana)));
  assert.deepEqual(answers.map(outcomeOf).sort(), [
    '201',
    '409 transfer_pending',
    '409 transfer_pending',
  ]);
  const first = answers.find(({ status }) => status === 201).body;
  assert.equal((await quoteFor(ana)).pendingTransferId, first.id);

  assert.equal((await bodyOf(act(ana, first, 'cancel'))).failure, 'cancelled');
  assert.equal(outcomeOf(await act(ana, first, 'cancel')), '200');
  assert.equal(outcomeOf(await act(admin, first, 'confirm')), '409 already_decided');

  const id = randomUUID();
  const [second, repeat] = [await orderPayment(ana, { id }), await orderPayment(ana, { id })];
  assert.deepEqual([second.status, repeat.status, repeat.body], [201, 200, second.body]);
  await act(admin, { id }, 'confirm');
  assert.equal(outcomeOf(await act(ana, { id }, 'cancel')), '409 already_decided');
});

test('a started transfer keeps its terms when the price, the IBAN and the mode change', async () => {
  const transfer = await startTransfer(ana, { months: 2 });
  await changeSettings({ pricePerMonthRon: 80, iban: null, billingMode: 'collective' });
  const { amountRon, iban } = await bodyOf(act(admin, transfer, 'confirm'));
  assert.deepEqual([amountRon, iban, await validToOf(ana)], [100, TEILOR.iban, '2027-05-10']);
});

test('with no IBAN a resident is not offered a transfer, but money that came is recorded', async () => {
  await changeSettings({ iban: null });
  assert.deepEqual((await quoteFor(ana)).methods, ['card', 'wallet']);
  assert.equal(outcomeOf(await orderPayment(ana)), '409 method_unavailable');
  const recorded = await startTransfer(admin, { membershipId: ana.membershipId, received: true });
  assert.equal(recorded.status, 'succeeded');
});

test('another transfer can be recorded beside a pending one, which goes on waiting', async () => {
  const { id } = await startTransfer(ana);
  await startTransfer(admin, { membershipId: ana.membershipId, months: 2, received: true });
  assert.equal((await ana.read(`/payments/${id}`)).status, 'pending');
  assert.equal(await validToOf(ana), '2027-05-10');
});

test('admins are reminded once on day 10, and the transfer is cancelled after day 14', async () => {
  const transfer = await startTransfer(ana);
  async function stateAfter(ms) {
    clock.set(Date.parse(transfer.createdAt) + ms);
    await Promise.all([runJobs(), runJobs()]);
    const { status, failure } = await ana.read(`/payments/${transfer.id}`);
    return [status, failure, (await noticesOf(admin, 'transfer_waiting')).length];
  }

  assert.deepEqual(await stateAfter(10 * DAY - MINUTE), ['pending', null, 1]);
  assert.deepEqual(await stateAfter(10 * DAY), ['pending', null, 2]);
  assert.deepEqual(await stateAfter(14 * DAY - MINUTE), ['pending', null, 2]);
  assert.deepEqual(await stateAfter(14 * DAY), ['failed', 'timed_out', 2]);
  assert.equal((await noticesOf(ana, 'payment')).length, 1);
  assert.equal(outcomeOf(await act(admin, transfer, 'confirm')), '409 already_decided');
});

test('a reversal keeps the row, tells the member, and gives the date that would have been', async () => {
  const wrong = await recordCash(admin, ana, 3);
  clock.set('2027-04-20T10:00:00Z');
  const right = await recordCash(admin, ana, 1);
  assert.equal(await validToOf(ana), '2027-07-10');

  assert.equal(outcomeOf(await act(admin, wrong, 'reverse', { reason: ' ' })), '400 invalid');
  await Promise.all(
    [1, 2].map(() => bodyOf(act(admin, wrong, 'reverse', { reason: 'Wrong flat' }))),
  );
  assert.equal(await validToOf(ana), '2027-05-20');
  const reversals = (await noticesOf(ana, 'payment')).filter(({ text }) => /Wrong flat/.test(text));
  assert.equal(reversals.length, 1);
  const { items } = await ana.read(`/memberships/${ana.membershipId}/payments`);
  assert.deepEqual(
    items.map(({ status }) => status),
    ['succeeded', 'reversed'],
  );
  const history = await admin.read(`/memberships/${ana.membershipId}/history`);
  assert.match(history.items[0].text, /150\sRON reversed: Wrong flat$/);

  await act(admin, right, 'reverse', { reason: 'Also wrong' });
  assert.equal((await subscriptionOf(ana)).status, 'none');
});

test('leaving cancels a pending transfer, and paid time comes back with approval', async () => {
  await recordCash(admin, ana, 6);
  const transfer = await startTransfer(ana);
  await ana.delete(`/memberships/${ana.membershipId}`);
  assert.equal((await admin.read(`/payments/${transfer.id}`)).failure, 'membership_ended');

  const back = await newPending(admin, { user: ana });
  const path = `/memberships/${back.membershipId}`;
  assert.equal((await bodyOf(back.patch(path, { unitLabel: '9' }))).subscription.status, 'none');
  await admin.patch(path, { status: 'approved' });
  assert.equal(await validToOf(back), '2027-09-10');
  assert.equal((await back.read(`${path}/payments`)).items.length, 2);
});

test("a resident is warned of a flatmate's paid time", async () => {
  const flatmate = await newResident(admin, { unitLabel: 'apartament 017' });
  assert.equal((await quoteFor(flatmate)).flatmateValidTo, null);
  await recordCash(admin, ana);
  assert.equal((await quoteFor(flatmate)).flatmateValidTo, '2027-04-10');
  assert.equal((await quoteFor(ana)).flatmateValidTo, null);
});

test('nobody pays, records or quotes beyond their rights', async () => {
  const [neighbour, stranger, otherAdmin] = await Promise.all([
    newResident(admin),
    newPending(admin),
    newAdmin(),
  ]);
  const { membershipId, associationId } = ana;
  const refused = [
    ['404 not_found', orderPayment(neighbour, { membershipId })],
    ['404 not_found', orderPayment(otherAdmin, { membershipId, received: true })],
    ['404 not_found', orderPayment(otherAdmin, { membershipId, associationId })],
    [
      '404 not_found',
      neighbour.get(`/associations/${associationId}/quote?months=1&membershipId=${membershipId}`),
    ],
    ['403 not_allowed', ana.get(`/associations/${associationId}/quote?months=1`)],
    ['403 not_allowed', orderPayment(ana, { method: 'cash', received: true })],
    ['403 not_allowed', orderPayment(ana, { membershipId: null })],
    ['403 proof_needed', orderPayment(stranger)],
    [
      '403 proof_needed',
      orderPayment(admin, { membershipId: stranger.membershipId, received: true }),
    ],
    ['409 method_unavailable', orderPayment(ana, { method: 'cash' })],
    ['400 invalid', orderPayment(admin, { membershipId, method: 'card', received: true })],
    ['400 invalid', orderPayment(ana, { months: 13 })],
  ];
  for (const [outcome, answer] of refused) assert.equal(outcomeOf(await answer), outcome);

  const card = await bodyOf(orderPayment(ana, { method: 'card' }));
  assert.equal(outcomeOf(await act(admin, card, 'confirm')), '409 method_unavailable');
  assert.equal(await validToOf(ana), null);
});

test('the monthly totals go by the Romanian date, and leave out what is not settled', async () => {
  await recordCash(admin, ana, 1);
  await act(admin, await recordCash(admin, ana, 5), 'reverse', { reason: 'Twice' });
  await startTransfer(ana);
  clock.set('2027-03-31T21:30:00Z');
  assert.equal((await recordCash(admin, ana, 2)).paidOn, '2027-04-01');
  const { amountRon, months } = await admin.read(
    `/associations/${admin.associationId}/payment-totals`,
  );
  assert.deepEqual([amountRon, months.length], [150, 12]);
  assert.deepEqual(months.slice(-2), [
    { month: '2027-03-01', amountRon: 50, count: 1 },
    { month: '2027-04-01', amountRon: 100, count: 1 },
  ]);
});
