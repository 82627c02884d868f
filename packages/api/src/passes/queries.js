import { NOW } from '../lib/clock.js';
import { jsonPageOf } from '../lib/paging.js';
import { matchesAllWordsSql, readMemberSearch } from '../lib/search.js';
import { ANY_OWN_MEMBERSHIP } from '../lib/sql.js';
import { LISTED_PASS, PASS_CONDITIONS, PASS_END, PASS_JSON } from './sql.js';

export const readPass = (db, now, id) =>
  db.value(`select ${PASS_JSON} from passes p where p.id = $2`, [now, id]);

const MATCHES_SEARCH = `
  ${matchesAllWordsSql('p.folded_guest_name', '$6')}
  or strpos(p.plate, $8) > 0
  or p.membership_id in (
    select id from memberships
    where association_id = $5 and live
      and (${matchesAllWordsSql('sort_name', '$6')} or flat_key like $7))`;

/** A page of one membership's passes or, without one, of the whole association's. */
export async function listPasses(db, now, whose, { filter, q, cursor, limit }) {
  const { associationId, membershipId } = whose;
  const search = q && readMemberSearch(q);
  // Open passes are few: `+ 0` has them found by their end, not by a walk through all history.
  const order = filter && filter !== 'ended' ? 'p.seq + 0' : 'p.seq';
  const rows = await db.rows(
    `select ${LISTED_PASS} as item, p.seq as cursor from passes p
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
     where membership_id = ${ANY_OWN_MEMBERSHIP}`,
    [userId],
  );
