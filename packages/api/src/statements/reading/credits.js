import { isUtf8 } from 'node:buffer';
import { detect } from 'chardet';
import { fileTypeFromBuffer } from 'file-type';
import { digestOf } from '../../lib/secrets.js';
import { readCsv } from './csv.js';
import { isMt940, readMt940 } from './mt940.js';
import { unlessDamaged, unreadable } from './problems.js';
import { possibleReferences } from './words.js';

/**
 * @typedef {object} Credit An incoming line in RON.
 * @property {string} key The same for this line in every statement that words it the same.
 * @property {string} layout The same for all files that date their lines in the same way.
 * @property {string} date
 * @property {number} bani
 * @property {string | null} payer
 * @property {string} text
 * @property {string[]} references All in the line that has the shape of one.
 */

const MAX_CREDITS = 20_000;
const SEARCHED_LENGTH = 4000;
const MAX_TEXT_LENGTH = 500;

// Some banks' ".xls" is a web page or Excel 2003's XML.
const EXCEL_MARKUP = /<(html|table|(\w+:)?Workbook)\b/i;
// Where the payer has no field of their own: after a label, or else just before their IBAN.
const PAYER_IN_TEXT =
  /(?:\b(?:ordonator|platitor):? |; ?)(\p{L}[\p{L} .&'-]{2,70}?)[ ;]+(?:din contul:? )?RO\d\d[A-Z]{4}/iu;

// Loaded when needed, since their libraries would slow the start of every thread.
const readXlsx = async (bytes, today) => (await import('./xlsx.js')).readXlsx(bytes, today);
const readCamt = async (text) => (await import('./camt.js')).readCamt(text);

const encodingOf = (bytes) => (isUtf8(bytes) ? 'utf-8' : detect(bytes));

async function readTransactions(bytes, today) {
  const type = await unlessDamaged(() => fileTypeFromBuffer(bytes));
  if (type?.ext === 'cfb') throw unreadable('old_excel');
  if (/^(xlsx|xlsm|zip)$/.test(type?.ext)) return readXlsx(bytes, today);
  if (/^(image|application\/(?!xml))/.test(type?.mime)) throw unreadable('unknown_format');

  const decoded = await unlessDamaged(() => new TextDecoder(encodingOf(bytes)).decode(bytes));
  const text = decoded.replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw unreadable('empty');
  if (text.trimStart().startsWith('<')) {
    if (EXCEL_MARKUP.test(text.slice(0, 1000))) throw unreadable('old_excel');
    return readCamt(text);
  }
  return isMt940(text) ? readMt940(text) : readCsv(text, today);
}

const tidy = (text) =>
  text
    .normalize()
    .replace(/[\s\p{C}]+/gu, ' ')
    .trim()
    .slice(0, MAX_TEXT_LENGTH);

/** @returns {Promise<Credit[]>} A statement's credits, in the file's order. */
export async function readCredits(bytes, today) {
  const transactions = await readTransactions(bytes, today);
  if (transactions.length === 0) throw unreadable('no_lines');
  const incoming = transactions.filter(
    ({ bani, currency = 'RON' }) => bani > 0 && currency === 'RON',
  );
  if (incoming.length > MAX_CREDITS) throw unreadable('too_big');

  const seen = new Map();
  return incoming.map(({ layout, date, bani, otherText, ...wording }) => {
    const [payer, text] = [wording.payer, wording.text].map(tidy);
    // Only what survives being saved again in another encoding or with other separators.
    const identity = `${date} ${bani} ${(payer + text).replace(/[^a-z\d]/gi, '').toUpperCase()}`;
    seen.set(identity, (seen.get(identity) ?? 0) + 1);
    return {
      key: digestOf(`${identity} ${seen.get(identity)}`),
      layout,
      date,
      bani,
      payer: payer || (PAYER_IN_TEXT.exec(text)?.[1] ?? null),
      text,
      references: possibleReferences(`${wording.text} ${otherText}`.slice(0, SEARCHED_LENGTH)),
    };
  });
}
