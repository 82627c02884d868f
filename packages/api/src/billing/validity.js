import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';

/** The end date after `months` are paid for on the day `paidOn`. Dates are YYYY-MM-DD. */
export function extendValidTo(validTo, { paidOn, months }) {
  const from = validTo && validTo > paidOn ? validTo : paidOn;
  const [year, month, day] = from.split('-');
  return formatISO(addMonths(new Date(year, month - 1, day), months), { representation: 'date' });
}

/** The subscription that payments come to, in the order in which they took effect; null for none. */
export const replayPayments = (payments) =>
  payments.reduce(
    (before, payment) => ({
      paidBy: payment.paidBy,
      validFrom: before && before.validTo >= payment.paidOn ? before.validFrom : payment.paidOn,
      validTo: extendValidTo(before?.validTo, payment),
    }),
    null,
  );
