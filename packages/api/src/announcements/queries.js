import { NOW } from '../lib/clock.js';
import { jsonPageOf } from '../lib/paging.js';

const HEADLINE = `'id', n.id, 'title', n.title, 'createdAt', iso(n.created_at)`;

const ANNOUNCEMENT_JSON = `json_build_object(
  ${HEADLINE}, 'associationId', n.association_id, 'body', n.body)`;

/** The headline of the latest announcement that is news to `memberships m`, or null. */
export const RECENT_ANNOUNCEMENT_JSON = `(
  select json_build_object(${HEADLINE})
  from (
    select id, title, created_at from announcements
    where association_id = m.association_id order by seq desc limit 1
  ) n
  where m.status = 'approved' and n.created_at > ${NOW} - interval '14 days')`;

export const readAnnouncement = (db, id) =>
  db.value(`select ${ANNOUNCEMENT_JSON} from announcements n where n.id = $1`, [id]);

export async function listAnnouncements(db, associationId, { cursor, limit }) {
  const rows = await db.rows(
    `select ${ANNOUNCEMENT_JSON} as item, n.seq as cursor from announcements n
     where n.association_id = $1 and n.seq < $2 order by n.seq desc limit $3`,
    [associationId, cursor, limit + 1],
  );
  return jsonPageOf(rows, limit);
}

export const insertAnnouncement = (tx, { id, associationId, membershipId, title, body }) =>
  tx.run(
    `insert into announcements (id, association_id, membership_id, title, body, created_at)
     values ($2, $3, $4, $5, $6, ${NOW})`,
    [tx.now, id, associationId, membershipId, title, body],
  );

export const deleteAnnouncementRow = (tx, id) =>
  tx.row('delete from announcements where id = $1 returning id, association_id, title', [id]);
