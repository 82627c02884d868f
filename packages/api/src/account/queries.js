import { ANY_OWN_MEMBERSHIP } from '../lib/sql.js';

/** The `numbers` that a user has had in each association, as their own plates or their guests'. */
export const listPlatesEverOf = (tx, userId) =>
  tx.rows(
    `select association_id, array_agg(number) as numbers
     from (
       select association_id, details->>'number' as number from history
       where membership_id = ${ANY_OWN_MEMBERSHIP} and action = 'plate_added'
       union
       select association_id, plate from passes
       where membership_id = ${ANY_OWN_MEMBERSHIP} and plate is not null
     ) had
     group by association_id order by association_id`,
    [userId],
  );
