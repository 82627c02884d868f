import { NOW } from '../lib/clock.js';
import { jsonPageOf } from '../lib/paging.js';
import { PASS_END } from '../passes/sql.js';
import { IS_RECENT } from './sql.js';

const STATUS = `case
  when r.membership_id is null then 'unknown_car'
  when r.answered_at is not null then 'on_my_way'
  when not ${IS_RECENT} then 'unanswered'
  when r.via_admins then 'with_admins'
  else 'waiting' end`;

// What the membership $2 may know of `move_requests r`: nothing of the other side.
const FIELDS = `
  'id', r.id, 'associationId', r.association_id, 'plate', r.plate, 'status', ${STATUS},
  'side', case $2::uuid
    when r.asker_id then 'asker'
    when r.membership_id then case when r.is_guest then 'host' else 'owner' end end,
  'createdAt', iso(r.created_at), 'answeredAt', iso(r.answered_at)`;

const PARTY = `'membershipId', m.id, 'name', u.name, 'unitLabel', m.unit_label, 'phone', u.phone`;
const PEOPLE = 'memberships m join users u on u.id = m.user_id';

const ADMIN_FIELDS = `${FIELDS},
  'asker', (select json_build_object(${PARTY}) from ${PEOPLE} where m.id = r.asker_id),
  'keeper', (
    select json_build_object(${PARTY}, 'isHost', r.is_guest)
    from ${PEOPLE} where m.id = r.membership_id)`;

export const readMoveRequest = (db, now, readerId, id) =>
  db.value(`select json_build_object(${FIELDS}) from move_requests r where r.id = $3`, [
    now,
    readerId,
    id,
  ]);

const pageSql = (fields, chosen) => `
  select json_build_object(${fields}) as item, r.seq as cursor from move_requests r
  where (${chosen}) and r.seq < $3 order by r.seq desc limit $4`;

/** What a member has asked, and has been asked. */
export async function listOwnMoveRequests(db, now, readerId, { cursor, limit }) {
  const sql = pageSql(FIELDS, 'r.asker_id = $2 or r.membership_id = $2');
  return jsonPageOf(await db.rows(sql, [now, readerId, cursor, limit + 1]), limit);
}

export async function listAllMoveRequests(db, now, readerId, associationId, { cursor, limit }) {
  const sql = pageSql(ADMIN_FIELDS, 'r.association_id = $5');
  return jsonPageOf(await db.rows(sql, [now, readerId, cursor, limit + 1, associationId]), limit);
}

/**
 * The member who answers for a car: its owner, or else the host of its latest pass. A guest may
 * come a little early, and the one who has overstayed is the likeliest to be in the way.
 * The asker's own car or present guest comes first: being told so costs no request, so it must say
 * nothing of the neighbours.
 */
export const findKeeper = (tx, { associationId, askerId, plate }) =>
  tx.row(
    `select m.id, car.is_guest, u.has_account
     from (
       select membership_id, false as is_guest, 'infinity'::timestamptz as until
       from plates where association_id = $2 and number = $3
       union all
       select p.membership_id, true, ${PASS_END} from passes p
       where p.association_id = $2 and p.plate = $3
         and p.starts_at < least(${PASS_END}, ${NOW} + interval '1 hour')
         and ${PASS_END} > ${NOW} - interval '3 days'
         and (p.membership_id <> $4 or ${PASS_END} > ${NOW})
     ) car
     join memberships m on m.id = car.membership_id and m.live
     join users u on u.id = m.user_id
     order by m.id = $4 desc, car.until desc limit 1`,
    [tx.now, associationId, plate, askerId],
  );

export const insertMoveRequest = (tx, { id, associationId, askerId, plate }, keeper) =>
  tx.run(
    `insert into move_requests
       (id, association_id, asker_id, plate, membership_id, is_guest, via_admins, created_at)
     values ($2, $3, $4, $5, $6, $7 is true, $8 is false, ${NOW})`,
    [tx.now, id, associationId, askerId, plate, keeper?.id, keeper?.isGuest, keeper?.hasAccount],
  );

/** Answers a request, and the others that wait for the same car. Returns those it answered. */
export const saveMoveAnswers = (tx, id) =>
  tx.rows(
    `update move_requests r set answered_at = ${NOW}
     from move_requests named
     where named.id = $2 and named.answered_at is null
       and r.membership_id = named.membership_id and r.plate = named.plate
       and r.answered_at is null and (r.id = named.id or ${IS_RECENT})
     returning r.id, r.association_id, r.asker_id, r.membership_id as keeper_id, r.plate`,
    [tx.now, id],
  );

export const deleteOldMoveRequests = (db, now) =>
  db.run(`delete from move_requests where created_at <= ${NOW} - interval '30 days'`, [now]);

/** Deletes the requests in which a user has either part. */
export const deleteMoveRequestsOf = (tx, userId) =>
  tx.column(
    `delete from move_requests r using memberships m
     where m.user_id = $1 and m.id in (r.asker_id, r.membership_id)
     returning r.id`,
    [userId],
  );
