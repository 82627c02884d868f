import { flatKey } from '@ograda/shared/flats';
import { normalisePlate } from '@ograda/shared/plates';

// Fewer characters than these are a flat's number, and would match half the plates and phones.
const MIN_PLATE_PART = 3;
const MIN_PHONE_PART = 4;

/** What a search could mean as a name, a flat, a phone number and a plate; null where it cannot. */
export function readMemberSearch(typed) {
  const flatParts = flatKey(typed).split('/');
  const digits = /\p{L}/u.test(typed) ? '' : typed.replace(/\D/g, '');
  const plate = normalisePlate(typed);
  return {
    nameWords: typed.match(/[^\s,.-]+/g) ?? [typed],
    flatPattern: flatParts.some(Boolean) ? flatParts.map((part) => part || '%').join('/') : null,
    phonePart: digits.length >= MIN_PHONE_PART ? digits.replace(/^00/, '') : null,
    platePart: plate.length >= MIN_PLATE_PART ? plate : null,
  };
}

/** SQL: whether a folded `text` holds each of the typed `words`, whose % and _ stay text. */
export const matchesAllWordsSql = (text, words) => String.raw`${text} like all (array(
  select '%' || regexp_replace(fold(word), '[%_\\]', '\\\&', 'g') || '%'
  from unnest(${words}::text[]) word))`;
