import { manualGateSql } from '../gate/sql.js';
import { NOW } from '../lib/clock.js';

const PUBLIC_FIELDS = `
  'id', a.id, 'name', a.name, 'complexAddress', a.complex_address, 'contactPhone', a.contact_phone`;

/** `associations a` as a member sees it. Anyone can become pending, so they see little. */
export const associationJsonSql = (isPending) => `
  case when ${isPending} then json_build_object(${PUBLIC_FIELDS})
  else json_build_object(${PUBLIC_FIELDS},
    'unitCount', a.unit_count, 'billingMode', a.billing_mode, 'iban', a.iban,
    'pricePerMonthRon', a.price_per_month_ron, 'createdBy', a.created_by,
    'manualGate', ${manualGateSql('a.id')}) end`;

export const readAssociation = (db, id, { isPending = false } = {}) =>
  db.value(`select ${associationJsonSql('$2')} from associations a where a.id = $1`, [
    id,
    isPending,
  ]);

const settingValues = (association) => [
  association.name,
  association.complexAddress,
  association.unitCount,
  association.billingMode,
  association.pricePerMonthRon,
  association.iban,
  association.contactPhone,
];

const SETTINGS =
  'name, complex_address, unit_count, billing_mode, price_per_month_ron, iban, contact_phone';

export const insertAssociation = (tx, association) =>
  tx.run(
    `insert into associations (created_at, created_by, id, ${SETTINGS})
     values (${NOW}, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [tx.now, tx.actorId, association.id, ...settingValues(association)],
  );

export const saveAssociation = (tx, association) =>
  tx.run(`update associations set (${SETTINGS}) = ($2, $3, $4, $5, $6, $7, $8) where id = $1`, [
    association.id,
    ...settingValues(association),
  ]);
