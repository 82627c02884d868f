import { passAtGateSql } from '../gate/sql.js';
import { PASS_CONDITIONS, PASS_END, PASS_JSON, PASS_STATUS } from '../passes/sql.js';

const SIMILAR_SHOWN = 10;

// Of several passes for a plate, the first that is open says most, or else the last that ended.
const PASS_ORDER = `case when ${PASS_CONDITIONS.open} then p.starts_at end, ${PASS_END} desc`;

/** What the association and its gate know of a number. A member's own plate outranks any pass. */
export const findCar = (db, now, associationId, number) =>
  db.row(
    `select own.id is not null as is_resident,
       coalesce(own.membership_id, guest.membership_id) as membership_id,
       guest.pass, guest.pass_status, guest.is_pass_at_gate, g.gate_state, g.answer, g.owned
     from (values ($2::uuid, $3::text collate "C")) asked (association_id, number)
     left join plates own using (association_id, number)
     left join gate_plates g using (association_id, number)
     left join lateral (
       select p.membership_id, ${PASS_JSON} as pass, ${PASS_STATUS} as pass_status,
         ${passAtGateSql('p')} as is_pass_at_gate
       from passes p where p.association_id = $2 and p.plate = $3 and own.id is null
       order by ${PASS_ORDER} limit 1
     ) guest on true`,
    [now, associationId, number],
  );

/** Those of `numbers` that are a member's or a guest's, each with the member. */
export const listKnownCars = (db, now, associationId, numbers) =>
  db.rows(
    `select near.number, car.is_guest, u.name, m.unit_label
     from unnest($3::text[] collate "C") as near (number)
     cross join lateral (
       select membership_id, false as is_guest from plates
       where association_id = $2 and number = near.number
       union all (
         select p.membership_id, true from passes p
         where p.association_id = $2 and p.plate = near.number order by ${PASS_ORDER} limit 1)
       order by is_guest limit 1
     ) car
     join memberships m on m.id = car.membership_id
     join users u on u.id = m.user_id
     order by near.number limit ${SIMILAR_SHOWN}`,
    [now, associationId, numbers],
  );
