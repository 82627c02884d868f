import { NOW } from '../lib/clock.js';

// Long enough for a request made at night to be found in the morning.
export const IS_RECENT = `r.created_at > ${NOW} - interval '12 hours'`;

/** The latest request that still waits for an answer from `memberships m`, or null. */
export const WAITING_MOVE_REQUEST_JSON = `(
  select json_build_object('id', r.id, 'plate', r.plate, 'createdAt', iso(r.created_at))
  from move_requests r
  where r.membership_id = m.id and r.answered_at is null and ${IS_RECENT}
  order by r.seq desc limit 1)`;
