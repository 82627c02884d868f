import { Asset } from 'expo-asset';
import { asDataUrl } from './data-url';

export async function inlineFont(font) {
  const answer = await fetch(Asset.fromModule(font).uri);
  return asDataUrl(await answer.blob());
}
