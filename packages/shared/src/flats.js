import { lineField, stripAccents, toLatinCapitals } from './fields.js';
import { MAX_LENGTH } from './limits.js';

const WORDS = {
  block:
    'blocul|bloc|block|bl|corpul|corp|cladirea|cladire|imobilul|imobil|building|haus|корпус|корп|блок|дом',
  stair: 'scara|sc|staircase|stair|entrance|aufgang|treppe|подъезд',
  address: 'strada|str|bulevardul|bd|aleea|calea|soseaua|sos|sectorul|sector|judetul|jud',
  floor: 'etajul|etaj|etage|et|floor|этаж',
  number:
    'apartamentul|apartament|apartment|apartam|apart|apt|app|ap|garsoniera|gars|flat|wohnung|whg|квартира|кв',
};
const NAMED_PART = Object.entries(WORDS).map(([part, words]) => [
  part,
  // The word stands alone, or runs straight into a short value, as in "ap17" and "scB".
  new RegExp(`^(?:${words})(\\p{L}?\\d+\\p{L}?|\\p{L})?$`, 'u'),
]);
const FILLER = /^(nr|no|numarul|numar|din|parter|demisol|mansarda)$/;
const FLAT_NUMBER = /^(\p{L}*\d[\d-]*(\p{L}\d*|BIS)?|\p{L})$/u;
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];

const wordsOf = (label) =>
  stripAccents(label)
    .toLowerCase()
    .replace(/\bn[ro](?=\d)/g, '')
    .replace(/(\d)(?=(?:bl|sc|et|ap)[\p{L}\d. ])/gu, '$1 ')
    .split(/[^\p{L}\d]+/u)
    .filter((word) => word && !FILLER.test(word));

const tidy = (words = []) =>
  toLatinCapitals(
    words
      .join('-')
      .replace(/(^|\D)0+(?=\d)/g, '$1')
      .replace(/-(?=\D)|(\D)-/g, '$1'),
  );

/** Takes a number such as "17" or "17 bis" off the end of `values`, leaving `keep` of them. */
function takeNumber(values = [], keep = 0) {
  const hasSuffix = /^\d+$/.test(values.at(-2)) && /^(\p{L}|bis)$/u.test(values.at(-1));
  const number = values.splice(Math.max(keep, values.length - (hasSuffix ? 2 : 1)));
  return number.length > 0 ? number : undefined;
}

/**
 * The block, stair and number in a flat's label, each '' where the label has none.
 * Values with no word before them are read in postal order: "A2/B/17".
 */
export function readFlat(label) {
  const parts = { unnamed: [] };
  let current = 'unnamed';
  for (const word of wordsOf(label)) {
    const [part, pattern] = NAMED_PART.find(([, named]) => named.test(word)) ?? [];
    const value = part ? pattern.exec(word)[1] : word;
    // Blocks have names such as "SC2", "AP1" and "Aleea 2".
    const mayNameBlock = part === 'address' || (part !== 'block' && /\d/.test(word));
    if (current === 'block' && !parts.block && mayNameBlock) {
      parts.block = [word];
      continue;
    }
    if (part) current = part;
    if (value) (parts[current] ??= []).push(value);
  }

  // A number with no word before it comes last ("sc. B, 17") or first ("17, sc. B").
  const { unnamed } = parts;
  if (current !== 'unnamed' && current !== 'address')
    parts.number ??= takeNumber(parts[current], 1);
  if (current === 'unnamed' || /^\d/.test(unnamed[0])) parts.number ??= takeNumber(unnamed);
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
  return `${block}/${ROMAN_NUMERALS.indexOf(stair) + 1 || stair}/${number}`;
}

/** A label in the Romanian postal form: "Bl. A2, sc. B, ap. 17". */
export function writeFlat({ block, stair, number }) {
  const label = [block && `bl. ${block}`, stair && `sc. ${stair}`, `ap. ${number}`]
    .filter(Boolean)
    .join(', ');
  return label[0].toUpperCase() + label.slice(1);
}

export const flatField = lineField(MAX_LENGTH.name).refine(
  (label) => FLAT_NUMBER.test(readFlat(label).number),
  'flat_format',
);
