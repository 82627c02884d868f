import { NOW } from '../lib/clock.js';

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
