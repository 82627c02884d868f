import { passGateStateSql } from '../gate/sql.js';
import { NOW } from '../lib/clock.js';
import { jsonSql, jsonTextSql, plain, plainOrNull } from '../lib/json-sql.js';

// All of these read `passes p`.

const IS_OPEN = `(p.revoked_at is null and p.ends_at > ${NOW})`;

export const PASS_CONDITIONS = {
  open: IS_OPEN,
  active: `(${IS_OPEN} and p.starts_at <= ${NOW})`,
  scheduled: `(${IS_OPEN} and p.starts_at > ${NOW})`,
  ended: `not ${IS_OPEN}`,
};

export const PASS_STATUS = `case
  when p.revoked_at is not null then 'revoked'
  when ${PASS_CONDITIONS.active} then 'active'
  when ${PASS_CONDITIONS.scheduled} then 'scheduled'
  else 'expired' end`;

/** When the pass ended, or will. */
export const PASS_END = 'coalesce(p.revoked_at, p.ends_at)';

const PASS_FIELDS = {
  id: plain('p.id'),
  associationId: plain('p.association_id'),
  membershipId: plain('p.membership_id'),
  issuerId: plain('issuer.id'),
  issuer: { name: 'issuer.name', unitLabel: 'host.unit_label' },
  plate: 'p.plate',
  guestName: 'p.guest_name',
  startsAt: plain('iso(p.starts_at)'),
  endsAt: plain('iso(p.ends_at)'),
  status: plain(PASS_STATUS),
  revokedAt: plainOrNull('iso(p.revoked_at)'),
  revokedBy: `case p.revoked_by = issuer.id when true then 'issuer' when false then 'admin' end`,
  gateState: passGateStateSql('p'),
  createdAt: plain('iso(p.created_at)'),
};

/** `passes p`, as the API answers it. */
export const [PASS_JSON, LISTED_PASS] = [jsonSql, jsonTextSql].map(
  (sqlFor) => `(
    select ${sqlFor(PASS_FIELDS)}
    from memberships host join users issuer on issuer.id = host.user_id
    where host.id = p.membership_id)`,
);

/** How many open passes `memberships m` has, and their hours. */
export const OPEN_PASSES_JSON = `(
  select json_build_object(
    'active', count(*) filter (where ${PASS_CONDITIONS.active}),
    'scheduled', count(*) filter (where ${PASS_CONDITIONS.scheduled}),
    'open', coalesce(json_agg(json_build_object(
      'status', ${PASS_STATUS}, 'startsAt', iso(p.starts_at), 'endsAt', iso(p.ends_at))
      order by p.seq), '[]'))
  from passes p where p.membership_id = m.id and ${IS_OPEN})`;

/** How many passes are active in `associations a`. */
export const ACTIVE_PASS_COUNT = `(
  select count(*) from passes p where p.association_id = a.id and ${PASS_CONDITIONS.active})`;
