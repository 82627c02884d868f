import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { startLoopbackAppStore } from '../../../../dev/loopback/app-store.js';
import { startLoopbackPlayStore } from '../../../../dev/loopback/play-store.js';
import { createStores } from '../../src/adapters/stores.js';
import { DAY, MINUTE } from '../../src/lib/clock.js';
import { startApi } from '../support/api.js';
import { bodyOf, outcomeOf } from '../support/client.js';
import { orderPayment, startTransfer, validToOf } from '../support/payments.js';

const [apple, google] = await Promise.all([startLoopbackAppStore(), startLoopbackPlayStore()]);
after(() => Promise.all([apple.close(), google.close()]));

const { clock, newAdmin, newResident, runJobs } = await startApi(
  { ...apple.settings, ...google.settings, STORE_AMOUNTS_BANI: '4990, 14970', LOG_LEVEL: 'silent' },
  { makeStores: createStores },
);
const START = '2027-03-10T10:00:00Z';
clock.set(START);
const admin = await newAdmin({ association: { pricePerMonthRon: 49.9 } });
let ana, payment;

beforeEach(async () => {
  clock.set(START);
  google.behave('normal');
  ana = await newResident(admin);
  payment = await bodyOf(orderPayment(ana, { method: 'card', months: 3 }));
});

const send = (receipt, { id } = payment) => ana.post(`/payments/${id}/store-receipt`, receipt);
const statusAfter = async (receipt) => (await bodyOf(send(receipt))).status;

test('card and wallet are offered only for the amounts that the stores sell', async () => {
  const quote = `/associations/${ana.associationId}/quote?membershipId=${ana.membershipId}`;
  assert.equal(payment.productId, 'parking.14970');
  assert.deepEqual((await ana.read(`${quote}&months=3`)).methods, ['card', 'wallet', 'transfer']);
  assert.deepEqual((await ana.read(`${quote}&months=2`)).methods, ['transfer']);
  const unsold = await orderPayment(ana, { method: 'wallet', months: 2 });
  assert.equal(outcomeOf(unsold), '409 method_unavailable');
});

for (const [name, store] of Object.entries({ 'the App Store': apple, 'Google Play': google })) {
  test(`a receipt from ${name} settles its own payment, once`, async () => {
    const receipt = store.purchase(payment);
    const other = await bodyOf(orderPayment(ana, { method: 'wallet', months: 3 }));
    assert.equal(outcomeOf(await send(receipt, other)), '400 receipt_not_valid');

    const statuses = await Promise.all([receipt, receipt, receipt].map(statusAfter));
    assert.deepEqual(statuses, ['succeeded', 'succeeded', 'succeeded']);
    for (const target of [other, await startTransfer(ana, { months: 3 })]) {
      assert.equal(outcomeOf(await send(receipt, target)), '400 receipt_not_valid');
    }
    assert.equal(await validToOf(ana), '2027-06-10');
  });
}

test('a receipt that is refunded, from the sandbox, or for another amount or app extends nothing', async () => {
  const cheaper = { ...payment, productId: 'parking.4990', amountRon: 49.9 };
  const receipts = {
    'refunded by Apple': apple.purchase(payment, { revocationDate: Date.parse(START) }),
    "from Apple's sandbox": apple.purchase(payment, { environment: 'Sandbox' }),
    'for a cheaper iOS product': apple.purchase(cheaper),
    'at another price': apple.purchase(payment, { price: 4990 }),
    'for another iOS app': apple.purchase(payment, { bundleId: 'com.example.other' }),
    'cancelled by Google': google.purchase(payment, { purchaseState: 1 }),
    'refunded by Google': google.purchase(payment, { refundableQuantity: 0 }),
    'from a licence tester': google.purchase(payment, { purchaseType: 0 }),
    'from a promo code': google.purchase(payment, { purchaseType: 1 }),
    'for a cheaper Android product': google.purchase(cheaper),
    'for another Android app': google.purchase(payment, { app: 'com.example.other' }),
  };
  for (const [which, receipt] of Object.entries(receipts)) {
    assert.equal(outcomeOf(await send(receipt)), '400 receipt_not_valid', which);
  }
  assert.equal(await validToOf(ana), null);
});

test('the right product bought in another currency counts', async () => {
  const receipt = apple.purchase(payment, { currency: 'EUR', price: 29990 });
  assert.equal(await statusAfter(receipt), 'succeeded');
});

test('an app closed between purchase and receipt loses no money, even past the 14 days', async () => {
  const receipt = apple.purchase(payment);
  clock.advance(15 * DAY);
  await runJobs();
  assert.equal((await ana.read(`/payments/${payment.id}`)).failure, 'timed_out');

  const { status, failure } = await bodyOf(send(receipt));
  assert.deepEqual([status, failure, await validToOf(ana)], ['succeeded', null, '2027-06-25']);
});

test('a receipt settles a cancelled payment of a member who has left, and waits for their return', async () => {
  await bodyOf(ana.post(`/payments/${payment.id}/cancel`));
  await bodyOf(admin.delete(`/memberships/${ana.membershipId}`));
  assert.equal(await statusAfter(google.purchase(payment)), 'succeeded');
  assert.equal(await validToOf(await newResident(admin, { user: ana })), '2027-06-10');
});

test('a receipt does not undo a reversal', async () => {
  const receipt = apple.purchase(payment);
  await send(receipt);
  await bodyOf(admin.post(`/payments/${payment.id}/reverse`, { reason: 'Refunded' }));
  assert.deepEqual([await statusAfter(receipt), await validToOf(ana)], ['reversed', null]);
});

test('a second charge for one payment becomes a payment of its own', async () => {
  const receipts = [apple.purchase(payment), apple.purchase(payment)];
  await Promise.all([...receipts, ...receipts].map(statusAfter));
  const { items } = await ana.read(`/memberships/${ana.membershipId}/payments`);
  assert.deepEqual([items.length, await validToOf(ana)], [2, '2027-09-10']);
});

test('a purchase that Google still waits on stays pending, and settles once it is paid', async () => {
  const receipt = google.purchase(payment, { purchaseState: 2 });
  assert.deepEqual([await statusAfter(receipt), await validToOf(ana)], ['pending', null]);
  google.recordOf(receipt).purchaseState = 0;
  assert.equal(await statusAfter(receipt), 'succeeded');
});

test('through outages at Google, a purchase is still settled and then consumed', async () => {
  const receipt = google.purchase(payment);
  google.behave('down');
  assert.equal(outcomeOf(await send(receipt)), '503 unavailable');
  google.behave('normal');
  assert.equal(await statusAfter(receipt), 'succeeded');

  google.behave('failing');
  await runJobs();
  assert.equal(google.recordOf(receipt).consumptionState, 0);
  google.behave('normal');
  clock.advance(6 * MINUTE);
  await runJobs();
  assert.equal(google.recordOf(receipt).consumptionState, 1);
});
