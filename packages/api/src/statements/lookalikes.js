import { daysBetween } from './reading/dates.js';

/** How long after an admin's confirmation a bank may still book the money. */
export const DAYS_TO_BOOK = 7;
/** How long after the money came an admin may get round to settling it. */
export const DAYS_TO_NOTICE = 45;
// One format dates a line by its booking and another by its value, a weekend apart.
export const DAYS_BETWEEN_FORMATS = 4;

const areClose = (one, other) =>
  Math.abs(daysBetween(one.date, other.date)) <= DAYS_BETWEEN_FORMATS;

/** Whether a payment that holds no line was settled around the time of this one. */
export function wasSettledAround(payment, { date }) {
  if (payment.line || !payment.settledOn) return false;
  if (payment.reversedOn && payment.reversedOn < date) return false;
  const delay = daysBetween(date, payment.settledOn);
  return delay >= -DAYS_TO_BOOK && delay <= DAYS_TO_NOTICE;
}

/** Whether the line that a payment holds belongs in this file, and so is this one reworded. */
export const holdsTwinOf = ({ line: held }, { date, named }, period) =>
  Boolean(held) &&
  held.reference === (named?.reference ?? null) &&
  held.date >= period.from &&
  held.date <= period.to &&
  areClose(held, { date });

/** Whether it holds a line from about that day, which only other kinds of file have shown. */
export const holdsNeighbourOf = ({ line: held }, line) =>
  Boolean(held) && !held.layouts.includes(line.layout) && areClose(held, line);
