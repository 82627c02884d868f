import { Refusal } from '../lib/refusal.js';
import {
  insertPayments,
  markCancelled,
  markReversed,
  markSettled,
  markTransfersAbandoned,
} from './ledger.js';
import { findPayment } from './queries.js';
import { logPayments, reportFailures, tellCoveredMembers, tellPayers } from './reports.js';
import { listCoveredMembers, listPayerMemberships, replaySubscriptions } from './subscriptions.js';

// Whoever calls a function here holds `lockAssociation`.

/** Brings paid time in line with payments that were just settled or reversed, and says so. */
async function takeEffect(tx, associationId, payments, params) {
  const payerIds = payments.map(({ membershipId }) => membershipId).filter(Boolean);
  const collectiveIds = payments.filter(({ membershipId }) => !membershipId).map(({ id }) => id);

  await tellPayers(tx, payments, params);
  if (payerIds.length > 0) {
    const members = await listPayerMemberships(tx, associationId, payerIds);
    await replaySubscriptions(tx, associationId, members);
  }
  if (collectiveIds.length > 0) {
    const members = await listCoveredMembers(tx, associationId, collectiveIds);
    const subscriptions = await replaySubscriptions(tx, associationId, members);
    await tellCoveredMembers(tx, associationId, subscriptions, params);
  }
}

/** `event` says how they were settled: 'confirmed' or 'recorded' by an admin, or 'bought'. */
export async function creditPayments(tx, associationId, settled, event) {
  await logPayments(tx, settled, event);
  await takeEffect(tx, associationId, settled, { context: 'settled' });
}

/** Settles those of the association's payments that still can be, and returns their ids. */
export async function settlePayments(tx, associationId, ids, event = 'confirmed') {
  const settled = await markSettled(tx, associationId, ids);
  await creditPayments(tx, associationId, settled, event);
  return settled.map(({ id }) => id);
}

/**
 * Records money that has already arrived from approved members, as a list of
 * `{ id, membershipId, months, method, amountRon? }`.
 */
export async function recordPayments(tx, associationId, payments) {
  const received = payments.map((payment) => ({ ...payment, received: true }));
  const settled = await insertPayments(tx, associationId, received);
  await creditPayments(tx, associationId, settled, 'recorded');
}

/** Cancels those of the payments that are pending. */
export async function cancelPayments(tx, ids) {
  await reportFailures(tx, await markCancelled(tx, ids), 'cancelled');
}

/** Doing the same again is no error, so a retry is safe. */
async function requireStatus(tx, id, status) {
  if ((await findPayment(tx, id)).status !== status) throw new Refusal('already_decided');
}

export async function confirmTransfer(tx, { id, associationId, method }) {
  if (method !== 'transfer') throw new Refusal('method_unavailable');
  await settlePayments(tx, associationId, [id]);
  await requireStatus(tx, id, 'succeeded');
}

export async function withdrawPayment(tx, { id }) {
  await cancelPayments(tx, [id]);
  await requireStatus(tx, id, 'failed');
}

export async function reversePayment(tx, { id, associationId }, { reason }) {
  const reversed = await markReversed(tx, id, reason);
  await requireStatus(tx, id, 'reversed');
  await logPayments(tx, reversed, 'reversed', { reason });
  await takeEffect(tx, associationId, reversed, { context: 'reversed', reason });
}

/** After a member's approval, change of flat or ending has been saved. */
export const refreshSubscription = (tx, { id, associationId }) =>
  replaySubscriptions(tx, associationId, [id]);

/** When a membership ends. */
export const cancelTransfersOf = async (tx, membershipId) =>
  logPayments(tx, await markTransfersAbandoned(tx, membershipId), 'cancelled');
