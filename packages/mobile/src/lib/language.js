import { LOCALE_CODES } from '@ograda/shared/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { FALLBACK_LANGUAGE, i18n } from './i18n';
import { setPageLanguage } from './page';
import { createStore, useStore } from './store';

const KEY = 'ograda.language';

export const LANGUAGE_NAMES = { ro: 'Română', en: 'English', ru: 'Русский', de: 'Deutsch' };

const picked = createStore(null);

/** The language that the user picked, or null while the app follows the device. */
export const usePickedLanguage = () => useStore(picked);

export const languageOfDevice = () =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => LOCALE_CODES.includes(code)) ?? FALLBACK_LANGUAGE;

export function applyLanguage() {
  const language = picked.get() ?? languageOfDevice();
  setPageLanguage(language);
  if (language !== i18n.language) i18n.changeLanguage(language);
}

export async function restoreLanguage() {
  picked.set(await AsyncStorage.getItem(KEY));
  applyLanguage();
}

export async function pickLanguage(code) {
  picked.set(code);
  applyLanguage();
  await (code ? AsyncStorage.setItem(KEY, code) : AsyncStorage.removeItem(KEY));
}
