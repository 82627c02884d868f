import { MAX_FILE_BYTES, MAX_PICTURE_EDGE } from '@ograda/shared/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { forgetFile, sizeOfFile } from './device-files';
import { AppError } from './errors';

/** @typedef {{ uri: string, name: string, type: string, size: number }} PickedFile */

const PHOTO_BYTES = 600_000;
const PHOTO_STEPS = [
  { edge: MAX_PICTURE_EDGE, compress: 0.7 },
  { edge: 1600, compress: 0.6 },
  { edge: 1200, compress: 0.5 },
];

/** The best JPEG of a picture that is still quick to send. Decoding turns it upright. */
async function asSmallJpeg(source) {
  const original = await ImageManipulator.manipulate(source).renderAsync();
  const longSide = original.width >= original.height ? 'width' : 'height';
  const length = original[longSide];
  original.release();

  let photo;
  for (const { edge, compress } of PHOTO_STEPS) {
    if (photo) forgetFile(photo.uri);
    const scaled = await ImageManipulator.manipulate(source)
      .resize({ [longSide]: Math.min(edge, length) })
      .renderAsync();
    const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress });
    scaled.release();
    photo = { uri, name: 'photo.jpg', type: 'image/jpeg', size: await sizeOfFile(uri) };
    if (photo.size < PHOTO_BYTES) break;
  }
  forgetFile(source);
  return photo;
}

async function openCamera() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_denied');
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
}

// The system's own picker needs no permission.
const openLibrary = (limit) =>
  ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });

/**
 * Photos from the 'camera' or the 'library', as small JPEGs; none if the user cancels.
 * Rejects with `camera_denied`, `photo_limit` or `not_a_photo`.
 * @returns {Promise<PickedFile[]>}
 */
export async function choosePhotos({ from, limit = 1 }) {
  try {
    const { assets } = await (from === 'camera' ? openCamera() : openLibrary(limit));
    // A browser's picker knows no limit.
    if (assets?.length > limit) throw new AppError('photo_limit');
    const photos = [];
    for (const { uri } of assets ?? []) photos.push(await asSmallJpeg(uri));
    return photos;
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('not_a_photo');
  }
}

/**
 * One file, or null if the user cancels. Rejects with `too_large`.
 * @returns {Promise<PickedFile | null>}
 */
export async function chooseFile({ types = '*/*', maxBytes = MAX_FILE_BYTES } = {}) {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  if (!assets) return null;
  const [{ uri, name, mimeType, size }] = assets;
  if (size > maxBytes) {
    forgetFile(uri);
    throw new AppError('too_large');
  }
  return { uri, name, type: mimeType || 'application/octet-stream', size };
}
