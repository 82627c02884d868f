import { NOW } from '../lib/clock.js';

/** Whether an admin has to enter the association's plates into its barrier by hand. */
export const manualGateSql = (associationId) =>
  `exists (select from gate_sites site where site.association_id = ${associationId} and site.manual)`;

/** When a row of `gate_plates` last had its label confirmed. Each list from the gate does that. */
export const gateCheckedAtSql = (label) => `
  case when ${label}.gate_checked_at is not null then greatest(${label}.gate_checked_at, (
    select site.answered_at from gate_sites site where site.association_id = ${label}.association_id
  )) end`;

/** When the plate of a row of `passes` has to be at the gate. */
export const passNeededFromSql = (pass) => `(${pass}.starts_at - interval '5 minutes')`;

/** Whether a row of `passes` keeps its plate at the gate. An admin's hand needs all the notice. */
export const passAtGateSql = (pass, isManual = manualGateSql(`${pass}.association_id`)) => `(
  ${pass}.revoked_at is null and ${pass}.ends_at > ${NOW}
  and (${passNeededFromSql(pass)} <= ${NOW} or ${isManual}))`;

/** The label of a row of `passes`, or null while its plate is not due at the gate. */
export const passGateStateSql = (pass) => `
  case when ${passAtGateSql(pass)} then coalesce((
    select label.gate_state from gate_plates label
    where label.association_id = ${pass}.association_id and label.number = ${pass}.plate
  ), 'checking') end`;

/** As the index has it: every row of `gate_plates g` but those that are wanted and present. */
export const UNSETTLED = `(g.gate_state is null or g.answer is distinct from 'present')`;

/** How many plates of `associations a` wait for an admin to enter them or take them off by hand. */
export const GATE_TASK_COUNT = `(
  select count(*) from gate_plates g
  where g.association_id = a.id and ${manualGateSql('a.id')} and ${UNSETTLED}
    and g.owned and g.answer in ('pending', 'present'))`;
