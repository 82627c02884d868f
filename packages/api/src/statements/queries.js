import { DAYS_BETWEEN_FORMATS, DAYS_TO_BOOK, DAYS_TO_NOTICE } from './lookalikes.js';

/**
 * The payments that a statement's credits may be about: those that they name, those that wait,
 * and those settled or booked around its dates. They come oldest first, the reversed ones last.
 * Members' cash is among them, since an admin may have recorded a transfer as that.
 * The payer is a user, so that an old reference follows someone who left and joined again.
 */
export const listRelatedPayments = (db, associationId, { from, to }, references) =>
  db.value(
    `select coalesce(jsonb_agg(jsonb_build_object(
       'id', p.id, 'reference', p.reference, 'status', p.status, 'months', p.months,
       'bani', (p.amount_ron * 100)::bigint, 'createdOn', romanian_date(p.created_at),
       'settledOn', romanian_date(p.settled_at), 'reversedOn', romanian_date(p.reversed_at),
       'isCash', p.method = 'cash', 'line', to_jsonb(line),
       'payer', (
         select jsonb_build_object(
           'id', m.user_id, 'name', (select name from users where id = m.user_id),
           'unitLabel', m.unit_label, 'membershipId', (
             select id from memberships
             where user_id = m.user_id and association_id = $1 and live and status = 'approved'))
         from memberships m where m.id = p.membership_id)
     ) order by p.status = 'reversed', line.date, p.settled_at), '[]')
     from payments p
     left join lateral (
       select booked_on as date, reference, array_agg(layout) over () as layouts
       from statement_lines where payment_id = p.id order by booked_on limit 1
     ) line on true
     where p.id = any(array(
       select id from payments where reference = any($4)
       union all
       select id from payments where association_id = $1 and status in ('pending', 'reversed')
       union all
       select id from payments where association_id = $1 and status = 'succeeded'
         and settled_at between $2::date - ${DAYS_TO_BOOK + 1} and $3::date + ${DAYS_TO_NOTICE + 1}
       union all
       select payment_id from statement_lines
       where association_id = $1
         and booked_on between $2::date - ${DAYS_BETWEEN_FORMATS} and $3::date + ${DAYS_BETWEEN_FORMATS}
     )) and p.association_id = $1 and (p.method = 'transfer' or line.date is not null
       or (p.method = 'cash' and p.status = 'succeeded' and p.membership_id is not null))`,
    [associationId, from, to, references],
  );

/** The id of the payment that holds each line of a period, by the line's key. */
export const mapHeldLines = (db, associationId, { from, to }) =>
  db.value(
    `select coalesce(jsonb_object_agg(key, payment_id), '{}') from statement_lines
     where association_id = $1 and booked_on between $2 and $3`,
    [associationId, from, to],
  );

export const findPriceInBani = (db, associationId) =>
  db.value('select (price_per_month_ron * 100)::int from associations where id = $1', [
    associationId,
  ]);

/** Gives each line to its `paymentId`. Only a reversed payment lets go of one. */
export async function holdLines(tx, associationId, lines) {
  const held = await tx.run(
    `insert into statement_lines as line
       (association_id, key, payment_id, booked_on, layout, reference)
     select $1, * from unnest($2::text[], $3::uuid[], $4::date[], $5::text[], $6::text[])
     on conflict (association_id, key) do update set payment_id = excluded.payment_id
     where (select status from payments where id = line.payment_id) = 'reversed'`,
    [
      associationId,
      lines.map((line) => line.key),
      lines.map((line) => line.paymentId),
      lines.map((line) => line.date),
      lines.map((line) => line.layout),
      lines.map((line) => line.named?.reference),
    ],
  );
  if (held !== lines.length) throw new Error('A statement line is held by another payment');
}
