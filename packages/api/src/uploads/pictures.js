import { MAX_PICTURE_EDGE } from '@ograda/shared/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from '../lib/refusal.js';

const MAX_MEGAPIXELS = 52;
const THUMBNAIL_EDGE = 400;

// One picture in memory at a time, and none kept afterwards.
const oneAtATime = pLimit(1);
sharp.cache(false);
sharp.concurrency(1);

function refuseDamaged(cause) {
  throw new Refusal('file_type', { message: 'The picture is damaged.', cause });
}

// sharp writes no EXIF unless it is asked to, so the place where a photo was taken is gone.
const toJpeg = (input, edge) =>
  sharp(input, { failOn: 'error' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseDamaged);

/** The picture at `path` as it is stored: an upright JPEG of bounded size. */
export async function cleanPicture(path) {
  const header = sharp(path, { limitInputPixels: false });
  const { width, height } = await header.metadata().catch(refuseDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    const message = `A picture can have ${MAX_MEGAPIXELS} megapixels at most.`;
    throw new Refusal('too_large', { message, limit: 'pixels' });
  }
  return oneAtATime(toJpeg, path, MAX_PICTURE_EDGE);
}

export const thumbnailOf = (picture) => oneAtATime(toJpeg, picture, THUMBNAIL_EDGE);
