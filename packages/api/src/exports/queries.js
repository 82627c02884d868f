import { SUBSCRIPTION_STATUS } from '../billing/sql.js';

const PAGE_ROWS = 500;
const BEFORE_ALL_MEMBERS = { sortName: '', id: '00000000-0000-0000-0000-000000000000' };

async function* pagesOf(readAfter) {
  let page;
  do {
    page = await readAfter(page?.at(-1));
    yield page;
  } while (page.length === PAGE_ROWS);
}

const listPaymentsBefore = (db, associationId, seq) =>
  db.rows(
    `select seq, membership_id, amount_ron, months, method, status, reference, unit_count, reason,
       romanian_date(created_at) as created_on, romanian_date(settled_at) as settled_on
     from payments where association_id = $1 and seq < $2
     order by seq desc limit ${PAGE_ROWS}`,
    [associationId, seq],
  );

const listPayers = (db, membershipIds) =>
  db.rows(
    `select id, unit_label, (select name from users where id = m.user_id)
     from memberships m where id = any($1)`,
    [membershipIds],
  );

/** Every payment of an association, newest first. A member pays many times, and is read once. */
export function paymentPages(db, associationId) {
  const payers = new Map();
  return pagesOf(async ({ seq } = { seq: Number.MAX_SAFE_INTEGER }) => {
    const payments = await listPaymentsBefore(db, associationId, seq);
    const unread = payments.map(({ membershipId }) => membershipId).filter((id) => !payers.has(id));
    for (const payer of await listPayers(db, unread)) payers.set(payer.id, payer);
    for (const payment of payments) payment.payer = payers.get(payment.membershipId);
    return payments;
  });
}

/** Its live members, by name. */
export const memberPages = (db, associationId, now) =>
  pagesOf(({ sortName, id } = BEFORE_ALL_MEMBERS) =>
    db.rows(
      `select m.id, m.sort_name, u.name, u.phone, m.unit_label, m.role, m.status,
         array(select number from plates where membership_id = m.id order by seq) as plates,
         ${SUBSCRIPTION_STATUS} as subscription, s.valid_to,
         romanian_date(m.created_at) as joined_on, romanian_date(m.last_active_at) as active_on
       from memberships m
       join users u on u.id = m.user_id
       left join subscriptions s on s.membership_id = m.id
       where m.association_id = $2 and m.live and (m.sort_name, m.id) > ($3, $4)
       order by m.sort_name, m.id limit ${PAGE_ROWS}`,
      [now, associationId, sortName, id],
    ),
  );
