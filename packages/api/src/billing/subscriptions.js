import { TODAY } from '../lib/clock.js';
import { jsonSql } from '../lib/json-sql.js';
import { listCountingPayments } from './counting.js';
import { NOTICE_DAYS } from './expiry.js';
import { SUBSCRIPTION_FIELDS } from './sql.js';
import { replayPayments } from './validity.js';

const SUBSCRIPTION_JSON = jsonSql(SUBSCRIPTION_FIELDS);

export const readSubscription = (db, now, membershipId) =>
  db.value(
    `select ${SUBSCRIPTION_JSON}
     from memberships m left join subscriptions s on s.membership_id = m.id where m.id = $2`,
    [now, membershipId],
  );

/** Notices start over with each new end date, but for one that had passed before the member came. */
const saveSubscriptions = (tx, associationId, subscriptions) =>
  tx.run(
    `with replayed as (
       select * from jsonb_to_recordset($2)
         as replay ("membershipId" uuid, "paidBy" text, "validFrom" date, "validTo" date)
     ), unpaid as (
       delete from subscriptions
       where membership_id = any(array(select "membershipId" from replayed where "validTo" is null))
     )
     insert into subscriptions
       (association_id, membership_id, paid_by, valid_from, valid_to, next_notice_on)
     select $3, *, case when "validTo" >= ${TODAY} then "validTo" - ${NOTICE_DAYS[0]} end
     from replayed where "validTo" is not null
     on conflict (membership_id) do update set (paid_by, valid_from, valid_to, next_notice_on) =
       (excluded.paid_by, excluded.valid_from, excluded.valid_to,
        case excluded.valid_to when subscriptions.valid_to then subscriptions.next_notice_on
          else excluded.valid_to - ${NOTICE_DAYS[0]} end)`,
    [tx.now, JSON.stringify(subscriptions), associationId],
  );

/**
 * The only writer of subscriptions. The caller holds `lockAssociation`. Returns each member's
 * `{ membershipId, validTo }`, with no `validTo` for one who has no paid time.
 */
export async function replaySubscriptions(tx, associationId, membershipIds) {
  const counting = await listCountingPayments(tx, associationId, membershipIds);
  const subscriptions = replayPayments(counting);
  await saveSubscriptions(tx, associationId, subscriptions);
  const id = membershipIds.length === 1 ? membershipIds[0] : undefined;
  tx.announce({ associationId, entity: 'membership', id, to: ['admins', ...membershipIds] });
  return subscriptions;
}

/** These payers and, for one who left and has come back, their new membership. */
export const listPayerMemberships = (tx, associationId, payerIds) =>
  tx.column(
    `select unnest($2::uuid[])
     union
     select id from memberships
     where association_id = $1 and status = 'approved'
       and user_id = any(array(select user_id from memberships where id = any($2) and not live))`,
    [associationId, payerIds],
  );

/** The approved members whose flats these collective payments name. */
export const listCoveredMembers = (tx, associationId, paymentIds) =>
  tx.column(
    `with paid as (select distinct unit_key from payment_units where payment_id = any($2))
     select id from memberships
     where association_id = $1 and live and status = 'approved'
       and (flat_key in (select unit_key from paid) or user_id::text in (select unit_key from paid))`,
    [associationId, paymentIds],
  );
