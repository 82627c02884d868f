import { statementOf } from '@ograda/api/test/support/statements.js';

const TRANSFERS = `
  select p.amount_ron, p.reference, u.name, a.price_per_month_ron
  from payments p
    join associations a on a.id = p.association_id
    join memberships m on m.id = p.membership_id
    join users u on u.id = m.user_id
  where p.method = 'transfer' and p.reference is not null and p.status = $1 and m.live
  order by p.seq limit $2`;

/**
 * A bank statement of today that pays the pending transfers, the oldest of several with too much.
 * It also has a month sent under an old reference, and money with no reference at all.
 */
export async function inventStatement({ db, clock }) {
  const today = await db.value('select romanian_date($1)', [clock.now()]);
  const pending = await db.rows(TRANSFERS, ['pending', 200]);
  const settled = await db.rows(TRANSFERS, ['succeeded', 1]);
  const lineFor = ({ reference, name }, ron) => [
    today,
    Number(ron).toFixed(2),
    `Parcare ${reference}`,
    name,
  ];

  return statementOf([
    ...pending.map((transfer, index) => {
      const excess = index === 0 && pending.length > 1 ? 15 : 0;
      return lineFor(transfer, Number(transfer.amountRon) + excess);
    }),
    ...settled.map((transfer) => lineFor(transfer, transfer.pricePerMonthRon)),
    [today, '100.00', 'Parcare doua luni', 'Aurica Zamfir'],
  ]);
}
