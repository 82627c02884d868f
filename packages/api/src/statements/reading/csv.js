import Papa from 'papaparse';
import { findHeader } from './columns.js';
import { requireAtMost, unreadable } from './problems.js';
import { readTable } from './table.js';

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_LENGTH = 32 * 1024;
const MAX_ROWS = 200_000;
const MAX_CELLS = 1_000_000;

// ="0123" is how a file keeps Excel from taking text for a number.
const cleanCell = (cell) => cell.trim().replace(/^="(.*)"$/s, '$1');

const quoted = (cell) => `"${cell.replaceAll('"', '""')}"`;

/** Banks write "ALFA" SRL, or "SC "ALFA" SRL", without doubling the quotes of the name. */
function escapeQuotedNames(text, delimiter) {
  const edge = `${delimiter}\n`;
  const name = `"[^" ${edge}][^"${edge}]*"`;
  const wellFormed = '"[^"]*(?:""[^"]*)*"';
  const nameInQuotes = `"([^"\n]*(?:${name}[^"\n]*)+)"`;
  const nameFirst = `(${name}[^${edge}]+)`;
  return text.replace(
    new RegExp(
      `(?<![^${edge}])(?:${wellFormed}|${nameInQuotes}|${nameFirst})(?= *(?:[${edge}]|$))`,
      'g',
    ),
    (cell, inner, bare) => (inner || bare ? quoted(inner ?? bare) : cell),
  );
}

function split(text, delimiter) {
  const spaceBeforeQuote = new RegExp(`([${delimiter}]) +"`, 'g');
  return Papa.parse(escapeQuotedNames(text.replace(spaceBeforeQuote, '$1"'), delimiter), {
    delimiter,
    newline: '\n',
    transform: cleanCell,
  });
}

export function readCsv(text, today) {
  // Decimal commas and titles above the table mislead a count, so the header picks the separator.
  const head = text.slice(0, HEAD_LENGTH);
  const scores = SEPARATORS.map((separator) => findHeader(split(head, separator).data).score);
  const separator = SEPARATORS[scores.indexOf(Math.max(...scores))];
  requireAtMost(MAX_ROWS, '\n', text);
  requireAtMost(MAX_CELLS, separator, text);

  const { data, errors } = split(text, separator);
  if (errors.length > 0 && findHeader(data).isComplete) {
    throw unreadable('row_uneven', { line: errors[0].row + 1 });
  }
  return readTable(data, today);
}
