import { RECENT_ANNOUNCEMENT_JSON } from '../announcements/sql.js';
import { associationJsonSql } from '../associations/queries.js';
import { WAITING_JSON } from '../associations/summary.js';
import { pendingTransferIdSql } from '../billing/sql.js';
import { jsonSql } from '../lib/json-sql.js';
import { jsonPageOf } from '../lib/paging.js';
import { MEMBERSHIP_FIELDS } from '../members/directory.js';
import { WAITING_MOVE_REQUEST_JSON } from '../move-requests/sql.js';
import { countUnreadSql } from '../notifications/sql.js';
import { OPEN_PASSES_JSON } from '../passes/sql.js';
import { HOME_TICKETS_JSON } from '../tickets/sql.js';

const HOME_JSON = `json_build_object(
  'unread', ${countUnreadSql('m.user_id')},
  'documentStatus', (
    select status from documents where membership_id = m.id order by seq desc limit 1),
  'plates', (
    select json_build_object(
      'total', count(*),
      'recognised', count(*) filter (where g.gate_state = 'recognised'),
      'notRecognised', count(*) filter (where g.gate_state = 'not_recognised'))
    from plates p left join gate_plates g using (association_id, number)
    where p.membership_id = m.id),
  'transferPending', ${pendingTransferIdSql('m.id')} is not null,
  'passes', ${OPEN_PASSES_JSON},
  'tickets', ${HOME_TICKETS_JSON},
  'announcement', ${RECENT_ANNOUNCEMENT_JSON},
  'moveRequest', ${WAITING_MOVE_REQUEST_JSON},
  'inviteCode', case when m.role = 'admin' then (
    select code from invite_codes where association_id = m.association_id and active) end,
  'waiting', case when m.role = 'admin' then ${WAITING_JSON} end)`;

const OWN_MEMBERSHIP_JSON = jsonSql({
  ...MEMBERSHIP_FIELDS,
  association: associationJsonSql(`m.status = 'pending'`),
  home: HOME_JSON,
});

/** A user's live memberships, each with all that Home shows for it. */
export async function listHomes(db, now, userId, { cursor, limit }) {
  const rows = await db.rows(
    `select m.seq as cursor, ${OWN_MEMBERSHIP_JSON} as item
     from memberships m
     join associations a on a.id = m.association_id
     left join subscriptions s on s.membership_id = m.id
     where m.user_id = $2 and m.live and m.seq < $3
     order by m.seq desc limit $4`,
    [now, userId, cursor, limit + 1],
  );
  return jsonPageOf(rows, limit);
}
