import { Asset } from 'expo-asset';

const asDataUrl = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export async function inlineFont(font) {
  const answer = await fetch(Asset.fromModule(font).uri);
  return asDataUrl(await answer.blob());
}
