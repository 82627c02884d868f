import { Refusal } from './refusal.js';

export const isIdClaimed = (db, id) =>
  db.value('select exists (select from creations where id = $1)', [id]);

/**
 * Claims the id that a client chose. False means that the same user has already created it at the
 * same path. A claim that is still under way is waited for.
 */
export async function claimId(tx, id, path) {
  const claim = [id, tx.actorId, path];
  const isNew = await tx.run(
    'insert into creations (id, user_id, path) values ($1, $2, $3) on conflict do nothing',
    claim,
  );
  if (isNew) return true;

  const isRepeat = await tx.value(
    'select user_id = $2 and path = $3 from creations where id = $1',
    claim,
  );
  if (!isRepeat) throw new Refusal('id_taken');
  return false;
}
