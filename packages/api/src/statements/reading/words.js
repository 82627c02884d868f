import { stripAccents } from '@ograda/shared/fields';
import { INVITE_ALPHABET } from '@ograda/shared/invites';

// A look-ahead, so that a false start in a name such as Bogdan hides no reference behind it.
const REFERENCE_SHAPE = new RegExp(`(?=(OG[${INVITE_ALPHABET}]{8}))`, 'g');

/** Lower-case words with no accents or punctuation, one space apart. */
export const plainWords = (text) =>
  stripAccents(String(text))
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

/** All that could be a payment's reference. Only the association's payments tell which is. */
export function possibleReferences(text) {
  const squeezed = plainWords(text).replaceAll(' ', '').toUpperCase();
  return [...new Set(Array.from(squeezed.matchAll(REFERENCE_SHAPE), ([, found]) => found))];
}
