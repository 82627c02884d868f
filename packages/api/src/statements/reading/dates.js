import { DAY } from '../../lib/clock.js';
import { unreadable } from './problems.js';
import { plainWords } from './words.js';

// How each month's name starts in Romanian, English, German and Russian.
const MONTHS = [
  /^(ian|jan|янв)/,
  /^(feb|фев)/,
  /^(mar|mrz|мар)/,
  /^(apr|апр)/,
  /^(mai|may|ма[ия])/,
  /^(iun|jun|июн)/,
  /^(iul|jul|июл)/,
  /^(aug|авг)/,
  /^(sep|сен)/,
  /^(oct|okt|окт)/,
  /^(noi|nov|ноя)/,
  /^(dec|dez|дек)/,
];

const YEAR = String.raw`(?<year>\d{4}|\d\d)(?!\d)`;
const YEAR_FIRST = /^(?<year>\d{4}) (?<month>\d\d?) (?<day>\d\d?)(?!\d)/;
const PACKED = /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/;
const DAY_FIRST = new RegExp(String.raw`^(?<day>\d\d?) (?<month>\d\d?) ${YEAR}`);
const MONTH_FIRST = new RegExp(String.raw`^(?<month>\d\d?) (?<day>\d\d?) ${YEAR}`);
const NAMED = [
  String.raw`^(\p{L}+ )?(?<day>\d\d?) ?(?<month>\p{L}+) ?${YEAR}`,
  String.raw`^(\p{L}+ )?(?<month>\p{L}+) (?<day>\d\d?) ${YEAR}`,
].map((source) => new RegExp(source, 'u'));

const EXCEL_SERIAL = /^[3-6]\d{4}(?= \d+$|$)/;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

const writeDate = (time) => new Date(time).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** `YYYY-MM-DD`, or null if this century's calendar has no such day. */
export function calendarDate(year, month, day) {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists && writeDate(date).startsWith('20') ? writeDate(date) : null;
}

/** The date in a cell, or null. Only a date with slashes can have its month first. */
export function readDate(value, { monthFirst = false } = {}) {
  const words = plainWords(value);
  const [serial] = EXCEL_SERIAL.exec(words) ?? [];
  if (serial) return writeDate(EXCEL_EPOCH + serial * DAY);

  const numeric = monthFirst && String(value).includes('/') ? MONTH_FIRST : DAY_FIRST;
  const spelling = [YEAR_FIRST, PACKED, numeric, ...NAMED].find((each) => each.test(words));
  if (!spelling) return null;
  const { year, month, day } = spelling.exec(words).groups;
  const monthNumber = Number(month) || MONTHS.findIndex((name) => name.test(month)) + 1;
  return calendarDate(Number(year), monthNumber, Number(day));
}

export const isDate = (value) => Boolean(readDate(value) ?? readDate(value, { monthFirst: true }));

const fitsInAMonth = (dates) => dates.every((date) => Math.abs(daysBetween(dates[0], date)) < 28);

/**
 * The dates of one file's `{ line, value }` cells. Whether 05/01 is in January or in May is
 * settled for all of them at once: by a day past the 12th, or else by what a statement can be.
 */
export function readDates(cells, today) {
  const dayFirst = cells.map(({ value }) => readDate(value));
  const monthFirst = cells.map(({ value }) => readDate(value, { monthFirst: true }));

  const wrong = cells.find((_, index) => !dayFirst[index] && !monthFirst[index]);
  if (wrong) throw unreadable(wrong.value === '' ? 'date_missing' : 'date_unreadable', wrong);
  const unclear = cells.find((_, index) => dayFirst[index] !== monthFirst[index]);
  if (!unclear) return dayFirst;

  const whole = [dayFirst, monthFirst].filter((dates) => dates.every(Boolean));
  if (whole.length === 1) return whole[0];

  const past = whole.filter((dates) => dates.every((date) => date <= today));
  const close = whole.filter(fitsInAMonth);
  const isOnly = (dates, among) => among.length === 1 && among[0] === dates;
  // Romanian banks put the day first and pad it, so the other order needs more to speak for it.
  const isPadded = cells.every(({ value }) => !/^(\d|\d\d\/\d)\//.test(value));
  if (isOnly(monthFirst, past)) {
    if (isOnly(monthFirst, close)) return monthFirst;
  } else if (isOnly(dayFirst, past) || (isPadded && isOnly(dayFirst, close))) return dayFirst;
  throw unreadable('date_ambiguous', unclear);
}
