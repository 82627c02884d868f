import { MINUTE, SECOND } from '../lib/clock.js';
import { givenUpAt } from './decisions.js';

const ROUTINE_WAIT = 5 * MINUTE;
const RETRY_WAIT = 5 * SECOND;
const SILENCE_TOLD_AFTER = 15 * MINUTE;

/** Every second for a minute, then a tenth of the time waited so far. */
const backOff = (since, now) => (now - since < MINUTE ? SECOND : (now - since) / 10);

/** A site after a visit: how long its gate has been silent, and whether that is to be told. */
export function settleSite(site, { manual, isReached }, now) {
  const silentSince = isReached ? null : (site.silentSince ?? now);
  return {
    ...site,
    manual,
    answeredAt: isReached && !manual ? now : site.answeredAt,
    silentSince,
    silenceTold: !isReached && now - silentSince >= SILENCE_TOLD_AFTER,
  };
}

/** When to visit a settled site again, unless a change wakes it sooner. */
export function nextVisitAt(site, { plates, hasCallsLeft, nextPassEdge }, now) {
  let wait = ROUTINE_WAIT;
  const within = (delay) => (wait = Math.min(wait, delay));

  if (nextPassEdge) within(nextPassEdge - now);
  if (hasCallsLeft) within(RETRY_WAIT);
  if (site.silentSince) {
    within(Math.max(RETRY_WAIT, backOff(site.silentSince, now)));
    if (!site.silenceTold) within(site.silentSince - now + SILENCE_TOLD_AFTER);
  }

  // An admin's tick wakes the site, so only a gate that answers by itself is asked again soon.
  const isWorthAsking = !site.manual && !site.silentSince;
  for (const plate of plates.filter(({ gateState }) => gateState === 'checking')) {
    within(givenUpAt(plate) - now);
    if (isWorthAsking) within(backOff(Math.max(plate.checkingSince, plate.sentAt), now));
  }
  return new Date(now.getTime() + wait);
}
