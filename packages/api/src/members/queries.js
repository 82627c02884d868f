import { flatKey } from '@ograda/shared/flats';
import { NOW } from '../lib/clock.js';
import { FILTER_CONDITIONS } from './standing.js';

/** A member is active from the start, unless an admin enters them. */
export const insertMembership = (tx, { id, associationId, userId, role, status, unitLabel }) =>
  tx.run(
    `insert into memberships (id, association_id, user_id, role, status, unit_label, flat_key,
       sort_name, created_at, last_active_at)
     select $2, $3, id, $5, $6, $7, $8, coalesce(fold(name), ''), ${NOW},
       case when has_account then ${NOW} end
     from users where id = $4`,
    [tx.now, id, associationId, userId, role, status, unitLabel, flatKey(unitLabel)],
  );

export const listLiveMemberships = (db, userId) =>
  db.rows(
    'select id, association_id from memberships where user_id = $1 and live order by association_id',
    [userId],
  );

export const saveFlat = (tx, id, unitLabel) =>
  tx.run('update memberships set unit_label = $2, flat_key = $3 where id = $1', [
    id,
    unitLabel,
    flatKey(unitLabel),
  ]);

export const saveRole = (tx, id, role) =>
  tx.run('update memberships set role = $2 where id = $1', [id, role]);

export const saveApproval = (tx, id) =>
  tx.run(`update memberships set status = 'approved' where id = $1`, [id]);

export const saveEnding = (tx, id, status) =>
  tx.run(`update memberships set status = $3, ended_at = ${NOW} where id = $2`, [
    tx.now,
    id,
    status,
  ]);

/** Who else is in a member's association. */
export const findOthers = (tx, { id, associationId }) =>
  tx.row(
    `select
       exists (select from memberships
         where association_id = $2 and live and role = 'admin' and id <> $1) as has_admin,
       exists (select from memberships where association_id = $2 and live and id <> $1) as has_member`,
    [id, associationId],
  );

/** Marks a member as active. If they did not count as such, the admins' screens follow. */
export async function touchMembership(db, now, id) {
  const { associationId, wasActive } = await db.row(
    `with touched as (update memberships set last_active_at = ${NOW} where id = $2)
     select association_id, ${FILTER_CONDITIONS.active} as was_active
     from memberships m where id = $2`,
    [now, id],
  );
  if (wasActive) return;
  await db.transaction({ now }, (tx) =>
    tx.announce({ associationId, entity: 'membership', id, to: ['admins'] }),
  );
}
