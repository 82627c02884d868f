import { intlLocaleOf } from '@ograda/shared/accounts';
import { ROMANIAN_TIME } from '@ograda/shared/associations';
import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { capitalise, formatMoment, formatTime } from '../../lib/format';
import { i18n } from '../../lib/i18n';

/** The pass that a draft means at this moment. With no start it is now; with no end, `hours` on. */
export function fromDraft({ startsAt, endsAt, hours, ...guest }) {
  const start = startsAt ?? startOfMinute(Date.now()).toISOString();
  return { ...guest, startsAt: start, endsAt: endsAt ?? addHours(start, hours).toISOString() };
}

/** "Today, 19:30 – 21:30", by the phone's clock. */
export function formatHours({ startsAt, endsAt }) {
  const end = isSameDay(startsAt, endsAt) ? formatTime(endsAt) : formatMoment(endsAt);
  // A line must not break between a day and its month.
  return `${capitalise(formatMoment(startsAt))} – ${end.replace(' ', '\u00a0')}`;
}

// date-fns reaches other zones through a part of Intl that Hermes lacks.
const writeIn = (timeZone, when) =>
  new Date(when).toLocaleString(intlLocaleOf(i18n.language), {
    timeZone,
    day: 'numeric',
    month: 'long',
    hour: '2-digit',
    minute: '2-digit',
  });

/** "8 January at 19:30", by the clock at the gate. */
export const formatRomanianMoment = (when) => writeIn(ROMANIAN_TIME, when);

/** Whether the phone's clock shows that moment as the one at the gate does. */
export const keepsRomanianTime = (when) => writeIn(undefined, when) === formatRomanianMoment(when);
