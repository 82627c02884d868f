import { NOW } from '../lib/clock.js';
import { jsonPageOf } from '../lib/paging.js';
import { HEADLINE } from './sql.js';

const ANNOUNCEMENT_JSON = `json_build_object(
  ${HEADLINE}, 'associationId', n.association_id, 'body', n.body)`;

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

export const deleteAnnouncement = (tx, id) =>
  tx.row('delete from announcements where id = $1 returning id, association_id, title', [id]);
