import { PENDING_DAYS } from '@ograda/shared/billing';
import { INVITE_ALPHABET } from '@ograda/shared/invites';
import { NOW } from '../lib/clock.js';
import { drawCode } from '../lib/secrets.js';
import { TRANSFER_WAITS } from './sql.js';

// Every write to `payments`. Each change names the status that it starts from, so it happens once,
// and returns the payments that it changed.

const REMINDER_DAYS = 10;
const CHANGED =
  'returning id, association_id, membership_id, amount_ron, months, method, reference';

const drawReference = () => `OG${drawCode(INVITE_ALPHABET, 8)}`;

/**
 * Writes payments as pending or, those that are `received`, as settled. One with no `amountRon`
 * costs today's price for its months.
 */
export async function insertPayments(tx, associationId, payments) {
  const rows = payments.map((payment) => ({
    ...payment,
    reference: payment.method === 'transfer' ? drawReference() : null,
  }));
  const written = await tx.rows(
    `insert into payments (id, association_id, membership_id, unit_count, amount_ron, months, method,
       buyer_id, reference, iban, created_at, status, settled_at, turn)
     select new.id, a.id, "membershipId", "unitCount",
       coalesce("amountRon", a.price_per_month_ron * months),
       months, method, "buyerId", reference, case when method = 'transfer' then a.iban end, ${NOW},
       case when received then 'succeeded' else 'pending' end,
       case when received then ${NOW} end, case when received then nextval('payment_turns') end
     from associations a, jsonb_to_recordset($3) as new (id uuid, "membershipId" uuid,
       "unitCount" int, "amountRon" numeric, months int, method text, "buyerId" uuid, reference text,
       received boolean)
     where a.id = $2
     on conflict (reference) do nothing ${CHANGED}`,
    [tx.now, associationId, JSON.stringify(rows)],
  );
  const writtenIds = new Set(written.map(({ id }) => id));
  const clashed = payments.filter(({ id }) => !writtenIds.has(id));
  if (clashed.length === 0) return written;
  return [...written, ...(await insertPayments(tx, associationId, clashed))];
}

export const insertPaymentUnits = (tx, associationId, paymentId, units) =>
  tx.run(
    `insert into payment_units (association_id, payment_id, unit_key, unit_label, place)
     select $1, $2, * from unnest($3::text[], $4::text[]) with ordinality`,
    [associationId, paymentId, units.map(({ key }) => key), units.map((unit) => unit.unitLabel)],
  );

/** Writes a second pending payment on the same terms, and returns its id. */
export const repeatPayment = (tx, id) =>
  tx.value(
    `with repeated as (
       insert into payments (id, association_id, membership_id, buyer_id, unit_count, amount_ron,
         months, method, created_at)
       select gen_random_uuid(), association_id, membership_id, buyer_id, unit_count, amount_ron,
         months, method, ${NOW}
       from payments where id = $2 returning id
     ), units as (
       insert into payment_units (association_id, payment_id, unit_key, unit_label, place)
       select association_id, repeated.id, unit_key, unit_label, place
       from repeated, payment_units where payment_id = $2
     )
     select id from repeated`,
    [tx.now, id],
  );

/** A cancelled transfer stays cancelled, but money that a store took is never dropped. */
export const markSettled = (tx, associationId, ids) =>
  tx.rows(
    `update payments
     set status = 'succeeded', failure = null, settled_at = ${NOW}, turn = nextval('payment_turns')
     where id = any($3) and association_id = $2
       and settled_at is null and (failure is null or method in ('card', 'wallet')) ${CHANGED}`,
    [tx.now, associationId, ids],
  );

export const markReversed = (tx, id, reason) =>
  tx.rows(
    `update payments set status = 'reversed', reversed_at = ${NOW}, reason = $3
     where id = $2 and status = 'succeeded' ${CHANGED}`,
    [tx.now, id, reason],
  );

const markFailed = (failure, condition) => `
  update payments p set status = 'failed', failure = '${failure}'
  where p.status = 'pending' and ${condition} ${CHANGED}`;

export const markCancelled = (tx, ids) => tx.rows(markFailed('cancelled', 'id = any($1)'), [ids]);

export const markTransfersAbandoned = (tx, membershipId) =>
  tx.rows(markFailed('membership_ended', `membership_id = $1 and ${TRANSFER_WAITS}`), [
    membershipId,
  ]);

const pendingFor = (days, condition = true) => `id = any(array(
  select id from payments p
  where status = 'pending' and created_at <= ${NOW} - interval '${days} days' and ${condition}
  order by created_at limit 500 for no key update skip locked))`;

export const markTimedOut = (tx) =>
  tx.rows(markFailed('timed_out', pendingFor(PENDING_DAYS)), [tx.now]);

export const markReminded = (tx) =>
  tx.rows(
    `update payments set reminded = true where ${pendingFor(
      REMINDER_DAYS,
      `${TRANSFER_WAITS} and not reminded and created_at > ${NOW} - interval '${PENDING_DAYS} days'`,
    )} ${CHANGED}`,
    [tx.now],
  );
