import { amountReader } from './amounts.js';
import { unreadable } from './problems.js';

/** Each cell's bani. A balance is only a check, so one that cannot be read is NaN, and no fault. */
function readBalances(cells) {
  const readAmount = amountReader(cells);
  return cells.map((cell) => {
    try {
      return /\d/.test(cell) ? readAmount(cell) : NaN;
    } catch {
      return NaN;
    }
  });
}

const stepsOf = (lines) =>
  lines.slice(1).map((line, index) => ({
    ...line,
    before: lines[index],
    change: line.balance - lines[index].balance,
  }));

/** How the balance moved with each line. Where all are of one day, the amounts tell their order. */
function stepsInTime(lines) {
  const [down, up] = [lines, lines.toReversed()].map(stepsOf);
  const [first, last] = [lines[0]?.date, lines.at(-1)?.date];
  if (first !== last) return first < last ? down : up;

  const countFitting = (steps) =>
    steps.filter(({ change, bani }) => Math.abs(change) === Math.abs(bani)).length;
  return countFitting(up) > countFitting(down) ? up : down;
}

function findHiddenDebit(lines, opening) {
  const steps = stepsInTime(lines).filter(({ isAssumed, change }) => isAssumed && change < 0);
  const exact = steps.find(({ change, bani }) => change === -bani);
  // Beside known debits, a balance that is struck once a day can fall on any line.
  if (exact || lines.some(({ bani }) => bani < 0)) return exact;

  return (
    steps.find(({ before, columns, date }) => before.columns === columns && before.date <= date) ??
    lines.find(({ isAssumed, balance }) => isAssumed && balance < opening)
  );
}

/** Refuses a table whose balance falls on a line that nothing marks as going out. */
export function requireNoHiddenDebit(lines, openingCells) {
  const assumed = lines.find(({ isAssumed }) => isAssumed);
  if (!assumed) return;

  const [opening] = readBalances(openingCells)
    .filter(Number.isFinite)
    .sort((a, b) => a - b);

  for (const place of assumed.columns.balances.keys()) {
    const balances = readBalances(lines.map(({ row, columns }) => row[columns.balances[place]]));
    const withBalance = lines
      .map((line, index) => ({ ...line, balance: balances[index] }))
      .filter(({ balance }) => Number.isFinite(balance));
    const debit = findHiddenDebit(withBalance, opening);
    if (debit) throw unreadable('direction_missing', { line: debit.line });
  }
}
