import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { remembered } from '../lib/remembered.js';

// Dates are YYYY-MM-DD.

function monthsAfter(date, months) {
  const [year, month, day] = date.split('-');
  return formatISO(addMonths(new Date(year, month - 1, day), months), { representation: 'date' });
}

/** The end date after `months` are paid for on the day `paidOn`. */
export const extendValidTo = (validTo, { paidOn, months }, after = monthsAfter) =>
  after(validTo && validTo > paidOn ? validTo : paidOn, months);

/**
 * The subscription that each `{ membershipId, payments }` comes to, given the payments in the
 * order in which they took effect. A member with none gets no `validTo`.
 */
export function replayPayments(members) {
  // Thousands of neighbours pay on the same few hundred days.
  const known = remembered((date) => remembered((months) => monthsAfter(date, months)));
  const after = (date, months) => known(date)(months);

  const extend = ({ membershipId, validFrom, validTo }, payment) => ({
    membershipId,
    paidBy: payment.paidBy,
    validFrom: validTo && validTo >= payment.paidOn ? validFrom : payment.paidOn,
    validTo: extendValidTo(validTo, payment, after),
  });
  return members.map(({ membershipId, payments }) => payments.reduce(extend, { membershipId }));
}
