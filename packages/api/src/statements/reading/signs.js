import { amountReader } from './amounts.js';
import { unreadable } from './problems.js';
import { plainWords } from './words.js';

const DEBIT_MARK = /^(-|d|db|dr|dbit|debit|debitare|out|outgoing|iesire)$/;
const CREDIT_MARK = /^(\+|c|cr|crdt|credit|creditare|in|incoming|intrare)$/;
const CHARGE = /^(comision|retragere|cumparare|fee|withdrawal)\b/;
// A file of credits alone may call them payments too.
const PAYMENT = /^(plat[ai]|taxa|payment|debitare)\b|\b(trimis|emis|sent|outgoing)/;
const RECEIPT = /incas|primit|intrare|received|incoming/;

const markAt = (row, index) => plainWords(row[index] ?? '') || (row[index] ?? '');
const holdsMoney = (row, index) => /[1-9]/.test(row[index] ?? '');

/** The places of the columns that hold only debit and credit marks, whatever their headers. */
const markColumnsOf = (transactions, { kinds, unknown }) =>
  [...kinds, ...unknown].filter((index) => {
    const others = transactions.filter(({ row }) => !DEBIT_MARK.test(markAt(row, index)));
    return others.length > 0 && others.every(({ row }) => CREDIT_MARK.test(markAt(row, index)));
  });

/** Two amount columns that take turns are money in and money out, under words not known here. */
const takeTurns = (transactions, { amount, rivals }) =>
  rivals.some((rival) => {
    const filled = transactions.filter(({ row }) => holdsMoney(row, rival));
    return filled.length > 0 && !filled.some(({ row }) => holdsMoney(row, amount));
  });

/**
 * Each transaction's signed `bani`. Where one column holds all amounts with no sign, another says
 * which went out. `isAssumed` marks a credit that is one only because nothing says otherwise.
 */
export function readSignedAmounts(transactions) {
  if (transactions.length === 0) return [];
  const [first] = transactions;
  if (takeTurns(transactions, first.columns)) throw unreadable('no_amount_column');

  const readAmount = amountReader(
    transactions.flatMap(({ row, columns: { amount, debit, balances } }) =>
      [amount, debit, ...balances].map((index) => row[index]),
    ),
  );
  const amounts = transactions.map(({ row, columns, line }) =>
    readAmount(row[columns.amount] ?? '', line),
  );
  const marks = markColumnsOf(transactions, first.columns);
  const kinds = transactions.map(({ row, columns }) =>
    columns.isCreditOnly
      ? []
      : [
          ...columns.kinds.map((index) => plainWords(row[index] ?? '')),
          ...marks.map((index) => markAt(row, index)),
        ],
  );

  const says = (cells, words) => cells.some((cell) => words.test(cell));
  const isUnsigned = amounts.every((bani) => bani >= 0);
  const goesByWords =
    isUnsigned && kinds.some((cells) => says(cells, RECEIPT) || says(cells, CHARGE));
  const cameIn = (cells) => says(cells, RECEIPT) || says(cells, CREDIT_MARK);
  const wentOut = (cells) =>
    says(cells, DEBIT_MARK) ||
    (goesByWords && (says(cells, CHARGE) || says(cells, PAYMENT)) && !cameIn(cells));

  return transactions.map(({ columns }, index) => {
    const bani = wentOut(kinds[index]) ? -Math.abs(amounts[index]) : amounts[index];
    const isMarked = !isUnsigned || columns.isCreditOnly || cameIn(kinds[index]);
    return { bani, isAssumed: bani > 0 && !isMarked };
  });
}
