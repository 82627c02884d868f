/**
 * A barrier with no connection, behind the gate adapter's interface. A call only asks: the admins
 * do the work at the barrier's own console, and their tick is its answer.
 */
export const createManualGate = (db) => ({
  list: (site) =>
    db.rows('select number as plate, state from manual_gate_plates where association_id = $1', [
      site,
    ]),

  put: (site, plate) =>
    db.value(
      `insert into manual_gate_plates as held values ($1, $2, 'pending')
       on conflict (association_id, number) do update
         set state = case held.state when 'present' then 'present' else 'pending' end
       returning state`,
      [site, plate],
    ),

  /** A plate that was entered stays 'present' until an admin has taken it off. */
  remove: (site, plate) =>
    db.value(
      `with withdrawn as (
         delete from manual_gate_plates
         where association_id = $1 and number = $2 and state <> 'present')
       select state from manual_gate_plates
       where association_id = $1 and number = $2 and state = 'present'`,
      [site, plate],
    ),
});

/** An admin's tick. A `state` of null says that the plate has been taken off. */
export const saveManualState = (tx, associationId, number, state) =>
  state
    ? tx.run(
        `insert into manual_gate_plates values ($1, $2, $3)
         on conflict (association_id, number) do update set state = excluded.state`,
        [associationId, number, state],
      )
    : tx.run('delete from manual_gate_plates where association_id = $1 and number = $2', [
        associationId,
        number,
      ]);

export const clearManualGate = (tx, associationId) =>
  tx.run('delete from manual_gate_plates where association_id = $1', [associationId]);
