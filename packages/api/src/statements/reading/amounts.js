import { readRon, toBani } from '@ograda/shared/money';
import { unreadable } from './problems.js';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
const CURRENCY_NAMES = { LEI: 'RON', LEU: 'RON', EURO: 'EUR', '€': 'EUR', $: 'USD', '£': 'GBP' };
const CURRENCY_WORD = /\p{L}{3,}|\p{Sc}/gu;

const OUTGOING = /^[-(]|(-|d[br]?)$/i;
const SIGNS = /^[-+(]|([-+)]|d[br]?|cr?)$/gi;
const THOUSANDS_ONLY = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const MAX_RON = 1e10;

function currencyNamed(word) {
  const name = word.toUpperCase();
  return CURRENCY_CODES.has(name) ? name : CURRENCY_NAMES[name];
}

/** The code of the first currency that a text names. */
export const currencyIn = (text) =>
  String(text).match(CURRENCY_WORD)?.map(currencyNamed).find(Boolean);

const withoutCurrency = (text) =>
  text
    .normalize('NFKC')
    .replace(CURRENCY_WORD, (word) => (currencyNamed(word) ? '' : word))
    .replace(/[\s'’\p{Cf}]/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-');

/**
 * A reader of signed bani for one file. It takes "1.200" as 1,200 only where the file's other
 * amounts, in `cells`, show that decimals come after a comma.
 */
export function amountReader(cells) {
  const decimalMarks = new Set(
    cells.map((cell) => typeof cell === 'string' && /([.,])\d{1,2}(?![\d.,])/.exec(cell)?.[1]),
  );
  const marksThousands = (mark) =>
    !decimalMarks.has(mark) && decimalMarks.has(mark === '.' ? ',' : '.');

  function readText(value, line) {
    const signed = withoutCurrency(value);
    const digits = signed.replace(SIGNS, '').replace(/^(?=[.,]|$)/, '0');
    const [, mark, secondGroup] = THOUSANDS_ONLY.exec(digits) ?? [];
    if (mark && !secondGroup && !marksThousands(mark)) {
      throw unreadable('amount_ambiguous', { line, value });
    }
    const ron = readRon(mark ? digits.replaceAll(mark, '') : digits) ?? NaN;
    return OUTGOING.test(signed) ? -ron : ron;
  }

  return (value, line) =>
    checkedBani(typeof value === 'number' ? value : readText(value, line), { line, value });
}

/** The bani in a number that was read at `place`, unless it cannot be a sum of money. */
export function checkedBani(ron, place) {
  const isMoney = Math.abs(ron) < MAX_RON && Math.abs(ron * 100 - toBani(ron)) < 0.01;
  if (!isMoney) throw place ? unreadable('amount_unreadable', place) : unreadable('damaged');
  return toBani(ron);
}
