import { audienceValues } from '../lib/audience.js';
import { NOW } from '../lib/clock.js';
import { countUnreadSql } from './sql.js';

export function insertNotifications(tx, notices) {
  const records = notices.map(({ kind, refId, params = {}, mail, alarm, ...audience }) => {
    const [association, groups, ids, ended] = audienceValues(audience);
    return { association, groups, ids, ended, kind, ref: refId, params, mail, alarm };
  });
  return tx.rows(
    `with reached as (
       select notice.association, notice.kind, notice.ref, notice.params, member.*,
         u.email is not null and (notice.alarm or (notice.mail and u.email_notices)) as is_mailed
       from jsonb_to_recordset($3) as notice (association uuid, groups text[], ids uuid[],
         ended boolean, kind text, ref uuid, params jsonb, mail boolean, alarm boolean)
       cross join audience(notice.association, notice.groups, notice.ids, notice.ended) member
       join lateral (
         select email, email_notices, has_account from users where id = member.user_id limit 1
       ) u on u.has_account
       where notice.alarm or member.user_id is distinct from $2
     ), written as (
       insert into notifications
         (user_id, association_id, actor_id, kind, ref_id, params, created_at, mail_due_at)
       select user_id, association, $2, kind, ref, params, ${NOW}, case when is_mailed then ${NOW} end
       from reached
     )
     select association as association_id, array_agg(distinct membership_id) as membership_ids
     from reached group by association`,
    [tx.now, tx.actorId, JSON.stringify(records)],
  );
}

// What `wordNotification` needs of `notifications n`.
const WORDING = `n.kind, n.params,
  (select locale from users where id = n.user_id),
  (select name from associations where id = n.association_id) as association,
  (select name from users where id = n.actor_id) as actor`;

export const listNotifications = (db, userId, { cursor, limit }) =>
  db.rows(
    `select n.seq as cursor, n.id, n.user_id, n.association_id, n.ref_id, n.read_at, n.created_at,
       ${WORDING}
     from notifications n where n.user_id = $1 and n.seq < $2 order by n.seq desc limit $3`,
    [userId, cursor, limit + 1],
  );

export const countUnreadOf = (db, userId) => db.value(`select ${countUnreadSql('$1')}`, [userId]);

export const markOneRead = (db, now, userId, id) =>
  db.run(
    `update notifications set read_at = coalesce(read_at, ${NOW}) where user_id = $2 and id = $3`,
    [now, userId, id],
  );

/** Marks a user's notifications as read: all, or those that fit whatever is given. */
export const markManyRead = (db, now, userId, { refId, kind, associationId }) =>
  db.run(
    `update notifications set read_at = ${NOW}
     where user_id = $2 and read_at is null and ref_id = coalesce($3, ref_id)
       and kind = coalesce($4, kind) and association_id = coalesce($5, association_id)`,
    [now, userId, refId, kind, associationId],
  );

/** Takes mail that is due. If the worker dies with it, it is due again when the lease ends. */
export const leaseDueMail = (db, now, count) =>
  db.rows(
    `update notifications n set mail_due_at = ${NOW} + interval '2 minutes'
     where seq = any(array(
       select seq from notifications where mail_due_at <= ${NOW}
       order by mail_due_at limit $2 for update skip locked))
     returning n.seq, (select email from users where id = n.user_id), ${WORDING}`,
    [now, count],
  );

export const markMailed = (db, seq) =>
  db.run('update notifications set mail_due_at = null where seq = $1', [seq]);

/** Waits as long again as the mail is old, up to 15 minutes. After 3 days it is given up. */
export const postponeMail = (db, now, seq) =>
  db.run(
    `update notifications
     set mail_due_at = case when created_at > ${NOW} - interval '3 days' then
       ${NOW} + least(greatest(${NOW} - created_at, interval '5 seconds'), interval '15 minutes') end
     where seq = $2`,
    [now, seq],
  );

export const deleteOldNotifications = (db, now) =>
  db.run(
    `delete from notifications where seq = any(array(
       select seq from notifications where created_at < ${NOW} - interval '90 days'
       order by created_at limit 5000 for update skip locked))`,
    [now],
  );

export const deleteNotificationsAbout = (tx, refIds) =>
  tx.run('delete from notifications where ref_id = any($1)', [refIds]);

/** Deletes the admins' notices of plates that their gate neither holds nor should. */
export const deleteSpentGateNotices = (tx, associationId) =>
  tx.run(
    `delete from notifications n
     where ref_id = $1 and kind = 'gate' and params ? 'number' and not exists (
       select from gate_plates g
       where g.association_id = $1 and g.number = n.params->>'number'
         and (g.gate_state is not null or g.answer is not null))`,
    [associationId],
  );

export const deleteNotificationsOf = (tx, userId) =>
  tx.run('delete from notifications where user_id = $1', [userId]);

/** A device has one token, and it goes with the session that registered it. */
export async function savePushToken(tx, { userId, sessionId }, { token, platform }) {
  await tx.run('delete from push_tokens where token = $1 or session_id = $2', [token, sessionId]);
  await tx.run(
    `insert into push_tokens (token, platform, user_id, session_id) values ($1, $2, $3, $4)
     on conflict do nothing`,
    [token, platform, userId, sessionId],
  );
}
