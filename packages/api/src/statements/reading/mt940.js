import { checkedBani } from './amounts.js';
import { calendarDate, daysBetween } from './dates.js';
import { unreadable } from './problems.js';

const TAG = /^:(\d\d|NS)[A-Z]?:/;
// Value date, booking day, credit or debit (R reverses it), the currency's last letter, amount.
const MOVEMENT = /^(\d\d)(\d\d)(\d\d)(?:(\d\d)(\d\d)| {4})?(R?[CD])[A-Z]?(\d+(?:[,.]\d*)?)[A-Z]/;
const OPENING_BALANCE = /^[CD]\d{6}([A-Z]{3})/;
// Banks number the parts of the text after a mark of their own: ING ~, BRD +, Raiffeisen ^.
const SUBFIELD_MARK = /^\w{0,4}([~+^?<>])\d\d/;

export const isMt940 = (text) => /^:(61|60[FM]):/m.test(text);

function readFields(text) {
  const fields = [];
  for (const [index, row] of text.split('\n').entries()) {
    const [opening, tag] = TAG.exec(row) ?? [];
    if (tag) fields.push({ tag, line: index + 1, rows: [row.slice(opening.length)] });
    else if (/^-(}|\s*$)/.test(row)) fields.push({ tag: 'end', rows: [] });
    else fields.at(-1)?.rows.push(row);
  }
  return fields;
}

function readMovement({ line, rows: [value, ...more] }) {
  const [, year, month, day, bookedMonth = month, bookedDay = day, mark, amount] =
    MOVEMENT.exec(value) ?? [];
  if (!amount) throw unreadable('amount_unreadable', { line, value });

  // The booking day has no year, and may lie across New Year from the value date.
  const valueDate = calendarDate(Number(year), Number(month), Number(day));
  const date = [0, 1, -1]
    .map((shift) => calendarDate(Number(year) + shift, Number(bookedMonth), Number(bookedDay)))
    .find((booked) => Math.abs(daysBetween(valueDate, booked)) < 183);
  if (!date) throw unreadable('date_unreadable', { line, value });

  const bani = checkedBani(Number(amount.replace(',', '.')), { line, value: amount });
  return {
    layout: 'mt940',
    date,
    bani: mark === 'C' || mark === 'RD' ? bani : -bani,
    payer: '',
    text: more.join(' '),
    otherText: [value, ...more].join(' '),
  };
}

/** The payer and the text in field 86, whose rows break anywhere, even inside a reference. */
function readInformation({ rows }) {
  const whole = rows.join('');
  const [, mark] = SUBFIELD_MARK.exec(whole) ?? [];
  if (!mark) return { payer: '', text: whole, whole };

  const subfields = whole.split(new RegExp(`\\${mark}(?=\\d\\d)`)).slice(1);
  const numbered = (numbers) =>
    subfields.flatMap((subfield) => (numbers.test(subfield) ? subfield.slice(2) : [])).join(' ');
  return {
    payer: numbered(/^32/),
    text: numbered(/^[26]/).replaceAll('~', ''),
    whole: numbered(/^/),
  };
}

export function readMt940(text) {
  const transactions = [];
  let currency, current;
  let isOpen = false;

  for (const field of readFields(text)) {
    if (field.tag === '61') {
      current = { ...readMovement(field), currency };
      transactions.push(current);
    } else if (field.tag === '86' && current) {
      const information = readInformation(field);
      current.payer ||= information.payer;
      current.text += ` ${information.text}`;
      current.otherText += ` ${information.whole}`;
    } else if (field.tag !== 'NS') current = undefined;

    if (field.tag === '60') currency = OPENING_BALANCE.exec(field.rows[0])?.[1];
    if (field.tag === '60' || field.tag === '62') isOpen = field.tag === '60';
  }
  if (isOpen) throw unreadable('damaged');
  return transactions;
}
