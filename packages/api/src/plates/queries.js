import { gateCheckedAtSql } from '../gate/sql.js';
import { NOW } from '../lib/clock.js';
import { jsonPageOf } from '../lib/paging.js';

const PLATES = 'plates p left join gate_plates g using (association_id, number)';

const PLATE_JSON = `json_build_object(
  'id', p.id, 'membershipId', p.membership_id, 'number', p.number,
  'gateState', coalesce(g.gate_state, 'checking'), 'gateCheckedAt', iso(${gateCheckedAtSql('g')}),
  'createdAt', iso(p.created_at))`;

export const readPlate = (db, id) =>
  db.value(`select ${PLATE_JSON} from ${PLATES} where p.id = $1`, [id]);

export async function listPlates(db, membershipId, { cursor, limit }) {
  const rows = await db.rows(
    `select ${PLATE_JSON} as item, p.seq as cursor from ${PLATES}
     where p.membership_id = $1 and p.seq < $2 order by p.seq desc limit $3`,
    [membershipId, cursor, limit + 1],
  );
  return jsonPageOf(rows, limit);
}

export const findPlateNumber = (tx, id) =>
  tx.value('select number from plates where id = $1', [id]);

export const countPlates = (tx, membershipId) =>
  tx.value('select count(*) from plates where membership_id = $1', [membershipId]);

/** Writes nothing, and says so, if the association already has the number. */
export const insertPlate = (tx, membership, { id, number }) =>
  tx.run(
    `insert into plates (id, association_id, membership_id, number, created_at)
     values ($2, $3, $4, $5, ${NOW}) on conflict (association_id, number) do nothing`,
    [tx.now, id, membership.associationId, membership.id, number],
  );

/** Returns the number of the plate, if it was still there. */
export const deletePlate = (tx, id) =>
  tx.value('delete from plates where id = $1 returning number', [id]);

export const deletePlatesOf = (tx, membershipId) =>
  tx.run('delete from plates where membership_id = $1', [membershipId]);
