import { TODAY } from '../lib/clock.js';

/** For queries that left-join `subscriptions s` to `memberships m`. */
export const SUBSCRIPTION_STATUS = `
  case when s.valid_to >= ${TODAY} then 'active' when s.valid_to is null then 'none' else 'expired' end`;

export const SUBSCRIPTION_JSON = `json_build_object(
  'id', s.id, 'membershipId', m.id, 'paidBy', s.paid_by,
  'validFrom', s.valid_from, 'validTo', s.valid_to, 'status', ${SUBSCRIPTION_STATUS})`;
