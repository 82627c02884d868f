import { NOW } from '../lib/clock.js';

export const HEADLINE = `'id', n.id, 'title', n.title, 'createdAt', iso(n.created_at)`;

/** The headline of the latest announcement that is news to `memberships m`, or null. */
export const RECENT_ANNOUNCEMENT_JSON = `(
  select json_build_object(${HEADLINE})
  from (
    select id, title, created_at from announcements
    where association_id = m.association_id order by seq desc limit 1
  ) n
  where m.status = 'approved' and n.created_at > ${NOW} - interval '14 days')`;
