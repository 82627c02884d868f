import { digestOf } from '../../lib/secrets.js';
import { currencyIn } from './amounts.js';
import { requireNoHiddenDebit } from './balances.js';
import { columnsNamedBy, findHeader, missingColumn } from './columns.js';
import { isDate, readDates } from './dates.js';
import { unreadable } from './problems.js';
import { readSignedAmounts } from './signs.js';
import { plainWords, possibleReferences } from './words.js';

const LONGEST_LABEL = 60;
const SUM_LABEL = /^((sub)?total\w*|sold\w*|rulaj\w*|sum[ae]?|summe|(\w+ )?balance)\b/;
// On a row with a date, only these whole labels: a payer may write "sold restant" too.
const BALANCE_LABEL =
  /^(sold (initial|final|anterior|precedent|(de )?(deschidere|inchidere))|rulaj( total)?|total rulaje?|(opening|closing) balance)( zi| cont)?[\d ]*$/;
const OPENING_LABEL = /^(sold (initial|anterior|precedent|(de )?deschidere)|opening balance)\b/;
const NOT_BOOKED =
  /^(pending|declined|failed|reverted|rejected|cancel|in (asteptare|curs|procesare)|respins|refuzat|anulat|esuat|blocat|ne(procesat|decontat))/;
const ACCOUNT_CURRENCY =
  /\b(?:(?:valuta|moneda|currency)(?: cont\w*)?|ro\d\d[a-z]{4}\w{16}) (ron|lei|euro?|usd|gbp|chf|huf|mdl)\b/;

const cellAt = (row, index) => row[index] ?? '';
const textAt = (row, indexes) => indexes.map((index) => cellAt(row, index)).join(' ');
const hasCell = (row, label) =>
  row.some((cell) => cell.length <= LONGEST_LABEL && label.test(plainWords(cell)));
const hasReference = (row) => possibleReferences(row.join(' ')).length > 0;

function currencyOfAccount(row) {
  const [, name = ''] = ACCOUNT_CURRENCY.exec(plainWords(row.join(' '))) ?? [];
  return currencyIn(name);
}

/** What a row under the header is: a `transaction`, `more` of the one above, or `other`. */
function roleOf(row, columns, line) {
  const date = cellAt(row, columns.date);
  const amounts = textAt(row, [columns.amount, columns.debit]).trim();
  if (NOT_BOOKED.test(plainWords(cellAt(row, columns.state)))) return 'other';

  if (!isDate(date)) {
    if (/\d/.test(amounts)) {
      const isSum = hasCell(row, SUM_LABEL) || (date === '' && !/\p{L}/u.test(row.join('')));
      return isSum && !hasReference(row) ? 'other' : 'transaction';
    }
    return date === '' ? 'more' : 'other';
  }
  if (hasCell(row, BALANCE_LABEL)) return 'other';
  if (row.slice(columns.titles.length).some(Boolean)) throw unreadable('row_uneven', { line });
  if (amounts) return 'transaction';

  const showsDebits = !columns.isCreditOnly || columns.debit !== undefined;
  if (showsDebits && hasReference(row)) throw unreadable('amount_missing', { line });
  return 'other';
}

/** Each transaction's first row, with the rows that go on with its text. */
function groupRows(rows, header) {
  const transactions = [];
  let columns, current, currency, namedCurrency;

  for (const [index, row] of rows.entries()) {
    if (row.every((cell) => cell === '')) continue;
    const role = columns ? roleOf(row, columns, index + 1) : 'other';
    if (role === 'transaction') {
      current = { line: index + 1, row, rows: [row], columns, currency };
      transactions.push(current);
      namedCurrency = undefined;
      continue;
    }

    const named = index === header.index ? header.columns : columns && columnsNamedBy(row);
    if (named) {
      columns = named;
      currency = namedCurrency ?? currency;
    } else namedCurrency = currencyOfAccount(row) ?? namedCurrency;

    if (role === 'more') current?.rows.push(row);
    else current = undefined;
  }
  return transactions;
}

function currencyOf({ row, columns, currency }) {
  const { amount, titles } = columns;
  const places = [cellAt(row, amount), titles[amount], cellAt(row, columns.currency)];
  return places.map(currencyIn).find(Boolean) ?? currency;
}

/** The last cell that follows an opening balance's label, short of any further label. */
function openingBalanceIn(row) {
  const label = row.findIndex((cell) => hasCell([cell], OPENING_LABEL));
  if (label < 0) return [];
  const cells = [...row.slice(label + 1).filter((cell) => cell !== ''), ''];
  return cells[cells.findIndex((cell) => !/\d/.test(cell)) - 1] ?? [];
}

function wordingOf({ row, rows, columns: { payer, details, unknown } }) {
  const described = details.length > 0 ? details : unknown;
  return {
    payer: textAt(row, [payer]),
    text: rows.map((each) => textAt(each, described)).join(' '),
    otherText: rows.flat().join(' '),
  };
}

/** The transactions in rows of cells, which are text or numbers. */
export function readTable(rows, today) {
  const header = findHeader(rows);
  if (!header.isComplete) throw missingColumn(header);
  if (header.columns.details.length === 0 && !rows.some(hasReference)) {
    throw unreadable('no_details_column');
  }

  const transactions = groupRows(rows, header);
  const dates = readDates(
    transactions.map(({ row, columns, line }) => ({ line, value: cellAt(row, columns.date) })),
    today,
  );
  const amounts = readSignedAmounts(transactions);
  const lines = transactions.map((transaction, index) => ({
    ...transaction,
    ...amounts[index],
    date: dates[index],
    currency: currencyOf(transaction),
  }));

  const listed = new Set(transactions.map(({ row }) => row));
  requireNoHiddenDebit(
    lines.filter(({ currency = 'RON' }) => currency === 'RON'),
    rows.filter((row) => !listed.has(row)).flatMap(openingBalanceIn),
  );

  const layout = digestOf(plainWords(header.columns.titles.join(' ')));
  return lines.map(({ date, bani, currency, ...line }) => ({
    layout,
    date,
    bani,
    currency,
    ...wordingOf(line),
  }));
}
