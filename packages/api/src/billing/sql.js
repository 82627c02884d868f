import { TODAY } from '../lib/clock.js';
import { plain, plainOrNull } from '../lib/json-sql.js';

export const SUBSCRIPTION_IS = {
  active: `s.valid_to >= ${TODAY}`,
  expired: `s.valid_to < ${TODAY}`,
};

/** For queries that left-join `subscriptions s` to `memberships m`. */
export const SUBSCRIPTION_STATUS = `
  case when ${SUBSCRIPTION_IS.active} then 'active'
    when ${SUBSCRIPTION_IS.expired} then 'expired' else 'none' end`;

export const SUBSCRIPTION_FIELDS = {
  id: plainOrNull('s.id'),
  membershipId: plain('m.id'),
  paidBy: plainOrNull('s.paid_by'),
  validFrom: plainOrNull('s.valid_from'),
  validTo: plainOrNull('s.valid_to'),
  status: plain(SUBSCRIPTION_STATUS),
};

/** Whether `payments p` is a transfer that waits for an admin. */
export const TRANSFER_WAITS = `(p.status = 'pending' and p.method = 'transfer')`;

/** The id of a payer's one pending transfer. The association itself pays the collective ones. */
export const pendingTransferIdSql = (payerId) => `(
  select p.id from payments p
  where coalesce(p.membership_id, p.association_id) = ${payerId} and ${TRANSFER_WAITS})`;

/** How many transfers wait in `associations a`. */
export const WAITING_TRANSFER_COUNT = `(
  select count(*) from payments p where p.association_id = a.id and ${TRANSFER_WAITS})`;
