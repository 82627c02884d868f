import { SUBSCRIPTION_STATUS } from '../billing/sql.js';

const PAGE_ROWS = 1000;
const BEFORE_ALL_MEMBERS = { sortName: '', id: '00000000-0000-0000-0000-000000000000' };

async function* pagesOf(readAfter) {
  let page;
  do {
    page = await readAfter(page?.at(-1));
    yield page;
  } while (page.length === PAGE_ROWS);
}

/** Every payment of an association, newest first. */
export const paymentPages = (db, associationId) =>
  pagesOf(({ seq } = { seq: Number.MAX_SAFE_INTEGER }) =>
    db.rows(
      `select p.seq, romanian_date(p.created_at) as created_on, p.amount_ron, p.months, p.method,
         romanian_date(p.settled_at) as settled_on, p.status, p.reference, p.unit_count, p.reason,
         m.unit_label, (select name from users where id = m.user_id)
       from payments p left join memberships m on m.id = p.membership_id
       where p.association_id = $1 and p.seq < $2
       order by p.seq desc limit ${PAGE_ROWS}`,
      [associationId, seq],
    ),
  );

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
