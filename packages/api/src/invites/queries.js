import { NOW } from '../lib/clock.js';

export const findActiveCode = (db, associationId) =>
  db.row(
    `select id, association_id, code, active, created_at from invite_codes
     where association_id = $1 and active`,
    [associationId],
  );

export const revokeActiveCode = (tx, associationId) =>
  tx.run('update invite_codes set active = false where association_id = $1 and active', [
    associationId,
  ]);

/** Writes nothing, and says so, if the code has ever been issued. */
export const insertCode = (tx, associationId, code) =>
  tx.run(
    `insert into invite_codes (association_id, code, created_at) values ($2, $3, ${NOW})
     on conflict (code) do nothing`,
    [tx.now, associationId, code],
  );

export const findInvitingAssociation = (db, code) =>
  db.row(
    `select a.id, a.name, a.complex_address
     from invite_codes c join associations a on a.id = c.association_id
     where c.code = $1 and c.active`,
    [code],
  );
