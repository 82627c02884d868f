import { DAY, HOUR } from '../lib/clock.js';

/**
 * @typedef {object} GatePlate A row of `gate_plates`, with why the plate should be at the gate.
 * @property {boolean} wanted
 * @property {?Date} wantedFrom For a plate that only passes want: when the first one needs it.
 * @property {?Date} wantedUntil Likewise, when the last one ends.
 */

const LABEL_FOR = { present: 'recognised', rejected: 'not_recognised' };

/** When a plate that is being checked has waited long enough to count as not recognised. */
export const givenUpAt = ({ checkingSince, wantedFrom }) =>
  Math.max(checkingSince, wantedFrom) + DAY;

/**
 * The call that brings a plate in line, given the state in which the gate holds it (null if it
 * does not): 'put', 'remove' or null. An entry that someone else made is left as it is.
 */
export function chooseCall(plate, held) {
  if (!held) return plate.wanted ? 'put' : null;
  if (!plate.owned) return null;
  if (!plate.wanted) return 'remove';
  return plate.sentAt && plate.sentUntil?.getTime() === plate.wantedUntil?.getTime() ? null : 'put';
}

const answered = (plate, gateState, now) =>
  plate.gateState === gateState
    ? {}
    : { gateState, toldState: gateState, checkingSince: null, gateCheckedAt: now };

function labelOf(plate, { answer, isLost, isUnsent }, now) {
  // A rejection that the gate still lists is no answer to a call that has not reached it.
  const label = isUnsent && answer === 'rejected' ? null : LABEL_FOR[answer];
  if (label) return answered(plate, label, now);

  const isNewlyPending = answer === 'pending' && plate.answer !== 'pending';
  if (!plate.gateState || (plate.gateState !== 'checking' && (isLost || isNewlyPending))) {
    return { gateState: 'checking', checkingSince: now, gateCheckedAt: null };
  }
  const hasWaitedTooLong = plate.gateState === 'checking' && givenUpAt(plate) <= now;
  return hasWaitedTooLong ? answered(plate, 'not_recognised', now) : {};
}

const NO_LABEL = { gateState: null, toldState: null, checkingSince: null, gateCheckedAt: null };

/** Ownership outlasts a removal by an hour, so that a call that lands late is undone. */
function ownershipAfterRemoval(plate, now) {
  const removedAt = plate.removedAt ?? now;
  return now - removedAt < HOUR ? { removedAt } : { owned: false, removedAt: null };
}

/**
 * A plate after a visit to its gate. `outcome` is null if the gate gave no list. Otherwise it has
 * `held` and `call` as in `chooseCall`, and `reply`: `{ state }` if the call was answered.
 */
export function settlePlate(plate, outcome, now) {
  if (!outcome) return { ...plate, ...(plate.wanted ? labelOf(plate, {}, now) : NO_LABEL) };

  const { held, call, reply } = outcome;
  const answer = reply ? reply.state : held;
  const facts = { answer, isLost: !held && plate.answer, isUnsent: call && !reply };
  const isSent = call === 'put' && reply;
  const isGone = plate.owned && !plate.wanted && !answer;
  const canUndoTick = answer === plate.answer && now - plate.tickedAt < HOUR;
  return {
    ...plate,
    answer,
    tickedAt: canUndoTick ? plate.tickedAt : null,
    ...(plate.wanted ? labelOf(plate, facts, now) : NO_LABEL),
    ...(call && { owned: true, sentAt: isSent ? now : null, sentUntil: plate.wantedUntil }),
    ...(isGone ? ownershipAfterRemoval(plate, now) : { removedAt: null }),
  };
}
