import { HOUR } from '../../src/lib/clock.js';

/** Asks for a pass of `hours` that starts `startsIn` hours after `now`. */
export function requestPass(host, now, { startsIn = 0, hours = 2, ...fields } = {}) {
  const start = now.getTime() + startsIn * HOUR;
  return host.post(`/associations/${host.associationId}/passes`, {
    plate: 'IS44DAN',
    guestName: 'Dan',
    startsAt: new Date(start),
    endsAt: new Date(start + hours * HOUR),
    ...fields,
  });
}
