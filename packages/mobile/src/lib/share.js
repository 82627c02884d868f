import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { handOverFile, handOverPage } from './device-files';
import { i18n } from './i18n';
import { toastDone } from './toast';
import { fetchBytes } from './transfers';

const asFileName = (name) => name.replace(/\u00AD/g, '').replace(/[^\p{L}\p{N}._]+/gu, '-');

export async function copyText(text) {
  await setStringAsync(text);
  toastDone(i18n.t('copied'));
}

/** Opens a message in the share sheet, or copies it in a browser that has none. */
export async function shareMessage(message) {
  try {
    await Share.share({ message });
  } catch (error) {
    if (error.name !== 'AbortError') await copyText(message);
  }
}

/** Opens a file of the API in the share sheet; a browser downloads it. */
export async function shareApiFile(path, { name, type, params }) {
  await handOverFile(await fetchBytes(path, params), { name: asFileName(name), type });
}

/** The same for a spreadsheet, in this device's language. */
export const shareApiSheet = (path, name) =>
  shareApiFile(path, { name: `${name}.csv`, type: 'text/csv', params: { locale: i18n.language } });

/** Opens an `html` template as an A4 PDF in the share sheet; a browser prints it. */
export const shareAsPdf = (page, { name }) => handOverPage(String(page), asFileName(name));
