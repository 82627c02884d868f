import { spaceIban } from '@ograda/shared/money';
import { recordHistory } from '../history/queries.js';
import { lockAssociation } from '../lib/locks.js';
import { notifyMembers } from '../notifications/notify.js';
import { saveAssociation } from './queries.js';

function toHistory(associationId, [field, value]) {
  const variant = field === 'billingMode' ? value : undefined;
  const details = { value, context: value === null ? 'cleared' : variant };
  return { associationId, action: `setting_${field}`, details };
}

// Whoever changes the IBAN decides where the residents' money goes.
const raiseIbanAlarm = (tx, associationId, iban) =>
  notifyMembers(tx, {
    associationId,
    to: ['admins'],
    kind: 'iban_changed',
    refId: associationId,
    params: iban ? { iban: spaceIban(iban) } : { context: 'cleared' },
    alarm: true,
  });

export async function changeAssociation(tx, id, fields) {
  const stored = await lockAssociation(tx, id);
  const before = { ...stored, pricePerMonthRon: Number(stored.pricePerMonthRon) };
  const after = { ...before, ...fields };
  const changes = Object.entries(fields).filter(([field, value]) => value !== before[field]);
  if (changes.length === 0) return;

  await saveAssociation(tx, after);
  await recordHistory(
    tx,
    changes.map((change) => toHistory(id, change)),
  );
  if (after.iban !== before.iban) await raiseIbanAlarm(tx, id, after.iban);
  tx.announce({ associationId: id, entity: 'association', id, to: ['approved', 'pending'] });
}
