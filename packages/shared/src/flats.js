import { lineField, stripAccents } from './fields.js';
import { MAX_LENGTH } from './limits.js';

const WORDS = {
  block: 'blocul|bloc|block|bl|corpul|corp|cladirea|cladire|building|haus|корпус|корп|блок|дом',
  stair: 'scara|sc|staircase|stair|entrance|aufgang|treppe|подъезд',
  floor: 'etajul|etaj|etage|et|floor|этаж',
  number: 'apartamentul|apartament|apartment|apart|apt|ap|flat|wohnung|whg|квартира|кв',
};
const NAMED_PART = Object.entries(WORDS).map(([part, words]) => [
  part,
  // The word stands alone, or runs straight into a short value, as in "ap17" and "scB".
  new RegExp(`^(?:${words})(\\p{L}?\\d+\\p{L}?|\\p{L})?$`, 'u'),
]);
const FILLER = /^(nr|no|numarul|numar|parter|demisol|mansarda)$/;

const wordsOf = (label) =>
  stripAccents(label)
    .toLowerCase()
    .replace(/(\d)(?=(?:bl|sc|et|ap)[\p{L}\d. ])/gu, '$1 ')
    .split(/[^\p{L}\d]+/u)
    .filter((word) => word && !FILLER.test(word));

const tidy = (words = []) =>
  words
    .join('-')
    .replace(/(^|\D)0+(?=\d)/g, '$1')
    .replace(/-(?=\D)|(\D)-/g, '$1')
    .toUpperCase();

/**
 * The block, stair and number in a flat's label, each '' where the label has none.
 * Values with no word before them are read in postal order: "A2/B/17".
 */
export function readFlat(label) {
  const parts = { unnamed: [] };
  let current = 'unnamed';
  for (const word of wordsOf(label)) {
    const [part, pattern] = NAMED_PART.find(([, named]) => named.test(word)) ?? [];
    if (part) current = part;
    const value = part ? pattern.exec(word)[1] : word;
    if (value) (parts[current] ??= []).push(value);
  }

  if (!parts.number) {
    const last = parts[current] ?? [];
    const hasSuffix = /^\d+$/.test(last.at(-2)) && /^(\p{L}|bis)$/u.test(last.at(-1));
    const keepsOwnValue = current === 'unnamed' ? 0 : 1;
    parts.number = last.splice(Math.max(keepsOwnValue, last.length - (hasSuffix ? 2 : 1)));
  }
  const { unnamed } = parts;
  if (unnamed.length > 1 || /^\p{L}$/u.test(unnamed[0])) parts.stair ??= unnamed.splice(-1);

  return {
    block: tidy([...unnamed, ...(parts.block ?? [])]),
    stair: tidy(parts.stair),
    number: tidy(parts.number),
  };
}

/** What two labels of one flat have in common, however they are spelled. */
export function flatKey(label) {
  if (!label) return null;
  const { block, stair, number } = readFlat(label);
  return `${block}/${stair}/${number}`;
}

/** A label in the Romanian postal form: "Bl. A2, sc. B, ap. 17". */
export function writeFlat({ block, stair, number }) {
  const label = [block && `bl. ${block}`, stair && `sc. ${stair}`, `ap. ${number}`]
    .filter(Boolean)
    .join(', ');
  return label[0].toUpperCase() + label.slice(1);
}

export const flatField = lineField(MAX_LENGTH.name).refine(
  (label) => readFlat(label).number !== '',
  'flat_format',
);
