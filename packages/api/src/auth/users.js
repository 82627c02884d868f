import { NOW } from '../lib/clock.js';

const USER_JSON = `json_build_object(
  'id', id, 'name', name, 'phone', phone, 'email', email, 'locale', locale,
  'emailNotices', email_notices, 'createdAt', iso(created_at))`;

export const readUser = (db, id) => db.value(`select ${USER_JSON} from users where id = $1`, [id]);

export const findLocale = (db, userId) =>
  db.value('select locale from users where id = $1', [userId]);

export const findLocaleByEmail = (db, email) =>
  db.value('select locale from users where email = $1', [email]);

/** The id of the user with this address, who is created if there is none. */
export const ensureUserWithEmail = (tx, { email, locale }) =>
  tx.value(
    `insert into users (email, locale, created_at) values ($2, $3, ${NOW})
     on conflict (email) do update set email = excluded.email
     returning id`,
    [tx.now, email, locale],
  );

export async function lockAppleUser(tx, sub) {
  await tx.run('select pg_advisory_xact_lock(hashtextextended($1, 0))', [sub]);
  return tx.value('select id from users where apple_sub = $1 for no key update', [sub]);
}

export const linkAppleId = (tx, id, { sub, name, refreshToken }) =>
  tx.run(
    `update users set apple_sub = $2, name = coalesce(name, $3),
       apple_refresh_token = coalesce($4, apple_refresh_token)
     where id = $1`,
    [id, sub, name, refreshToken],
  );

export const insertUserWithoutAccount = (tx, { name, phone }) =>
  tx.value(
    `insert into users (name, phone, locale, created_at) values ($2, $3, 'ro', ${NOW}) returning id`,
    [tx.now, name, phone],
  );

/** Changes the fields that are given. Returns the user, or nothing if `hasAccount` is not so. */
export const changeUser = (db, { id, hasAccount }, { name, phone, locale, emailNotices }) =>
  db.value(
    `update users set name = coalesce($3, name), phone = case when $4 then $5 else phone end,
       locale = coalesce($6, locale), email_notices = coalesce($7, email_notices)
     where id = $1 and has_account = $2
     returning ${USER_JSON}`,
    [id, hasAccount, name, phone !== undefined, phone, locale, emailNotices],
  );

/** Keeps an account from being deleted until the commit. False if it already has been. */
export const lockAccount = (tx, id) =>
  tx.value('select has_account from users where id = $1 for no key update', [id]);

/** Leaves a row with no person in it, for the association's books to point to. */
export const eraseUser = (tx, id) =>
  tx.run(
    `with code as (delete from sign_in_codes where email = (select email from users where id = $1))
     update users
     set email = null, apple_sub = null, apple_refresh_token = null, name = null, phone = null
     where id = $1`,
    [id],
  );

export const hasAccount = (db, id) => db.value('select has_account from users where id = $1', [id]);
