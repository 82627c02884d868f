import { NOW } from '../lib/clock.js';

/**
 * Has the gate brought in line once the transaction commits. Call it after any change to who may
 * drive in. A site that a worker holds is due again as soon as that worker lets go.
 */
export async function wakeSite(tx, associationId) {
  const site = await tx.row(
    `insert into gate_sites as site (association_id, due_at, woken, woken_by)
     values ($1, '-infinity', true, $2)
     on conflict (association_id) do update set
       due_at = case when site.lease_id is null then excluded.due_at else site.due_at end,
       woken = true,
       woken_by = case when not site.woken or site.woken_by = $2 then $2 end
     returning manual`,
    [associationId, tx.actorId],
  );
  tx.announce({ associationId, entity: 'gate', to: ['admins'] });
  return site;
}

/** Takes sites that are due. If the worker dies with one, it is due again when the lease ends. */
export const leaseDueSites = (db, now, count) =>
  db.rows(
    `update gate_sites
     set lease_id = gen_random_uuid(), due_at = ${NOW} + interval '40 seconds', woken = false
     where association_id = any(array(
       select association_id from gate_sites where due_at <= ${NOW}
       order by due_at limit $2 for update skip locked))
     returning association_id, lease_id, woken_by, manual, answered_at, silent_since, silence_told`,
    [now, count],
  );

/** Writes nothing, and says so, if the lease has meanwhile gone to another worker. */
export const releaseSite = (tx, site) =>
  tx.run(
    `update gate_sites set lease_id = null,
       due_at = case when woken then '-infinity' else $3::timestamptz end,
       woken_by = case when woken then woken_by end,
       manual = $4, answered_at = $5, silent_since = $6, silence_told = $7
     where association_id = $1 and lease_id = $2`,
    [
      site.associationId,
      site.leaseId,
      site.dueAt,
      site.manual,
      site.answeredAt,
      site.silentSince,
      site.silenceTold,
    ],
  );
