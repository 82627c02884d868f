import { MOVE_REQUEST_HOURS } from '@ograda/shared/move-requests';
import { NOW } from '../lib/clock.js';

export const IS_RECENT = `r.created_at > ${NOW} - interval '${MOVE_REQUEST_HOURS} hours'`;

/** The latest request that still waits for an answer from `memberships m`, or null. */
export const WAITING_MOVE_REQUEST_JSON = `(
  select json_build_object('id', r.id, 'plate', r.plate, 'createdAt', iso(r.created_at))
  from move_requests r
  where r.membership_id = m.id and r.answered_at is null and ${IS_RECENT}
  order by r.seq desc limit 1)`;
