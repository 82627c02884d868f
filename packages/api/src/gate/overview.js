import { jsonPageOf } from '../lib/paging.js';
import { passAtGateSql, UNSETTLED } from './sql.js';

const LIST_CONDITIONS = {
  to_add: `${UNSETTLED} and g.gate_state is not null`,
  to_remove: `g.gate_state is null and g.owned and g.answer is not null`,
  foreign: `${UNSETTLED} and not g.owned and g.answer is not null`,
  ticked: `g.ticked_at is not null`,
};

const LIST_COUNTS = Object.entries(LIST_CONDITIONS)
  .map(
    ([list, holds]) =>
      `'${list}', (select count(*) from gate_plates g where g.association_id = $1 and ${holds})`,
  )
  .join();

export const readGateOverview = (db, associationId) =>
  db.value(
    `select json_build_object(
       'manual', site.manual is true,
       'answeredAt', iso(site.answered_at),
       'silentSince', iso(site.silent_since),
       'counts', json_build_object(${LIST_COUNTS}))
     from associations a left join gate_sites site on site.association_id = a.id where a.id = $1`,
    [associationId],
  );

/** A page of one of the gate's lists, by number, each with whose car or guest it is. */
export async function listGateEntries(db, now, associationId, { list, cursor = '', limit }) {
  const rows = await db.rows(
    `select g.number as cursor, json_build_object(
       'number', g.number, 'gateState', g.gate_state,
       'tick', case when ${LIST_CONDITIONS.ticked} then g.tick end,
       'member', (
         select json_build_object('id', m.id, 'name', u.name, 'unitLabel', m.unit_label)
         from memberships m join users u on u.id = m.user_id
         where m.id = coalesce(own.membership_id, pass.membership_id)),
       'pass', case when pass.id is not null then json_build_object(
         'id', pass.id, 'guestName', pass.guest_name,
         'startsAt', iso(pass.starts_at), 'endsAt', iso(pass.ends_at)) end) as item
     from gate_plates g
     left join plates own using (association_id, number)
     left join lateral (
       select * from passes p
       where p.association_id = $2 and p.plate = g.number and ${passAtGateSql('p')}
       order by p.starts_at limit 1
     ) pass on own.id is null
     where g.association_id = $2 and g.number > $3 and ${LIST_CONDITIONS[list]}
     order by g.number limit $4`,
    [now, associationId, cursor, limit + 1],
  );
  return jsonPageOf(rows, limit);
}
