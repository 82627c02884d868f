import { recordHistory } from '../history/queries.js';
import { notifyMembers } from '../notifications/notify.js';

// How the people concerned learn of a change to a list of payments.

const termsOf = ({ amountRon, months, reference }) => ({
  amount: Number(amountRon),
  months,
  reference,
});

export function announcePayments(tx, payments) {
  for (const associationId of new Set(payments.map((payment) => payment.associationId))) {
    const own = payments.filter((payment) => payment.associationId === associationId);
    const payers = own.map(({ membershipId }) => membershipId).filter(Boolean);
    const id = own.length === 1 ? own[0].id : undefined;
    tx.announce({ associationId, entity: 'payment', id, to: ['admins', ...payers] });
  }
}

/** Writes `payment_<event>` into the history, and shows the change live. */
export async function logPayments(tx, payments, event, details) {
  if (payments.length === 0) return;
  const entries = payments.map((payment) => ({
    associationId: payment.associationId,
    membershipId: payment.membershipId,
    action: `payment_${event}`,
    details: {
      ...termsOf(payment),
      ...details,
      paymentId: payment.id,
      context: payment.membershipId ? payment.method : 'collective',
    },
  }));
  await recordHistory(tx, entries);
  announcePayments(tx, payments);
}

const noticeOf = (payment, to, params) => ({
  associationId: payment.associationId,
  to,
  kind: 'payment',
  refId: payment.id,
  params: { ...termsOf(payment), ...params },
});

/** Tells each payer: the member or, for a collective payment, the admins. */
export async function tellPayers(tx, payments, params) {
  if (payments.length === 0) return;
  const notices = payments.map((payment) => ({
    ...noticeOf(payment, [payment.membershipId ?? 'admins'], params),
    evenIfEnded: true,
  }));
  await notifyMembers(tx, notices);
}

/** A purchase that was given up is no news to anyone, but a transfer may have money on its way. */
export async function reportFailures(tx, payments, event) {
  const transfers = payments.filter(({ method }) => method === 'transfer');
  await logPayments(tx, transfers, event);
  await tellPayers(tx, transfers, { context: event });
  announcePayments(tx, payments);
}

/** Residents cannot open a collective payment, so their notice carries the association's id. */
export function tellCoveredMembers(tx, associationId, subscriptions, params) {
  const coveredUntil = new Map(subscriptions.map(({ validTo }) => [validTo, []]));
  for (const { membershipId, validTo } of subscriptions) {
    coveredUntil.get(validTo).push(membershipId);
  }
  const notices = Array.from(coveredUntil, ([validTo, membershipIds]) => ({
    associationId,
    to: membershipIds,
    kind: 'payment',
    refId: associationId,
    params: { ...params, validTo, context: `collective_${params.context}` },
  }));
  return notifyMembers(tx, notices);
}

export async function askAdminsToConfirm(tx, transfers, params) {
  if (transfers.length === 0) return;
  const notices = transfers.map((transfer) => ({
    ...noticeOf(transfer, ['admins'], params),
    kind: 'transfer_waiting',
  }));
  await notifyMembers(tx, notices);
}
