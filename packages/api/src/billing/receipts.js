import { NOW } from '../lib/clock.js';
import { Refusal, refuseAsUnavailable } from '../lib/refusal.js';
import { repeatPayment } from './ledger.js';
import { PRODUCT_ID } from './queries.js';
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
export async function settlePurchase(tx, payment, { store, transactionId }) {
  const isKnown = await tx.value(
    'select exists (select from store_purchases where store = $1 and transaction_id = $2)',
    [store, transactionId],
  );
  if (isKnown) return;

  // If the store has charged twice for one payment, the second charge buys its months as well.
  const isSpent = ['succeeded', 'reversed'].includes(payment.status);
  const id = isSpent ? await repeatPayment(tx, payment.id) : payment.id;
  await tx.run(
    `insert into store_purchases (store, transaction_id, payment_id, finish_due_at)
     values ($2, $3, $4, ${NOW})`,
    [tx.now, store, transactionId, id],
  );
  await settlePayments(tx, payment.associationId, [id], 'bought');
}

const leaseUnfinished = (db, now) =>
  db.rows(
    `update store_purchases set finish_due_at = ${NOW} + interval '5 minutes'
     where payment_id = any(array(
       select payment_id from store_purchases where finish_due_at <= ${NOW}
       order by finish_due_at limit 5 for update skip locked))
     returning store, transaction_id, payment_id,
       (select ${PRODUCT_ID} from payments p where p.id = payment_id) as product_id`,
    [now],
  );

/** Tells the stores of delivered purchases. Google Play refunds one that it is not told of. */
export async function finishPurchases({ db, clock, stores, log }) {
  async function finish({ store, paymentId, ...purchase }) {
    try {
      await stores.finish(store, purchase);
    } catch (err) {
      return log.warn({ err }, 'purchase not finished');
    }
    await db.run('update store_purchases set finish_due_at = null where payment_id = $1', [
      paymentId,
    ]);
  }

  const due = await leaseUnfinished(db, clock.now());
  await Promise.all(due.map(finish));
  return due.length;
}
