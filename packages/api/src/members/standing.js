import { SUBSCRIPTION_STATUS } from '../billing/subscription-sql.js';
import { NOW } from '../lib/clock.js';

// How a member stands, read from the clock: conditions on `memberships m` and `subscriptions s`.

const subscriptionIs = (status) => `m.status = 'approved' and ${SUBSCRIPTION_STATUS} = '${status}'`;

export const CONTACT_REASONS = {
  pending_long: `m.status = 'pending' and m.created_at < ${NOW} - interval '7 days'`,
  subscription_expired: subscriptionIs('expired'),
  plate_not_recognised: `exists (
    select from plates p join gate_plates g using (association_id, number)
    where p.membership_id = m.id and g.gate_state = 'not_recognised')`,
};

export const CONTACT_REASON_LIST = `array_remove(array[${Object.entries(CONTACT_REASONS)
  .map(([reason, holds]) => `case when ${holds} then '${reason}' end`)
  .join()}], null)`;

export const FILTER_CONDITIONS = {
  active: `m.last_active_at >= (select ${NOW} - interval '30 days')`,
  pending: `m.status = 'pending'`,
  subscription_valid: subscriptionIs('active'),
  expired: subscriptionIs('expired'),
  needs_contact: Object.values(CONTACT_REASONS).join(' or '),
  // An admin with no flat is a hired administrator, who has nothing to pay.
  never_paid: `${subscriptionIs('none')} and (m.role = 'resident' or m.flat_key is not null)
    and not exists (
      select from memberships mate join subscriptions paid on paid.membership_id = mate.id
      where mate.association_id = m.association_id and mate.flat_key = m.flat_key and mate.live)`,
};
