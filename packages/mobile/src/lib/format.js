import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { ro } from 'date-fns/locale/ro';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from './i18n';

const DATE_LOCALES = { ro, en: enGB, ru, de };
const NEAR_DAYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

// Each function takes a Date (a TZDate for another zone), a timestamp or a 'YYYY-MM-DD'.
const asDate = (when) => (typeof when === 'string' ? parseISO(when) : when);
const write = (when, pattern) =>
  format(asDate(when), pattern, { locale: DATE_LOCALES[i18n.language] });
const dayAndMonth = () => (i18n.language === 'de' ? 'd. MMMM' : 'd MMMM');

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Calendar days from today: negative in the past. */
export const daysFromToday = (when) => differenceInCalendarDays(asDate(when), Date.now());

/** "8 April 2027" */
export const formatFullDay = (when) => write(when, `${dayAndMonth()} y`);

/** "8 April", with the year if it is not this one. */
export const formatDay = (when) =>
  isThisYear(asDate(when)) ? write(when, dayAndMonth()) : formatFullDay(when);

/** "April 2027", or "Apr" when short. */
export const formatMonth = (when, { short } = {}) => write(when, short ? 'LLL' : 'LLLL y');

/** "19:30" */
export const formatTime = (when) => write(when, 'HH:mm');

/** "yesterday", "today", "tomorrow" or "8 April" */
export function formatNearDay(when) {
  const near = NEAR_DAYS[daysFromToday(when)];
  return near ? i18n.t(near) : formatDay(when);
}

/** "today, 19:30" */
export const formatMoment = (when) => `${formatNearDay(when)}, ${formatTime(when)}`;

/** "today", "yesterday", "12 days ago", and the day itself after a month. */
export function formatDaysAgo(when) {
  const count = -daysFromToday(when);
  return count > 1 && count <= 30 ? i18n.t('time.daysAgo', { count }) : formatNearDay(when);
}

// Making a format takes far longer than using one.
const numberFormats = {};
const numberFormat = (language, minimumFractionDigits) =>
  (numberFormats[language + minimumFractionDigits] ??= new Intl.NumberFormat(language, {
    minimumFractionDigits,
  }));

/** "50 RON", "1.047,90 RON" */
export function formatRon(amount) {
  const decimals = Number.isInteger(amount) ? 0 : 2;
  return `${numberFormat(i18n.language, decimals).format(amount)}\u00a0RON`;
}

/** An address that is too long for its line breaks before the @. */
export const formatEmail = (email) => email.replace('@', '\u200b@');

/** "Admin · Ap. 17", leaving out what is missing. No line ends in a flat's "Ap.". */
export const joinFacts = (...facts) =>
  facts
    .filter(Boolean)
    .join(' · ')
    .replace(/\b(ap|bl|sc)\. /gi, '$1.\u00a0');
