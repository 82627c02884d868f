import { readdirSync, readFileSync } from 'node:fs';
import { LOCALE_CODES } from '@ograda/shared/accounts';
import { ROMANIAN_TIME } from '@ograda/shared/associations';
import { spacePlate } from '@ograda/shared/plates';
import { createInstance } from 'i18next';

const i18n = createInstance();
// Every sentence ends up as plain text, never as HTML.
await i18n.init({
  fallbackLng: 'en',
  resources: {},
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

for (const locale of LOCALE_CODES) {
  const folder = new URL(`../../locales/${locale}/`, import.meta.url);
  for (const file of readdirSync(folder)) {
    const sentences = JSON.parse(readFileSync(new URL(file, folder), 'utf8'));
    i18n.addResourceBundle(locale, 'translation', sentences, true);
  }
}

const regional = (locale) => (locale === 'en' ? 'en-GB' : locale);

const timeFormat = (options) => (locale) => {
  const style = new Intl.DateTimeFormat(regional(locale), { timeZone: ROMANIAN_TIME, ...options });
  return (value) => style.format(new Date(value));
};

const { formatter } = i18n.services;
formatter.add('plate', spacePlate);
formatter.addCached('day', timeFormat({ dateStyle: 'long' }));
formatter.addCached('moment', timeFormat({ dateStyle: 'long', timeStyle: 'short' }));
formatter.addCached('ron', (locale) => {
  const digits = { minimumFractionDigits: 2, trailingZeroDisplay: 'stripIfInteger' };
  const style = new Intl.NumberFormat(regional(locale), digits);
  return (amount) => `${style.format(amount)}\u00a0RON`;
});

/**
 * A sentence from `locales/`. `values.context` picks a variant and `values.count` a plural.
 * Placeholders can be formatted: `{{number, plate}}`, and likewise `day`, `moment` and `ron`.
 */
export const phrase = (locale, key, values = {}) =>
  i18n.t(key, {
    lng: locale,
    context: values.context,
    count: values.count,
    replace: { ...values, lng: locale },
  });
