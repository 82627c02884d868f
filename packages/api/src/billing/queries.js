import { ROMANIAN_TIME } from '@ograda/shared/associations';
import { PENDING_DAYS } from '@ograda/shared/billing';
import { NOW, TODAY } from '../lib/clock.js';
import { jsonSql, jsonTextSql, plain, plainOrNull } from '../lib/json-sql.js';
import { jsonPageOf } from '../lib/paging.js';

/** Stores sell fixed products, so each is named by its amount in bani. */
const PRODUCT_ID = `
  case when p.method in ('card', 'wallet') then 'parking.' || (p.amount_ron * 100)::bigint end`;

const PAYMENT_FIELDS = {
  id: plain('p.id'),
  associationId: plain('p.association_id'),
  membershipId: plainOrNull('p.membership_id'),
  payerName: 'payer.name',
  unitLabel: 'payer.unit_label',
  unitCount: 'p.unit_count',
  amountRon: 'p.amount_ron',
  months: 'p.months',
  method: plain('p.method'),
  productId: PRODUCT_ID,
  reference: 'p.reference',
  iban: 'p.iban',
  status: plain('p.status'),
  failure: plainOrNull('p.failure'),
  reason: 'p.reason',
  createdAt: plain('iso(p.created_at)'),
  settledAt: plainOrNull('iso(p.settled_at)'),
  reversedAt: plainOrNull('iso(p.reversed_at)'),
  expiresAt: `case when p.status = 'pending' then iso(p.created_at + interval '${PENDING_DAYS} days') end`,
};

const PAYMENT_JSON = jsonSql({
  ...PAYMENT_FIELDS,
  paidOn: 'romanian_date(p.settled_at)',
  beneficiary: '(select name from associations where id = p.association_id)',
  unitLabels: 'array(select unit_label from payment_units where payment_id = p.id order by place)',
});

const LISTED_PAYMENT = jsonTextSql(PAYMENT_FIELDS);

const PAYMENTS = `payments p left join lateral (
  select (select name from users where id = m.user_id), m.unit_label
  from memberships m where m.id = p.membership_id limit 1) payer on true`;

export const readPayment = (db, id) =>
  db.value(`select ${PAYMENT_JSON} from ${PAYMENTS} where p.id = $1`, [id]);

async function listPayments(db, condition, id, { cursor, limit }) {
  const rows = await db.rows(
    `select ${LISTED_PAYMENT} as item, p.seq as cursor from ${PAYMENTS}
     where ${condition} and p.seq < $2 order by p.seq desc limit $3`,
    [id, cursor, limit + 1],
  );
  return jsonPageOf(rows, limit);
}

/** `status` and `method` are checked against their lists. As literals, each gets its own plan. */
export function listAssociationPayments(db, id, { status, method, ...page }) {
  const conditions = [
    'p.association_id = $1',
    status && `p.status = '${status}'`,
    method && `p.method = '${method}'`,
  ];
  return listPayments(db, conditions.filter(Boolean).join(' and '), id, page);
}

/** With those from the user's earlier memberships of the association, which count too. */
export const listMemberPayments = (db, membershipId, page) =>
  listPayments(
    db,
    `p.membership_id = any(array(
       select own.id from memberships m join memberships own using (user_id, association_id)
       where m.id = $1))`,
    membershipId,
    page,
  );

export const findPayment = (db, id) =>
  db.row(
    `select id, association_id, method, status, amount_ron, ${PRODUCT_ID} as product_id
     from payments p where id = $1`,
    [id],
  );

/** What was paid in each of the last 12 months, oldest first. */
export const readMonthlyTotals = (db, now, associationId) =>
  db.value(
    `select json_build_object('amountRon', sum(amount_ron), 'months', json_agg(json_build_object(
       'month', month::date, 'amountRon', amount_ron, 'count', count) order by month))
     from (
       select date_trunc('month', ${TODAY}::timestamp) - ago * interval '1 month' as month
       from generate_series(0, 11) ago
     ) months
     cross join lateral (
       select coalesce(sum(amount_ron), 0) as amount_ron, count(*) from payments
       where association_id = $2 and status = 'succeeded'
         and settled_at >= month at time zone '${ROMANIAN_TIME}'
         and settled_at < (month + interval '1 month') at time zone '${ROMANIAN_TIME}'
     ) paid`,
    [now, associationId],
  );

export const isPurchaseKnown = (tx, { store, transactionId }) =>
  tx.value('select exists (select from store_purchases where store = $1 and transaction_id = $2)', [
    store,
    transactionId,
  ]);

export const insertPurchase = (tx, paymentId, { store, transactionId }) =>
  tx.run(
    `insert into store_purchases (store, transaction_id, payment_id, finish_due_at)
     values ($2, $3, $4, ${NOW})`,
    [tx.now, store, transactionId, paymentId],
  );

export const leaseUnfinishedPurchases = (db, now) =>
  db.rows(
    `update store_purchases set finish_due_at = ${NOW} + interval '5 minutes'
     where payment_id = any(array(
       select payment_id from store_purchases where finish_due_at <= ${NOW}
       order by finish_due_at limit 5 for update skip locked))
     returning store, transaction_id, payment_id,
       (select ${PRODUCT_ID} from payments p where p.id = payment_id) as product_id`,
    [now],
  );

export const markPurchaseFinished = (db, paymentId) =>
  db.run('update store_purchases set finish_due_at = null where payment_id = $1', [paymentId]);
