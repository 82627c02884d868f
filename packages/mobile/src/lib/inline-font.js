import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** One of the app's font files as a data URL. */
export async function inlineFont(font) {
  const { localUri } = await Asset.fromModule(font).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri).base64()}`;
}
