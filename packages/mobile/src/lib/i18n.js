import './plural-rules';
import { startPlainSentences } from '@ograda/shared/sentences';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LOCALE_FILES } from '../../locales';

export const FALLBACK_LANGUAGE = 'en';

const resources = {};
for (const [path, texts] of LOCALE_FILES) {
  const [, language, feature] = /([^/]+)\/([^/]+)\.json$/.exec(path);
  (resources[language] ??= {})[feature] = texts;
}

export const NAMESPACES = Object.keys(resources[FALLBACK_LANGUAGE]);

export const i18n = createInstance();

startPlainSentences(i18n.use(initReactI18next), {
  resources,
  lng: FALLBACK_LANGUAGE,
  ns: NAMESPACES,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
});
