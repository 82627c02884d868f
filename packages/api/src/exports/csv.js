import { Readable } from 'node:stream';
import { spacePhone } from '@ograda/shared/accounts';
import Papa from 'papaparse';

// A Romanian Excel splits at semicolons, and reads UTF-8 only after a byte-order mark.
const BYTE_ORDER_MARK = '\ufeff';
const DIALECT = { delimiter: ';', newline: '\r\n', escapeFormulae: /^\s*[=+\-@]/ };

/** How each kind of value is written, so that Excel takes it for what it is. */
export const asCell = {
  ron: (amount) => amount.replace('.', ','),
  /** "1E234" or "12 MAR" would become a number or a date. */
  text: (text) => text?.replace(/^(?=\d)(?!.*\p{L}{4})/u, "'"),
  /** Spaces keep its leading zero, and a plus would start a formula. */
  phone: (number) => number && spacePhone(number).replace('+', '00'),
  /** "2/3" would become a date. */
  flat: (label) => label?.replace(/^(?=\d)/, 'Ap. '),
};

const toLines = (rows) => (rows.length > 0 ? Papa.unparse(rows, DIALECT) + DIALECT.newline : '');

async function* toChunks(titles, pages, toRow) {
  // The titles wait for the first page, so that a failure to read it is still answered as one.
  let start = BYTE_ORDER_MARK + toLines([titles]);
  for await (const page of pages) {
    yield start + toLines(page.map(toRow));
    start = '';
  }
}

/** Streams a sheet. `pages` yields at least one list of items, each made a row by `toRow`. */
export const sendCsv = (reply, { name, titles, pages, toRow }) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(Readable.from(toChunks(titles, pages, toRow), { objectMode: false }));
