import { STORE_METHODS } from '@ograda/shared/billing';
import { TODAY } from '../lib/clock.js';
import { Refusal } from '../lib/refusal.js';
import { pendingTransferIdSql } from './sql.js';
import { extendValidTo } from './validity.js';

const readTerms = (db, now, { associationId, membershipId, months }, unitCount) =>
  db.row(
    `select price_per_month_ron * $4::int * $5::int as amount_ron, price_per_month_ron,
       $4::int as months, billing_mode, iban, unit_count, ${TODAY} as today,
       ${pendingTransferIdSql('$3')} as pending_transfer_id
     from associations where id = $2`,
    [now, associationId, membershipId ?? associationId, months, unitCount],
  );

const findPayer = (db, now, { associationId, membershipId }) =>
  db.row(
    `select m.status, s.valid_to, (
       select max(paid.valid_to)
       from memberships mate join subscriptions paid on paid.membership_id = mate.id
       where mate.association_id = m.association_id and mate.flat_key = m.flat_key and mate.live
         and paid.valid_to >= ${TODAY} and paid.paid_by = 'self' and mate.id <> m.id
     ) as flatmate_valid_to
     from memberships m left join subscriptions s on s.membership_id = m.id
     where m.id = $3 and m.association_id = $2 and m.live`,
    [now, associationId, membershipId],
  );

/** The distinct flats among approved members. An admin with no flat is hired, and is not billed. */
const listUnits = (db, now, { associationId, uncoveredOnly = false }) =>
  db.rows(
    `select coalesce(m.flat_key, m.user_id::text) as key, min(m.unit_label) as unit_label,
       min(case when m.flat_key is null then (select name from users where id = m.user_id) end) as name,
       max(s.valid_to) filter (where s.valid_to >= ${TODAY}) as valid_to
     from memberships m left join subscriptions s on s.association_id = $2 and s.membership_id = m.id
     where m.association_id = $2 and m.live and m.status = 'approved'
       and (m.flat_key is not null or m.role = 'resident')
     group by 1, m.flat_key
     having not $3 or coalesce(max(s.valid_to) < ${TODAY}, true)
     order by split_part(m.flat_key, '/', 1), split_part(m.flat_key, '/', 2), length(m.flat_key), 1`,
    [now, associationId, uncoveredOnly],
  );

function methodsFor(stores, { billingMode, iban, amountRon }, mode) {
  if (billingMode !== mode || Number(amountRon) === 0) return [];
  // A collective transfer is the association's own money, and needs no IBAN.
  const takesTransfer = iban || mode === 'collective';
  return [
    ...(stores.sells(amountRon) ? STORE_METHODS : []),
    ...(takesTransfer ? ['transfer'] : []),
  ];
}

const quoteOf = (stores, terms, mode) => ({
  amountRon: Number(terms.amountRon),
  pricePerMonthRon: Number(terms.pricePerMonthRon),
  months: terms.months,
  methods: methodsFor(stores, terms, mode),
  pendingTransferId: terms.pendingTransferId,
});

async function quoteForMember(db, now, stores, order) {
  const payer = await findPayer(db, now, order);
  if (!payer) throw new Refusal('not_found');
  if (payer.status === 'pending') throw new Refusal('proof_needed');

  const terms = await readTerms(db, now, order, 1);
  return {
    ...quoteOf(stores, terms, 'individual'),
    validTo: extendValidTo(payer.validTo, { paidOn: terms.today, months: order.months }),
    flatmateValidTo: payer.flatmateValidTo,
  };
}

async function quoteForAssociation(db, now, stores, order) {
  const units = await listUnits(db, now, order);
  const terms = await readTerms(db, now, order, units.length);
  return {
    ...quoteOf(stores, terms, 'collective'),
    units,
    exceedsUnitCount: units.length > terms.unitCount,
  };
}

/** What an order would cost and how it can be paid. A payment is made on exactly these terms. */
export const quoteOrder = (db, now, stores, order) =>
  (order.membershipId ? quoteForMember : quoteForAssociation)(db, now, stores, order);
