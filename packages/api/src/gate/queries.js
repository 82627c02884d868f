import { NOW } from '../lib/clock.js';
import { passAtGateSql, passNeededFromSql } from './sql.js';

// Only an approved member has plates: they are deleted with the membership.
const WANTED = `
  select number,
    nullif(min(wanted_from), '-infinity') as wanted_from,
    nullif(max(wanted_until), 'infinity') as wanted_until
  from (
    select number, '-infinity'::timestamptz as wanted_from, 'infinity'::timestamptz as wanted_until
    from plates where association_id = $2
    union all
    select p.plate, ${passNeededFromSql('p')}, p.ends_at
    from passes p where p.association_id = $2 and ${passAtGateSql('p', '$3')}
  ) reasons group by number`;

/** Every plate that is wanted at a site or known there, as a `GatePlate`. */
export const listGatePlates = (db, now, { associationId, manual }) =>
  db.rows(
    `select number, w.number is not null as wanted, w.wanted_from, w.wanted_until,
       g.gate_state, g.gate_checked_at, g.checking_since, g.told_state, g.answer,
       g.owned is true as owned, g.sent_at, g.sent_until, g.removed_at, g.ticked_at,
       coalesce(g.version, 0) as version
     from (${WANTED}) w
     full join (select * from gate_plates where association_id = $2) g using (number)`,
    [now, associationId, manual],
  );

/** When a pass next comes to the gate or leaves it. */
export const findNextPassEdge = (db, now, associationId) =>
  db.value(
    `select min(edge) from passes p, unnest(array[${passNeededFromSql('p')}, p.ends_at]) edge
     where p.association_id = $2 and p.revoked_at is null and p.ends_at > ${NOW} and edge > ${NOW}`,
    [now, associationId],
  );

/** The members' plates and the passes that carry these numbers. `entity` says which each is. */
export const listHolders = (tx, associationId, numbers) =>
  tx.rows(
    `select 'plate' as entity, id, membership_id, number from plates
     where association_id = $2 and number = any($3)
     union all
     select 'pass', p.id, p.membership_id, p.plate from passes p
     where p.association_id = $2 and p.plate = any($3) and ${passAtGateSql('p')}`,
    [tx.now, associationId, numbers],
  );

/** Written before any call, so that one whose answer is lost is still Ograda's to repeat or undo. */
export const saveOwnership = (db, associationId, numbers) =>
  db.run(
    `insert into gate_plates (association_id, number, owned) select $1, unnest($2::text[]), true
     on conflict (association_id, number) do update set owned = true, sent_at = null, removed_at = null`,
    [associationId, numbers],
  );

const SETTLED = `gate_state, gate_checked_at, checking_since, told_state, answer, owned, sent_at,
  sent_until, removed_at, ticked_at`;

/** Saves the plates that no request has written since they were read, and returns their numbers. */
export async function saveGatePlates(tx, associationId, plates) {
  const saved = await tx.column(
    `insert into gate_plates as g (association_id, number, version, ${SETTLED})
     select $1, plate.* from jsonb_to_recordset($2) as plate (number text, version int,
       "gateState" text, "gateCheckedAt" timestamptz, "checkingSince" timestamptz,
       "toldState" text, answer text, owned boolean, "sentAt" timestamptz,
       "sentUntil" timestamptz, "removedAt" timestamptz, "tickedAt" timestamptz)
     on conflict (association_id, number) do update
       set (${SETTLED}) = (${SETTLED.replace(/\w+/g, 'excluded.$&')})
       where g.version = excluded.version
     returning number`,
    [associationId, JSON.stringify(plates)],
  );
  await tx.run(
    `delete from gate_plates where association_id = $1 and number = any($2)
       and gate_state is null and answer is null and not owned`,
    [associationId, saved],
  );
  return saved;
}

export const saveAsChecking = (tx, associationId, number) =>
  tx.run(
    `insert into gate_plates as g (association_id, number, gate_state, checking_since, version)
     values ($2, $3, 'checking', ${NOW}, 1)
     on conflict (association_id, number) do update
       set gate_state = 'checking', checking_since = ${NOW}, gate_checked_at = null,
         told_state = null, sent_at = null, version = g.version + 1`,
    [tx.now, associationId, number],
  );

/** Writes nothing, and says so, unless the plate was asked for or is at the gate. */
export const saveAnswer = (tx, associationId, number, { tick, answer }) =>
  tx.run(
    `update gate_plates set answer = $4, tick = $5, ticked_at = ${NOW}, version = version + 1
     where association_id = $2 and number = $3 and (owned or answer is not null)`,
    [tx.now, associationId, number, answer, tick],
  );

/** Returns the tick that it took back, if there was one. The next visit mends the label. */
export const saveTickUndone = (tx, associationId, number) =>
  tx.value(
    `update gate_plates set answer = case when tick = 'removed' then 'present' end,
       ticked_at = null, told_state = null, version = version + 1
     where association_id = $1 and number = $2 and ticked_at is not null returning tick`,
    [associationId, number],
  );

/**
 * Writes and returns nothing unless the gate holds someone else's entry for the plate.
 * It is `unnamed` if it is a guest's or a deleted account's, which the history may not keep.
 */
export const saveTakeOver = (tx, associationId, number) =>
  tx.row(
    `update gate_plates set owned = true, sent_at = null, version = version + 1
     where association_id = $1 and number = $2 and not owned and answer is not null
     returning unnamed or exists (
       select from passes where association_id = $1 and plate = $2) as unnamed`,
    [associationId, number],
  );

export const saveAsUnnamed = (tx, associationId, numbers) =>
  tx.run(
    `update gate_plates set unnamed = true
     where association_id = $1 and number = any($2) and not owned`,
    [associationId, numbers],
  );
