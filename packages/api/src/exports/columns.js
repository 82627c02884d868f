import { spacePlate } from '@ograda/shared/plates';
import { asCell } from './csv.js';

// Each column's cell, from a row and from `word(key)`, which is `sheet.<key>` in `locales/`.

export const PAYMENT_COLUMNS = {
  createdOn: (payment) => payment.createdOn,
  settledOn: (payment) => payment.settledOn,
  payer: ({ payer, unitCount }, word) =>
    asCell.text(payer?.name) ?? word(unitCount ? 'collective' : 'formerMember'),
  flat: ({ payer }) => asCell.flat(payer?.unitLabel),
  amount: (payment) => asCell.ron(payment.amountRon),
  // Only what counts, so that the column can be added up as it is.
  received: ({ amountRon, status }) => (status === 'succeeded' ? asCell.ron(amountRon) : null),
  months: (payment) => payment.months,
  units: (payment) => payment.unitCount,
  method: (payment, word) => word(`method.${payment.method}`),
  status: (payment, word) => word(`payment.${payment.status}`),
  reference: (payment) => payment.reference,
  reason: (payment) => asCell.text(payment.reason),
};

export const MEMBER_COLUMNS = {
  name: (member) => asCell.text(member.name),
  flat: (member) => asCell.flat(member.unitLabel),
  phone: (member) => asCell.phone(member.phone),
  role: (member, word) => word(`role.${member.role}`),
  status: (member, word) => word(`membership.${member.status}`),
  plates: (member) => asCell.text(member.plates.map(spacePlate).join(', ')),
  subscription: (member, word) => word(`subscription.${member.subscription}`),
  validTo: (member) => member.validTo,
  joinedOn: (member) => member.joinedOn,
  activeOn: (member) => member.activeOn,
};
