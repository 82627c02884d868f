import { Refusal, refuseAsUnavailable } from '../lib/refusal.js';
import { repeatPayment } from './ledger.js';
import {
  insertPurchase,
  isPurchaseKnown,
  leaseUnfinishedPurchases,
  markPurchaseFinished,
} from './queries.js';
import { settlePayments } from './settlement.js';

/** The store's own record of a purchase that was made for this payment, at its amount. */
export async function verifyReceipt(stores, payment, { store, token }) {
  const { id, productId, amountRon } = payment;
  const purchase =
    productId &&
    (await stores.verify(store, { token, productId, amountRon }).catch(refuseAsUnavailable));
  if (purchase?.paymentId !== id) throw new Refusal('receipt_not_valid');
  return { ...purchase, store };
}

/** Settles a payment by a verified purchase, once. The caller holds `lockAssociation`. */
export async function settlePurchase(tx, payment, purchase) {
  if (await isPurchaseKnown(tx, purchase)) return;

  // If the store has charged twice for one payment, the second charge buys its months as well.
  const isSpent = ['succeeded', 'reversed'].includes(payment.status);
  const id = isSpent ? await repeatPayment(tx, payment.id) : payment.id;
  await insertPurchase(tx, id, purchase);
  await settlePayments(tx, payment.associationId, [id], 'bought');
}

/** Tells the stores of delivered purchases. Google Play refunds one that it is not told of. */
export async function finishPurchases({ db, clock, stores, log }) {
  async function finish({ store, paymentId, ...purchase }) {
    try {
      await stores.finish(store, purchase);
    } catch (err) {
      return log.warn({ err }, 'purchase not finished');
    }
    await markPurchaseFinished(db, paymentId);
  }

  const due = await leaseUnfinishedPurchases(db, clock.now());
  await Promise.all(due.map(finish));
  return due.length;
}
