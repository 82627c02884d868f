import { readdirSync, readFileSync } from 'node:fs';
import { intlLocaleOf, LOCALE_CODES } from '@ograda/shared/accounts';
import { ROMANIAN_TIME } from '@ograda/shared/associations';
import { spacePlate } from '@ograda/shared/plates';
import { startPlainSentences } from '@ograda/shared/sentences';
import { createInstance } from 'i18next';

const i18n = createInstance();
await startPlainSentences(i18n, { resources: {} });

for (const locale of LOCALE_CODES) {
  const folder = new URL(`../../locales/${locale}/`, import.meta.url);
  for (const file of readdirSync(folder)) {
    const sentences = JSON.parse(readFileSync(new URL(file, folder), 'utf8'));
    i18n.addResourceBundle(locale, 'translation', sentences, true);
  }
}

const timeFormat = (options) => (locale) => {
  const style = new Intl.DateTimeFormat(locale, { timeZone: ROMANIAN_TIME, ...options });
  return (value) => style.format(new Date(value));
};

const FORMATS = {
  plate: () => spacePlate,
  day: timeFormat({ dateStyle: 'long' }),
  moment: timeFormat({ dateStyle: 'long', timeStyle: 'short' }),
  months: (locale) =>
    new Intl.NumberFormat(locale, { style: 'unit', unit: 'month', unitDisplay: 'long' }).format,
  ron(locale) {
    const digits = { minimumFractionDigits: 2, trailingZeroDisplay: 'stripIfInteger' };
    const style = new Intl.NumberFormat(locale, digits);
    return (amount) => `${style.format(amount)}\u00a0RON`;
  },
};

// i18next's own cache of formats is keyed by all of a sentence's values, and so grows for ever.
for (const [name, makeFormat] of Object.entries(FORMATS)) {
  const formats = Object.fromEntries(
    LOCALE_CODES.map((locale) => [locale, makeFormat(intlLocaleOf(locale))]),
  );
  i18n.services.formatter.add(name, (value, locale) => formats[locale](value));
}

/**
 * A sentence from `locales/`. `values.context` picks a variant and `values.count` a plural.
 * A placeholder can name one of `FORMATS`: `{{number, plate}}`.
 */
export const phrase = (locale, key, values = {}) =>
  i18n.t(key, {
    lng: locale,
    context: values.context,
    count: values.count,
    replace: { ...values, lng: locale },
  });
