import { STORE_METHODS } from '@ograda/shared/billing';
import { lockAssociation } from '../lib/locks.js';
import { Refusal } from '../lib/refusal.js';
import { insertPayments, insertPaymentUnits } from './ledger.js';
import { quoteOrder } from './quotes.js';
import { announcePayments, askAdminsToConfirm } from './reports.js';
import { creditPayments } from './settlement.js';

/** A resident orders only for themselves, and only an admin can say that money has arrived. */
export function requireRightToOrder(caller, { membershipId, received }) {
  if (caller.isAdmin) return;
  if (membershipId && membershipId !== caller.membershipId) throw new Refusal('not_found');
  if (!membershipId || received) throw new Refusal('not_allowed');
}

function requirePayable({ billingMode }, quote, { membershipId, method, received }) {
  // A member's money that has arrived is recorded whatever the settings have become.
  if (membershipId && received) return;
  if (billingMode !== (membershipId ? 'individual' : 'collective')) {
    throw new Refusal('wrong_billing_mode');
  }
  if (quote.units?.length === 0) {
    throw new Refusal('invalid', {
      message: 'There is no flat to pay for.',
      fields: { units: 'required' },
    });
  }
  if (received) return;
  if (!quote.methods.includes(method)) throw new Refusal('method_unavailable');
  if (method === 'transfer' && quote.pendingTransferId) throw new Refusal('transfer_pending');
}

/** Writes the payment before any money moves, and so fixes its amount, months, IBAN and flats. */
export async function placeOrder(tx, stores, order) {
  const { id, associationId, membershipId, months, method, received } = order;
  const association = await lockAssociation(tx, associationId);
  const quote = await quoteOrder(tx, tx.now, stores, order);
  requirePayable(association, quote, order);

  const { amountRon, units } = quote;
  const buyerId = units && STORE_METHODS.includes(method) ? tx.actorId : null;
  const payments = await insertPayments(tx, associationId, [
    { id, membershipId, buyerId, months, method, received, amountRon, unitCount: units?.length },
  ]);
  if (units) await insertPaymentUnits(tx, associationId, id, units);
  announcePayments(tx, payments);

  if (received) await creditPayments(tx, associationId, payments, 'recorded');
  else if (method === 'transfer') await askAdminsToConfirm(tx, payments);
}
