import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createTestStores } from '../../../../dev/server/stand-ins/stores.js';
import { startApi } from '../support/api.js';
import { bodyOf, outcomeOf } from '../support/client.js';
import { noticesOf } from '../support/notices.js';
import {
  orderPayment,
  payByTestCard,
  payForAllFlats,
  recordCash,
  startTransfer,
  subscriptionOf,
  validToOf,
} from '../support/payments.js';

const { clock, newAdmin, newPending, newResident } = await startApi();
clock.set('2027-03-10T10:00:00Z');
let admin;

beforeEach(async () => {
  const association = {
    billingMode: 'collective',
    pricePerMonthRon: '49,90',
    iban: null,
    unitCount: 6,
  };
  admin = await newAdmin({ association });
});

const livingIn = (unitLabel) => newResident(admin, { unitLabel });
const quote = (query) => admin.read(`/associations/${admin.associationId}/quote?${query}`);
const moveTo = ({ membershipId }, unitLabel) =>
  bodyOf(admin.patch(`/memberships/${membershipId}`, { unitLabel }));

test('49.90 × 3 months × 7 flats is 1047.90', async () => {
  const flats = ['Ap. 17', 'apartament 017', '9', '10', 'A2/B/17', 'A2/C/17', null, null];
  const [residents] = await Promise.all([Promise.all(flats.map(livingIn)), newPending(admin)]);

  const { amountRon, units, exceedsUnitCount } = await quote('months=3');
  assert.deepEqual([amountRon, units.length, exceedsUnitCount], [1047.9, 7, true]);
  assert.deepEqual(
    units.slice(0, 2).map(({ unitLabel }) => unitLabel),
    ['9', '10'],
  );

  const payment = await payByTestCard(admin, { membershipId: null, months: 3 });
  assert.deepEqual(
    [payment.amountRon, payment.unitCount, payment.unitLabels.length],
    [1047.9, 7, 7],
  );
  for (const resident of residents) {
    const { validTo, paidBy } = await subscriptionOf(resident);
    assert.deepEqual([validTo, paidBy], ['2027-06-10', 'association']);
  }
  assert.equal(await validToOf(admin), null);
  assert.match((await noticesOf(residents[0], 'payment'))[0].text, /until 10 June 2027/);
  assert.equal(outcomeOf(await residents[0].get(`/payments/${payment.id}`)), '404 not_found');
});

test('each billing mode refuses the payments of the other, and a switch keeps paid time', async () => {
  const ana = await livingIn('1');
  assert.equal(outcomeOf(await orderPayment(ana, { method: 'card' })), '409 wrong_billing_mode');
  await payForAllFlats(admin);

  await admin.patch(`/associations/${admin.associationId}`, { billingMode: 'individual' });
  assert.equal(
    outcomeOf(await orderPayment(admin, { membershipId: null })),
    '409 wrong_billing_mode',
  );
  await payByTestCard(ana);
  assert.equal(await validToOf(ana), '2027-05-10');
});

test('a collective transfer needs no IBAN, and covers the flats named when it was started', async () => {
  await livingIn('1');
  const transfer = await startTransfer(admin, { membershipId: null });
  assert.equal(
    outcomeOf(await orderPayment(admin, { membershipId: null })),
    '409 transfer_pending',
  );
  const [flatmate, latecomer] = await Promise.all(['Ap. 1', '2'].map(livingIn));

  await bodyOf(admin.post(`/payments/${transfer.id}/confirm`));
  assert.deepEqual([await validToOf(flatmate), await validToOf(latecomer)], ['2027-04-10', null]);
});

test('the paid time belongs to the flat: a newcomer gets it, and who moves out does not keep it', async () => {
  const ana = await livingIn('1');
  const payment = await payForAllFlats(admin, { months: 2 });
  const newcomer = await livingIn('ap1');
  await moveTo(ana, '2');
  assert.deepEqual([await validToOf(newcomer), await validToOf(ana)], ['2027-05-10', null]);

  await bodyOf(admin.post(`/payments/${payment.id}/reverse`, { reason: 'Paid twice' }));
  assert.equal(await validToOf(newcomer), null);
  assert.match((await noticesOf(newcomer, 'payment'))[0].text, /Paid twice$/);
});

test('a resident who was paid for with no flat keeps that time, once, on getting one', async () => {
  const [ana] = await Promise.all([null, '1'].map(livingIn));
  await payForAllFlats(admin);
  for (const flat of ['1', '2']) {
    await moveTo(ana, flat);
    assert.equal(await validToOf(ana), '2027-04-10');
  }
});

test('the admin can pay only for the flats that are not covered', async () => {
  const [paid, unpaid] = await Promise.all(['1', '2'].map(livingIn));
  await recordCash(admin, paid, 6);
  assert.equal((await quote('months=1&uncoveredOnly=true')).amountRon, 49.9);

  assert.deepEqual((await payForAllFlats(admin, { uncoveredOnly: true })).unitLabels, ['2']);
  assert.deepEqual([await validToOf(paid), await validToOf(unpaid)], ['2027-09-10', '2027-04-10']);
  const again = await orderPayment(admin, { membershipId: null, uncoveredOnly: true });
  assert.equal(outcomeOf(again), '400 invalid');
});

test("someone who leaves keeps their own paid time, and not the flat's", async () => {
  const ana = await livingIn('1');
  await recordCash(admin, ana);
  await payForAllFlats(admin, { months: 6 });
  await bodyOf(ana.delete(`/memberships/${ana.membershipId}`));
  assert.equal(await validToOf({ ...admin, membershipId: ana.membershipId }), '2027-04-10');
});

test('a collective purchase counts even if the admin who made it is removed before its receipt', async () => {
  const [ana, buyer] = await Promise.all(['1', '2'].map(livingIn));
  await bodyOf(admin.patch(`/memberships/${buyer.membershipId}`, { role: 'admin' }));
  const { id } = await bodyOf(orderPayment(buyer, { membershipId: null, method: 'card' }));
  await bodyOf(admin.delete(`/memberships/${buyer.membershipId}`));

  const receipt = createTestStores().purchase(id);
  assert.equal(
    outcomeOf(await ana.post(`/payments/${id}/store-receipt`, receipt)),
    '404 not_found',
  );
  await bodyOf(buyer.post(`/payments/${id}/store-receipt`, receipt));
  assert.equal(await validToOf(ana), '2027-04-10');
  assert.equal(outcomeOf(await buyer.get(`/payments/${id}`)), '404 not_found');
});
