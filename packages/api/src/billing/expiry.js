import { ROMANIAN_TIME } from '@ograda/shared/associations';
import { NOW, TODAY } from '../lib/clock.js';
import { notifyMembers } from '../notifications/notify.js';

/** How many days before `validTo` each notice goes out. */
export const NOTICE_DAYS = [7, 1, 0];

const STAGES = `unnest(array[${NOTICE_DAYS}]) days`;

/**
 * Moves due subscriptions on to their next notice, and returns who has yet to hear of the latest
 * one: the member and, under collective billing, each admin.
 */
const takeDueNotices = (tx) =>
  tx.row(
    `with due as (
       update subscriptions
       set next_notice_on = (
         select min(valid_to - days) from ${STAGES} where valid_to - days > ${TODAY})
       where membership_id = any(array(
         select membership_id from subscriptions
         where next_notice_on <= ${TODAY} and (${NOW} at time zone '${ROMANIAN_TIME}')::time >= '09:00'
         order by next_notice_on limit 500 for update skip locked))
       returning id, membership_id, valid_to,
         (select min(days) from ${STAGES} where valid_to - days <= ${TODAY}) as days_before
     ), owed as (
       select distinct on (a.id, reader.user_id, due.valid_to)
         a.id as association_id, reader.user_id, due.valid_to, due.days_before,
         reader.id as reader_id, reader.ref_id, reader.advice
       from due
       join memberships m on m.id = due.membership_id and m.live
       join associations a on a.id = m.association_id
       cross join lateral (
         select id, user_id, a.id as ref_id, 'admin' as advice from memberships
         where a.billing_mode = 'collective' and association_id = a.id and live and role = 'admin'
         union all
         select m.id, m.user_id, due.id, a.billing_mode
         where a.billing_mode = 'individual' or m.role = 'resident'
       ) reader
       order by a.id, reader.user_id, due.valid_to
     ), unsent as (
       insert into expiry_notices (association_id, user_id, valid_to, days_before)
       select association_id, user_id, valid_to, days_before from owed
       on conflict do nothing returning association_id, user_id, valid_to
     )
     select (select count(*) from due) as taken, (
       select jsonb_agg(jsonb_build_object(
         'associationId', association_id, 'readerId', reader_id, 'refId', ref_id,
         'advice', advice, 'validTo', valid_to, 'daysLeft', valid_to - ${TODAY}))
       from owed join unsent using (association_id, user_id, valid_to)) as notices`,
    [tx.now],
  );

function timingOf(daysLeft) {
  if (daysLeft > 1) return { kind: 'sub_expiring' };
  if (daysLeft === 1) return { kind: 'sub_expiring', context: 'tomorrow' };
  return { kind: 'sub_expired', context: daysLeft === 0 ? 'today' : undefined };
}

function toNotice({ associationId, readerId, refId, daysLeft, ...params }) {
  const { kind, context } = timingOf(daysLeft);
  return { associationId, to: [readerId], kind, refId, params: { ...params, context }, mail: true };
}

export async function sendExpiryNotices(tx) {
  const { taken, notices } = await takeDueNotices(tx);
  if (notices) await notifyMembers(tx, notices.map(toNotice));
  return taken;
}
