import { recordHistory, UNNAMED_PLATE, unnameRemovedPlates } from '../history/queries.js';
import { Refusal } from '../lib/refusal.js';
import { deleteSpentGateNotices } from '../notifications/queries.js';
import { reopenManualPlate, saveManualState } from './manual-gate.js';
import {
  listHolders,
  saveAnswer,
  saveAsChecking,
  saveAsUnnamed,
  saveTakeOver,
  saveTickUndone,
} from './queries.js';
import { wakeSite } from './sites.js';

// Each wakes the site first: like the worker, it then locks the site before any of its plates.

/** Has a plate sent to the gate afresh, with a new 24 hours for the answer. */
export async function startChecking(tx, associationId, number) {
  await wakeSite(tx, associationId);
  await saveAsChecking(tx, associationId, number);
}

const ANSWER_FOR = { recognised: 'present', not_recognised: 'rejected', removed: null };

async function saveTick(tx, associationId, number, tick) {
  const answer = ANSWER_FOR[tick];
  const isKnown = await saveAnswer(tx, associationId, number, { tick, answer });
  if (!isKnown) throw new Refusal('not_found');
  await saveManualState(tx, associationId, number, answer);
}

async function wakeManualSite(tx, associationId) {
  const { manual } = await wakeSite(tx, associationId);
  if (!manual) throw new Refusal('not_allowed');
}

/** A guest's plate is forgotten after a time, so only a member's goes into the history. */
async function recordForOwner(tx, associationId, number, action) {
  const holders = await listHolders(tx, associationId, [number]);
  const membershipId = holders.find(({ entity }) => entity === 'plate')?.membershipId;
  if (!membershipId) return;
  await recordHistory(tx, { associationId, membershipId, action, details: { number } });
}

/** An admin's word that a manual barrier has taken a plate, or would not. */
export async function answerByHand(tx, associationId, number, { answer }) {
  await wakeManualSite(tx, associationId);
  await saveTick(tx, associationId, number, answer);
  await recordForOwner(tx, associationId, number, `gate_${answer}`);
}

/** Puts a plate that was ticked by mistake back on the list that it came from. */
export async function undoTick(tx, associationId, number) {
  await wakeManualSite(tx, associationId);
  const tick = await saveTickUndone(tx, associationId, number);
  if (!tick) throw new Refusal('not_found');
  if (tick === 'removed') await saveManualState(tx, associationId, number, 'present');
  else await reopenManualPlate(tx, associationId, number);
  await recordForOwner(tx, associationId, number, 'gate_tick_undone');
}

/**
 * At a manual barrier, an admin's word that the plate is off. At a connected one, makes someone
 * else's entry Ograda's own, so that it stays only if a member or a guest needs it.
 */
export async function takeOffGate(tx, associationId, number) {
  const { manual } = await wakeSite(tx, associationId);
  if (manual) return saveTick(tx, associationId, number, 'removed');

  const plate = await saveTakeOver(tx, associationId, number);
  if (!plate) throw new Refusal('not_found');
  const details = plate.unnamed ? UNNAMED_PLATE : { number };
  await recordHistory(tx, { associationId, action: 'gate_removed', details });
}

/** For a deleted account. The admins go on seeing a plate only until it is off the gate. */
export async function forgetPlates(tx, { associationId, numbers }) {
  await wakeSite(tx, associationId);
  await saveAsUnnamed(tx, associationId, numbers);
  await unnameRemovedPlates(tx, associationId, numbers);
  await deleteSpentGateNotices(tx, associationId);
}
