import { randomUUID } from 'node:crypto';
import { READY_MATCHES } from '@ograda/shared/statements';
import { cancelPayments, recordPayments, settlePayments } from '../billing/settlement.js';
import { lockAssociation, lockMembership } from '../lib/locks.js';
import { Refusal } from '../lib/refusal.js';
import { matchCredits } from './matching.js';
import { findPriceInBani, holdLines, listRelatedPayments, mapHeldLines } from './queries.js';

/** Matches credits against the association's payments as they are now. */
export async function matchStatement(db, associationId, credits) {
  const dates = credits.map(({ date }) => date).sort();
  const period = { from: dates[0], to: dates.at(-1) };
  const references = credits.flatMap((credit) => credit.references);
  // Lines first: each payment that holds one is then sure to be read, even with no lock.
  const held = await mapHeldLines(db, associationId, period);
  const payments = await listRelatedPayments(db, associationId, period, references);
  const priceInBani = await findPriceInBani(db, associationId);
  return matchCredits(credits, { payments, held, period, priceInBani });
}

/**
 * Counts each line's money once: by the `payment` that it has, which is settled if it is pending,
 * or else by a new one for its `membershipId` and `months`.
 */
async function countLines(tx, associationId, lines) {
  const counted = lines.map((line) => ({ ...line, paymentId: line.payment?.id ?? randomUUID() }));
  const pending = counted.filter(({ payment }) => payment?.status === 'pending');
  const fresh = counted
    .filter(({ payment }) => !payment)
    .map(({ paymentId, membershipId, months, bani }) => ({
      id: paymentId,
      membershipId,
      months,
      method: 'transfer',
      amountRon: bani / 100,
    }));

  const pendingIds = pending.map(({ paymentId }) => paymentId);
  if (pending.length > 0) {
    const settled = await settlePayments(tx, associationId, pendingIds);
    // The sweep that cancels old transfers does not wait for the association's lock.
    if (settled.length < pending.length) throw new Refusal('unavailable');
  }
  if (fresh.length > 0) await recordPayments(tx, associationId, fresh);
  await holdLines(tx, associationId, counted);
  return pending.length + fresh.length;
}

/** Runs `choose(matched)` under the lock, and counts the lines that it returns. */
async function settleChosen(tx, associationId, credits, choose) {
  await lockAssociation(tx, associationId);
  const chosen = await choose(await matchStatement(tx, associationId, credits));
  const settled = await countLines(tx, associationId, chosen);
  const { lines } = await matchStatement(tx, associationId, credits);
  return { settled, lines };
}

/** Settles exact lines and renewals, and links those that were surely settled some other way. */
export const settleStatement = (tx, associationId, credits, { except = '' }) =>
  settleChosen(tx, associationId, credits, ({ lines }) => {
    const leftOut = new Set(except.split(','));
    const isDue = ({ match, isHeld, doubt }) =>
      READY_MATCHES.includes(match) || (match === 'already_settled' && !isHeld && !doubt);
    return lines
      .filter((line, place) => isDue(line) && !leftOut.has(String(place)))
      .map((line) => ({ ...line, membershipId: line.named?.payer?.membershipId }));
  });

/** Counts one credit for the member whom an admin chose. */
export const recordCredit = (tx, associationId, credits, choice) =>
  settleChosen(tx, associationId, credits, async ({ lines, lookalikesOf, pendingOf }) => {
    const { membershipId, months, lookalike, pendingTransfer } = choice;
    const line = lines[choice.credit];
    if (!line) throw new Refusal('invalid', { fields: { credit: 'too_big' } });
    const member = await lockMembership(tx, membershipId);
    if (member?.associationId !== associationId || !member.live) throw new Refusal('not_found');
    if (member.status === 'pending') throw new Refusal('proof_needed');

    if (line.match === 'already_settled' && !line.doubt) {
      if (line.payment.payer?.id !== member.userId) throw new Refusal('already_decided');
      return line.isHeld ? [] : [line];
    }
    const { sure, possible } = lookalikesOf(member.userId, line);
    if (possible && lookalike === 'same') return [{ ...line, payment: possible }];
    if (sure) return [{ ...line, payment: sure }];
    if (possible && !lookalike) throw new Refusal('invalid', { fields: { lookalike: 'required' } });

    const pending = pendingOf(member.userId);
    if (pending && !pendingTransfer) throw new Refusal('transfer_pending');
    if (pending && pendingTransfer === 'same') {
      if (pending.bani === line.bani) return [{ ...line, payment: pending }];
      await cancelPayments(tx, [pending.id]);
    }
    return [{ ...line, payment: undefined, membershipId, months }];
  });
