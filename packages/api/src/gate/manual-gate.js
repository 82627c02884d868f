/**
 * A barrier with no connection, behind the gate adapter's interface. A call only asks: the admins
 * do the work at the barrier's own console, and their tick is its answer.
 */
export const createManualGate = (db) => ({
  list: (site) =>
    db.rows('select number as plate, state from manual_gate_plates where association_id = $1', [
      site,
    ]),

  /** A member's plate that is sent again needs a new tick. A guest's new end does not. */
  put: (site, plate, { validUntil }) =>
    db.value(
      `insert into manual_gate_plates as held values ($1, $2, 'pending')
       on conflict (association_id, number) do update
         set state = case when held.entered and $3 then 'present' else 'pending' end
       returning state`,
      [site, plate, Boolean(validUntil)],
    ),

  /** A plate that was entered stays 'present' until an admin has taken it off. */
  remove: (site, plate) =>
    db.value(
      `with withdrawn as (
         delete from manual_gate_plates
         where association_id = $1 and number = $2 and not entered)
       update manual_gate_plates set state = 'present'
       where association_id = $1 and number = $2 and entered returning state`,
      [site, plate],
    ),
});

/** An admin's tick. A `state` of null says that the plate has been taken off. */
export const saveManualState = (tx, associationId, number, state) =>
  state
    ? tx.run(
        `insert into manual_gate_plates as held values ($1, $2, $3, $3 = 'present')
         on conflict (association_id, number) do update
           set state = excluded.state, entered = excluded.entered, entered_before_tick = held.entered
           where held.state <> excluded.state`,
        [associationId, number, state],
      )
    : tx.run('delete from manual_gate_plates where association_id = $1 and number = $2', [
        associationId,
        number,
      ]);

/** Has a plate wait for its tick again. */
export const reopenManualPlate = (tx, associationId, number) =>
  tx.run(
    `update manual_gate_plates set state = 'pending', entered = entered_before_tick
     where association_id = $1 and number = $2`,
    [associationId, number],
  );

/** A barrier that loses its connection still holds what it held. */
export const startManualGate = (db, associationId) =>
  db.run(
    `insert into manual_gate_plates
     select association_id, number, answer, answer = 'present' from gate_plates
     where association_id = $1 and answer in ('present', 'rejected') on conflict do nothing`,
    [associationId],
  );

export const clearManualGate = (tx, associationId) =>
  tx.run('delete from manual_gate_plates where association_id = $1', [associationId]);
