const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const LAPTOP = { width: 1280, height: 800 };
const NARROW_LAPTOP = { width: 900, height: 700 };

/** The long languages meet the small screens and the large text, where they break things first. */
export const VARIANT_LIST = [
  { name: 'phone', viewport: PHONE, locale: 'en-GB' },
  { name: 'dark', viewport: PHONE, locale: 'ro-RO', colorScheme: 'dark' },
  { name: 'small-de', viewport: SMALL_PHONE, locale: 'de-DE' },
  { name: 'small-ru', viewport: SMALL_PHONE, locale: 'ru-RU', colorScheme: 'dark' },
  { name: 'large-text-ro', viewport: PHONE, locale: 'ro-RO', fontScale: 2 },
  { name: 'large-text-de', viewport: SMALL_PHONE, locale: 'de-DE', fontScale: 2 },
  { name: 'laptop', viewport: LAPTOP, locale: 'en-GB' },
  { name: 'laptop-ru', viewport: NARROW_LAPTOP, locale: 'ru-RU', colorScheme: 'dark' },
  { name: 'empty', viewport: PHONE, locale: 'ro-RO', state: 'empty' },
  { name: 'failing', viewport: SMALL_PHONE, locale: 'ru-RU', fontScale: 1.5, state: 'failing' },
  { name: 'offline', viewport: PHONE, locale: 'de-DE', state: 'offline' },
];
