import { Asset } from 'expo-asset';

const overrides = {
  locateFile: () => Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri,
};

/** Points the decoder that expo-camera uses at the app's own copy, in place of one on a CDN. */
export async function prepareQrReader() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
