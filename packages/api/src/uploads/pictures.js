import { MAX_PICTURE_EDGE } from '@ograda/shared/limits';
import { createSideProcess } from './side-process.js';

const THUMBNAIL_EDGE = 400;

const toJpeg = createSideProcess(new URL('./picture-process.js', import.meta.url));

/** The picture at `path` as it is stored: an upright JPEG of bounded size. */
export const cleanPicture = (path) => toJpeg({ input: path, edge: MAX_PICTURE_EDGE });

export const thumbnailOf = (picture) => toJpeg({ input: picture, edge: THUMBNAIL_EDGE });
