import { passGateStateSql } from '../gate/gate-sql.js';
import { NOW } from '../lib/clock.js';
import { jsonPageOf } from '../lib/paging.js';
import { matchesAllWords, readMemberSearch } from '../lib/search.js';
import { PASS_CONDITIONS, PASS_END, PASS_STATUS } from './status.js';

/** `passes p`, as the API answers it. */
export const PASS_JSON = `(
  select json_build_object(
    'id', p.id, 'associationId', p.association_id, 'membershipId', p.membership_id,
    'issuerId', issuer.id,
    'issuer', json_build_object('name', issuer.name, 'unitLabel', host.unit_label),
    'plate', p.plate, 'guestName', p.guest_name,
    'startsAt', iso(p.starts_at), 'endsAt', iso(p.ends_at), 'status', ${PASS_STATUS},
    'revokedAt', iso(p.revoked_at),
    'revokedBy', case p.revoked_by = issuer.id when true then 'issuer' when false then 'admin' end,
    'gateState', ${passGateStateSql('p')}, 'createdAt', iso(p.created_at))
  from memberships host join users issuer on issuer.id = host.user_id
  where host.id = p.membership_id)`;

/** How many open passes `memberships m` has. */
export const OPEN_PASSES_JSON = `(
  select json_build_object(
    'active', count(*) filter (where ${PASS_CONDITIONS.active}),
    'scheduled', count(*) filter (where ${PASS_CONDITIONS.scheduled}))
  from passes p where p.membership_id = m.id)`;

/** How many passes are active in `associations a`. */
export const ACTIVE_PASS_COUNT = `(
  select count(*) from passes p where p.association_id = a.id and ${PASS_CONDITIONS.active})`;

export const readPass = (db, now, id) =>
  db.value(`select ${PASS_JSON} from passes p where p.id = $2`, [now, id]);

const MATCHES_SEARCH = `
  ${matchesAllWords('p.folded_guest_name', '$6')}
  or strpos(p.plate, $8) > 0
  or p.membership_id in (
    select id from memberships
    where association_id = $5 and live
      and (${matchesAllWords('sort_name', '$6')} or flat_key like $7))`;

/** A page of one membership's passes or, without one, of the whole association's. */
export async function listPasses(db, now, whose, { filter, q, cursor, limit }) {
  const { associationId, membershipId } = whose;
  const search = q && readMemberSearch(q);
  // Open passes are few: `+ 0` has them found by their end, not by a walk through all history.
  const order = filter && filter !== 'ended' ? 'p.seq + 0' : 'p.seq';
  const rows = await db.rows(
    `select ${PASS_JSON} as item, p.seq as cursor from passes p
     where p.id = any(array(
       select id from passes p
       where ${membershipId ? 'p.membership_id' : 'p.association_id'} = $2 and ${order} < $3
         and ${PASS_CONDITIONS[filter] ?? true} and (${search ? MATCHES_SEARCH : true})
       order by ${order} desc limit $4))
     order by p.seq desc`,
    [now, membershipId ?? associationId, cursor, limit + 1].concat(
      search ? [associationId, search.nameWords, search.flatPattern, search.platePart] : [],
    ),
  );
  return jsonPageOf(rows, limit);
}

export const countOpenPasses = (tx, membershipId) =>
  tx.value(`select count(*) from passes p where p.membership_id = $2 and ${PASS_CONDITIONS.open}`, [
    tx.now,
    membershipId,
  ]);

export const insertPass = (tx, host, { id, plate, guestName, startsAt, endsAt }) =>
  tx.run(
    `insert into passes
       (id, association_id, membership_id, plate, guest_name, starts_at, ends_at, created_at)
     values ($2, $3, $4, $5, $6, $7, $8, ${NOW})`,
    [tx.now, id, host.associationId, host.id, plate, guestName, startsAt, endsAt],
  );

/** Revokes the open passes whose `column` holds that id, and returns them. */
export const saveRevocations = (tx, column, id) =>
  tx.rows(
    `update passes p set revoked_at = ${NOW}, revoked_by = $2
     where p.${column} = $3 and ${PASS_CONDITIONS.open}
     returning p.plate, p.starts_at`,
    [tx.now, tx.actorId, id],
  );

const FORGET_GUESTS = 'update passes set plate = null, guest_name = null';

export const forgetOldGuests = (db, now) =>
  db.run(
    `${FORGET_GUESTS} where id = any(array(
       select p.id from passes p
       where p.plate is not null and ${PASS_END} <= ${NOW} - interval '90 days'
       order by ${PASS_END} limit 5000 for update skip locked))`,
    [now],
  );

/** For a user whose memberships have all ended, and whose passes therefore have too. */
export const forgetGuestsOf = (tx, userId) =>
  tx.run(
    `${FORGET_GUESTS}
     where membership_id = any(array(select id from memberships where user_id = $1))`,
    [userId],
  );
