import { Refusal } from '../../lib/refusal.js';

const FORMATS = 'CSV, XLSX, MT940 or CAMT.053';

const PROBLEMS = {
  empty: 'The file is empty.',
  old_excel: 'This is an old or locked Excel file. Save it as XLSX or CSV, with no password.',
  unknown_format: `This is not a statement in ${FORMATS}.`,
  damaged: 'The file is damaged or cut short. Download it from the bank again.',
  too_big: 'The file holds too much. Export a shorter period.',
  xml_entities: 'The XML declares a document type or entities, which no statement does.',
  no_header: 'No row names the columns for the date and the amount.',
  no_date_column: 'No column is named as the date.',
  no_amount_column: 'No column is named as the amount or the credit.',
  no_details_column: 'No column holds the details, where payers write the reference.',
  no_lines: 'The statement lists no transactions.',
  row_uneven: 'Its cells do not line up with the column names.',
  date_missing: 'The date is missing.',
  date_unreadable: 'This is not a date.',
  date_ambiguous: 'Day and month cannot be told apart. Write dates as 2027-01-31.',
  amount_missing: 'The amount is missing.',
  amount_unreadable: 'This is not an amount.',
  amount_ambiguous: 'The separator could mark thousands or decimals. Write two decimals.',
  direction_missing:
    'The balance falls, but nothing marks which amounts went out. Export the statement with debit and credit columns.',
};

/** The refusal of a file. `line` and `value` say where, if the problem has a place. */
export function unreadable(problem, { line, value, cause } = {}) {
  const shown = value === undefined ? undefined : String(value).slice(0, 60);
  const place = line ? `Line ${line}${shown ? `, "${shown}"` : ''}: ` : '';
  return new Refusal('statement_unreadable', {
    message: place + PROBLEMS[problem],
    fields: { file: problem },
    line,
    value: shown,
    cause,
  });
}

/** Refuses a text that a parser would cut, at each `mark`, into too many pieces to hold. */
export function requireAtMost(max, mark, text) {
  let count = 0;
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) {
    if (++count > max) throw unreadable('too_big');
  }
}

/** Runs a library over the file's content, where whatever it throws means damage. */
export async function unlessDamaged(read) {
  try {
    return await read();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('damaged', { cause: error });
  }
}
