import { ROMANIAN_TIME } from './associations.js';
import { MOVE_REQUEST_HOURS } from './move-requests.js';
import { isOpenPass } from './passes.js';

// What time alone makes of an answer of the API. Each function asks `hasCome(ms)` of the moment at
// which the answer's status ends, and changes nothing until then.

const HOUR_MS = 60 * 60 * 1000;

export function agePass(pass, hasCome) {
  if (!isOpenPass(pass)) return pass;
  if (hasCome(Date.parse(pass.endsAt))) return { ...pass, status: 'expired', gateState: null };
  const hasBegun = pass.status === 'scheduled' && hasCome(Date.parse(pass.startsAt));
  return hasBegun ? { ...pass, status: 'active' } : pass;
}

const endOfWaiting = ({ createdAt }) => Date.parse(createdAt) + MOVE_REQUEST_HOURS * HOUR_MS;

export function ageMoveRequest(request, hasCome) {
  const isWaiting = request.status === 'waiting' || request.status === 'with_admins';
  return isWaiting && hasCome(endOfWaiting(request))
    ? { ...request, status: 'unanswered' }
    : request;
}

// Intl is slow, and thousands of members share a few hundred last days.
const dayEnds = new Map();
let romanianHour;

function endOfRomanianDay(day) {
  if (!dayEnds.has(day)) {
    romanianHour ??= new Intl.DateTimeFormat('en-GB', { timeZone: ROMANIAN_TIME, hour: 'numeric' });
    const endInUtc = Date.parse(day) + 24 * HOUR_MS;
    dayEnds.set(day, endInUtc - parseInt(romanianHour.format(endInUtc), 10) * HOUR_MS);
  }
  return dayEnds.get(day);
}

export function ageMembership(membership, hasCome) {
  const { subscription } = membership;
  const hasRunOut =
    subscription.status === 'active' && hasCome(endOfRomanianDay(subscription.validTo));
  return hasRunOut
    ? { ...membership, subscription: { ...subscription, status: 'expired' } }
    : membership;
}

function agePassCounts(counts, hasCome) {
  // An answer saved from 1.0.0 has the counts alone.
  if (!counts.open) return counts;
  const open = counts.open.map((pass) => agePass(pass, hasCome)).filter(isOpenPass);
  const active = open.filter(({ status }) => status === 'active').length;
  return { active, scheduled: open.length - active, open };
}

/** For a membership of the user's own, which comes with what Home shows. */
export function ageOwnMembership(membership, hasCome) {
  const { passes, moveRequest } = membership.home;
  return {
    ...ageMembership(membership, hasCome),
    home: {
      ...membership.home,
      passes: agePassCounts(passes, hasCome),
      moveRequest: moveRequest && hasCome(endOfWaiting(moveRequest)) ? null : moveRequest,
    },
  };
}
