import sharp from 'sharp';
import { Refusal } from '../lib/refusal.js';
import { serveTasks } from './side-process.js';

const MAX_MEGAPIXELS = 52;

// No picture is kept afterwards, and none takes more than one core from the requests.
sharp.cache(false);
sharp.concurrency(1);

function refuseDamaged() {
  throw new Refusal('file_type', { message: 'The picture is damaged.' });
}

serveTasks(async ({ input, edge }) => {
  const header = sharp(input, { limitInputPixels: false });
  const { width, height } = await header.metadata().catch(refuseDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    const message = `A picture can have ${MAX_MEGAPIXELS} megapixels at most.`;
    throw new Refusal('too_large', { message, limit: 'pixels' });
  }

  // sharp writes no EXIF unless it is asked to, so the place where a photo was taken is gone.
  return sharp(input, { failOn: 'error' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseDamaged);
});
