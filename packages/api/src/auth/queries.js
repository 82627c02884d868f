import { audienceValues } from '../lib/audience.js';
import { NOW } from '../lib/clock.js';

export const SESSION_CUTOFF = `${NOW} - interval '180 days'`;

export const saveSignInCode = (db, now, { email, codeHash, locale, minutes }) =>
  db.run(
    `insert into sign_in_codes (email, code_hash, locale, expires_at)
     values ($2, $3, $4, ${NOW} + make_interval(mins => $5))
     on conflict (email) do update set code_hash = excluded.code_hash, locale = excluded.locale,
       expires_at = excluded.expires_at, wrong_tries = 0`,
    [now, email, codeHash, locale, minutes],
  );

/** Uses the code up if it is right and alive. Returns the language that it was asked for in. */
export const takeSignInCode = (tx, { email, codeHash, maxWrongTries }) =>
  tx.value(
    `delete from sign_in_codes
     where email = $2 and code_hash = $3 and expires_at > ${NOW} and wrong_tries < $4
     returning locale`,
    [tx.now, email, codeHash, maxWrongTries],
  );

export const countWrongTry = (tx, email) =>
  tx.run('update sign_in_codes set wrong_tries = wrong_tries + 1 where email = $1', [email]);

export const deleteExpiredCodes = (db, now) =>
  db.run(`delete from sign_in_codes where expires_at <= ${NOW}`, [now]);

export const insertSession = (tx, userId, tokenHash) =>
  tx.run(
    `insert into sessions (user_id, token_hash, created_at, last_used_at)
     values ($2, $3, ${NOW}, ${NOW})`,
    [tx.now, userId, tokenHash],
  );

export const touchSession = (db, now, id) =>
  db.run(`update sessions set last_used_at = ${NOW} where id = $2`, [now, id]);

export const deleteSession = (db, id) => db.run('delete from sessions where id = $1', [id]);

export const deleteSessionsOf = (db, userId, { except = null } = {}) =>
  db.run('delete from sessions where user_id = $1 and id is distinct from $2', [userId, except]);

export const deleteUnusedSessions = (db, now) =>
  db.run(`delete from sessions where last_used_at <= ${SESSION_CUTOFF}`, [now]);

export const listAudienceSessions = (db, audience) =>
  db.column(
    `select id from sessions where user_id = any(array(select user_id from audience($1, $2, $3, $4)))`,
    audienceValues(audience),
  );

export const queueAppleRevocation = (tx, userId) =>
  tx.run(
    `insert into apple_revocations (refresh_token, due_at)
     select apple_refresh_token, ${NOW} from users where id = $2 and apple_refresh_token is not null
     on conflict do nothing`,
    [tx.now, userId],
  );

/** Takes one token that is due, and puts its next try off in case this one fails. */
export const leaseAppleRevocation = (db, now) =>
  db.value(
    `update apple_revocations set due_at = ${NOW} + interval '1 hour'
     where refresh_token = (
       select refresh_token from apple_revocations where due_at <= ${NOW}
       limit 1 for update skip locked)
     returning refresh_token`,
    [now],
  );

export const deleteAppleRevocation = (db, refreshToken) =>
  db.run('delete from apple_revocations where refresh_token = $1', [refreshToken]);
