import { gateEntryField } from '@ograda/shared/gate';
import pLimit from 'p-limit';
import { SECOND } from '../lib/clock.js';
import { createManualGate, startManualGate } from './manual-gate.js';

const CALLS_AT_ONCE = 8;
// With the adapter's time-outs for the list and the last call, a visit ends well within its lease.
const TIME_FOR_CALLS = 10 * SECOND;

const statesByPlate = (items) =>
  new Map(
    items
      .filter(({ plate }) => gateEntryField.safeParse(plate).success)
      .map(({ plate, state }) => [plate, state]),
  );

/**
 * The `barrier` that serves a site, whether it is `manual`, and `readHeld()`, which maps each plate
 * that it holds to its state, or is null if it gave no answer.
 */
export async function reachBarrier({ db, gate, log }, site) {
  const { associationId } = site;
  try {
    const items = await gate.list(associationId);
    if (items) return { barrier: gate, manual: false, readHeld: () => statesByPlate(items) };
  } catch (err) {
    if (!site.silentSince) log.warn({ err, associationId }, 'gate gave no list');
    if (!site.manual) return { barrier: gate, manual: false, readHeld: () => null };
  }
  if (!site.manual) await startManualGate(db, associationId);
  const barrier = createManualGate(db);
  return { barrier, manual: true, readHeld: () => barrier.list(associationId).then(statesByPlate) };
}

/** Makes each `{ plate, call }` while there is time. Maps the numbers answered to `{ state }`. */
export async function makeCalls({ log }, barrier, associationId, calls) {
  const replies = new Map();
  const timeUp = AbortSignal.timeout(TIME_FOR_CALLS);
  let err;

  async function makeCall({ plate: { number, wantedUntil }, call }) {
    if (timeUp.aborted) return;
    try {
      const state = await barrier[call](associationId, number, { validUntil: wantedUntil });
      replies.set(number, { state: state ?? null });
    } catch (error) {
      err = error;
    }
  }

  const limit = pLimit(CALLS_AT_ONCE);
  await Promise.all(calls.map((call) => limit(makeCall, call)));
  if (err) log.warn({ err, associationId, left: calls.length - replies.size }, 'gate calls failed');
  return replies;
}
