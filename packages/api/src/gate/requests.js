import { recordHistory } from '../history/queries.js';
import { Refusal } from '../lib/refusal.js';
import { saveManualState } from './manual-gate.js';
import { listHolders, saveAnswer, saveAsChecking, saveTakeOver } from './queries.js';
import { wakeSite } from './sites.js';

// Each wakes the site first: like the worker, it then locks the site before any of its plates.

/** Has a plate sent to the gate afresh, with a new 24 hours for the answer. */
export async function startChecking(tx, associationId, number) {
  await wakeSite(tx, associationId);
  await saveAsChecking(tx, associationId, number);
}

async function saveTick(tx, associationId, number, state) {
  if (!(await saveAnswer(tx, associationId, number, state))) throw new Refusal('not_found');
  await saveManualState(tx, associationId, number, state);
}

/** An admin's word that a manual barrier has taken a plate, or would not. */
export async function answerByHand(tx, associationId, number, answer) {
  const { manual } = await wakeSite(tx, associationId);
  if (!manual) throw new Refusal('not_allowed');
  await saveTick(tx, associationId, number, answer === 'recognised' ? 'present' : 'rejected');

  // A guest's plate is forgotten after a time, so only a member's goes into the history.
  const holders = await listHolders(tx, associationId, [number]);
  const membershipId = holders.find(({ entity }) => entity === 'plate')?.membershipId;
  if (!membershipId) return;
  const action = `gate_${answer}`;
  await recordHistory(tx, { associationId, membershipId, action, details: { number } });
}

/**
 * At a manual barrier, an admin's word that the plate is off. At a connected one, makes someone
 * else's entry Ograda's own, so that it stays only if a member or a guest needs it.
 */
export async function takeOffGate(tx, associationId, number) {
  const { manual } = await wakeSite(tx, associationId);
  if (manual) return saveTick(tx, associationId, number, null);

  if (!(await saveTakeOver(tx, associationId, number))) throw new Refusal('not_found');
  await recordHistory(tx, { associationId, action: 'gate_removed', details: { number } });
}
