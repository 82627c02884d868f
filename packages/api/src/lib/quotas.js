import { NOW, SECOND } from './clock.js';
import { Refusal } from './refusal.js';
import { digestOf } from './secrets.js';

/**
 * @typedef {object} Quota A limit over a sliding window, which holds across replicas.
 * @property {string} limit Its name, which a refusal carries.
 * @property {string} per Whose uses are counted: a user, an address, an IP.
 * @property {number} max
 * @property {number} windowMs
 */

const keyOf = ({ limit, per }) => digestOf(`${limit} ${per}`);

/** Refuses unless each quota has room for `count` more uses, and keeps it until the commit. */
export async function requireRoom(tx, quotas, count = 1) {
  await tx.run('select pg_advisory_xact_lock(hashtextextended(unnest($1::text[]), 0))', [
    quotas.map(keyOf).sort(),
  ]);
  for (const quota of quotas) {
    const fullUntil = await tx.value(
      `select expires_at from quota_uses where key = $2 and expires_at > ${NOW}
       order by expires_at desc offset $3 limit 1`,
      [tx.now, keyOf(quota), quota.max - count],
    );
    if (fullUntil) {
      throw new Refusal('too_many', {
        message: `Too many ${quota.limit.replaceAll('_', ' ')}. Try again later.`,
        limit: quota.limit,
        retryAfterSeconds: Math.ceil((fullUntil - tx.now) / SECOND),
      });
    }
  }
}

/** Counts uses against each quota. Returns their ids, in the order of the quotas. */
const countUses = (tx, quotas, count = 1) =>
  tx.column(
    `insert into quota_uses (key, expires_at)
     select key, ${NOW} + window_ms * interval '1 millisecond'
     from unnest($2::text[], $3::int[]) with ordinality as quota (key, window_ms, place),
       generate_series(1, $4::int)
     order by place
     returning id`,
    [tx.now, quotas.map(keyOf), quotas.map((quota) => quota.windowMs), count],
  );

export async function spendQuotas(tx, quotas, count = 1) {
  await requireRoom(tx, quotas, count);
  return countUses(tx, quotas, count);
}

export const refundUse = (db, id) => db.run('delete from quota_uses where id = $1', [id]);

/**
 * Runs `attempt(tx)` at a code, under quotas on wrong ones. An attempt that finds nothing is
 * counted and committed before it is refused.
 */
export async function limitGuesses(request, quotas, attempt) {
  const found = await request.transaction(async (tx) => {
    await requireRoom(tx, quotas);
    const result = await attempt(tx);
    if (!result) await countUses(tx, quotas);
    return result;
  });
  if (!found) throw new Refusal('code_not_valid');
  return found;
}

export const deleteSpentUses = (db, now) =>
  db.run(`delete from quota_uses where expires_at <= ${NOW}`, [now]);
