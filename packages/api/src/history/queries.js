import { NOW } from '../lib/clock.js';
import { ANY_OWN_MEMBERSHIP } from '../lib/sql.js';

/**
 * Writes down what the transaction's actor did: one `{ associationId, membershipId, action,
 * details }` or a list. `history.<action>` in `locales/` words it, filled from `details`.
 */
export function recordHistory(tx, entries) {
  return tx.run(
    `insert into history (association_id, membership_id, actor_id, action, details, created_at)
     select "associationId", "membershipId", $2, action, coalesce(details, '{}'), ${NOW}
     from jsonb_to_recordset($3)
       as entry ("associationId" uuid, "membershipId" uuid, action text, details jsonb)`,
    [tx.now, tx.actorId, JSON.stringify([entries].flat())],
  );
}

/** The history of the association or the membership that `column` names, for one reader. */
export const listHistory = (db, column, id, readerId, { cursor, limit }) =>
  db.rows(
    `select h.seq as cursor, h.id, h.action, h.details, h.created_at, h.actor_id, h.membership_id,
       (select name from users where id = h.actor_id) as actor_name,
       m.user_id as member_user_id, (select name from users where id = m.user_id) as member_name,
       (select locale from users where id = $2)
     from history h left join memberships m on m.id = h.membership_id
     where h.${column} = $1 and h.seq < $3 order by h.seq desc limit $4`,
    [id, readerId, cursor, limit + 1],
  );

/** Entries about money stay for the association's books. */
export const deletePersonalHistory = (tx, userId) =>
  tx.run(
    `delete from history
     where membership_id = ${ANY_OWN_MEMBERSHIP}
       and not starts_with(action, 'payment_')`,
    [userId],
  );

/** The `details` of a `gate_removed` that does not say which plate it was. */
export const UNNAMED_PLATE = { context: 'unnamed' };

export const unnameRemovedPlates = (tx, associationId, numbers) =>
  tx.run(
    `update history set details = $3
     where association_id = $1 and action = 'gate_removed' and details->>'number' = any($2)`,
    [associationId, numbers, UNNAMED_PLATE],
  );
