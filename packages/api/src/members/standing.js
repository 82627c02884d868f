import { SUBSCRIPTION_IS } from '../billing/sql.js';
import { NOW } from '../lib/clock.js';

// How a member stands, read from the clock, as conditions on `memberships m`. Each looks among
// the rows of one member, or among those of association $2, which it then reads once for all.

export const OF_THE_MEMBER = 'membership_id = m.id';
export const OF_THE_ASSOCIATION = 'association_id = $2';

const subscribers = (condition = true) =>
  `(select membership_id from subscriptions s where ${OF_THE_ASSOCIATION} and ${condition})`;

// `is true` keeps the test from being planned as a join, which would lose the order by name.
const subscriptionIs = (status) => `(m.id in ${subscribers(SUBSCRIPTION_IS[status])}) is true`;

const approvedAnd = (condition) => `m.status = 'approved' and ${condition}`;

export const CONTACT_REASONS = {
  pending_long: () => `m.status = 'pending' and m.created_at < ${NOW} - interval '7 days'`,
  subscription_expired: ({ hasExpired }) => approvedAnd(hasExpired),
  plate_not_recognised: ({ among }) => `m.id in (
    select membership_id from gate_plates join plates using (association_id, number)
    where ${among} and gate_state = 'not_recognised')`,
};

/** For a query that has `subscriptions s` joined. */
export const contactReasonsSql = (among) =>
  `array_remove(array[${Object.entries(CONTACT_REASONS).map(
    ([reason, holds]) =>
      `case when ${holds({ among, hasExpired: SUBSCRIPTION_IS.expired })} then '${reason}' end`,
  )}], null)`;

export const FILTER_CONDITIONS = {
  active: `m.last_active_at >= (select ${NOW} - interval '30 days')`,
  pending: `m.status = 'pending'`,
  subscription_valid: approvedAnd(subscriptionIs('active')),
  expired: approvedAnd(subscriptionIs('expired')),
  needs_contact: Object.values(CONTACT_REASONS)
    .map((holds) => holds({ among: OF_THE_ASSOCIATION, hasExpired: subscriptionIs('expired') }))
    .join(' or '),
  // An admin with no flat is a hired administrator, who has nothing to pay.
  never_paid: `m.status = 'approved' and (m.role = 'resident' or m.flat_key is not null)
    and case when m.id not in ${subscribers()} then not exists (
      select from memberships mate join subscriptions paid on paid.membership_id = mate.id
      where mate.association_id = $2 and mate.flat_key = m.flat_key and mate.live offset 0) end`,
};
