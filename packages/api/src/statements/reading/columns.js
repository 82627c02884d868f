import { unreadable } from './problems.js';
import { plainWords } from './words.js';

const HEADER_ROWS = 100;
const LONGEST_HEADER = 80;

const anyOf = (words) => new RegExp(`\\b(${words})\\b`);

const SUM = '(sum[ae]|valoarea?|rulaje?|amount|money|paid)';
// "Amount in" is what came in, and "Amount in RON" is any amount.
const CAME_IN = '(money|paid) in|amount in$';

// A header has the first of these meanings that fits it.
const MEANINGS = Object.entries({
  balance: anyOf('sold\\w*|saldo|balan\\w+'),
  date: anyOf('data|date|datum|buchungstag'),
  other: anyOf('orig|original\\w*|comisio\\w+|fees?|curs|rate|tva|echivalent\\w*|limita'),
  direction: anyOf('debit credit|credit debit|d ?c|c d|db ?cr|dr ?cr|cr ?dr|in out'),
  credit: anyOf(
    `credit(are|ata|s)?|incasa\\w+|intrar[ei]|deposits?|haben|${SUM} (credito\\w+|primit\\w*|received)|${CAME_IN}`,
  ),
  debit: anyOf(
    `debit(are|ata|s)?|plati|platita|iesir[ei]|withdrawals?|soll|${SUM} (debito\\w+|trimis\\w*|sent|out)`,
  ),
  amount: anyOf('suma|sume|valoarea?|amount|betrag'),
  currency: anyOf('valuta|moneda|currency|ccy|wahrung'),
  state: anyOf('starea?|status|state'),
  kind: anyOf('tip|tipul|type|sens|semn|direction|indicator|operatiunea?|operatie'),
  account: anyOf('cont|contul|account|iban|bic|banca|bank|adresa|address|cod|code|cui|cif|card'),
  payer: anyOf(
    'ordonator\\w*|platitor\\w*|partener\\w*|contrapartida|expeditor|nume|denumire|beneficiar' +
      '|payer|sender|counterparty|partner|name',
  ),
});
const DETAILS = anyOf(
  'detalii\\w*|descrier\\w+|explicati\\w+|referint\\w+|observatii|motiv\\w*|mesaj|informatii' +
    '|details?|description|explanation|narrative|reference|memo|message|remittance|verwendungszweck',
);

// Among columns of one meaning, these win, in this order.
const PREFERRED = {
  date: [/inregistr|contabil|proces|book|post|complet|finaliz|buchung/, /^(?!.*(valu|extras))/],
  amount: [/^(?!.*total).*\b(ron|lei|cont\w*)\b/, /^(?!.*total)/],
  credit: [/^(?!.*total).*\b(suma|amount)\b/, /^(?!.*total)/],
  debit: [/^(?!.*total).*\b(suma|amount)\b/, /^(?!.*total)/],
  currency: [/cont|account/],
  payer: [/^(?!.*final).*(ordonator|platitor|parten|payer|sender)/],
};

function meaningOf(header) {
  if (header.length > LONGEST_HEADER) return undefined;
  const meaning = MEANINGS.find(([, words]) => words.test(header))?.[0];
  if (meaning === 'direction' && /^(suma|valoare|amount)/.test(header)) return 'amount';
  return meaning !== 'date' && DETAILS.test(header) ? 'details' : meaning;
}

/** Which cell of a row holds what, if `row` is the one that names the columns. */
function readHeader(row) {
  // Excel saves ș and ț as "?" in a Windows code page, and the headers that matter have only ț.
  const headers = row.map((cell) => plainWords(String(cell).replace(/\?(?=\p{L})/gu, 't')));
  const meanings = headers.map(meaningOf);
  const all = (wanted) => meanings.flatMap((meaning, index) => (meaning === wanted ? index : []));
  const best = (meaning) =>
    [...(PREFERRED[meaning] ?? []), /^/]
      .flatMap((words) => all(meaning).filter((index) => words.test(headers[index])))
      .at(0);

  const credit = best('credit');
  return {
    titles: row,
    date: best('date'),
    amount: credit ?? best('amount'),
    rivals: credit === undefined ? all('amount').filter((index) => index !== best('amount')) : [],
    debit: best('debit'),
    isCreditOnly: credit !== undefined,
    currency: best('currency'),
    state: best('state'),
    payer: best('payer'),
    kinds: [...all('direction'), ...all('kind')],
    // By name, so that a line's text is the same in whatever order the columns come.
    details: all('details').sort((a, b) => headers[a].localeCompare(headers[b], 'en')),
    balances: all('balance'),
    unknown: all(undefined),
  };
}

const isComplete = ({ date, amount }) => date !== undefined && amount !== undefined;

/** The columns that `row` names, if it is a whole header, as where a second account starts. */
export function columnsNamedBy(row) {
  const columns = readHeader(row);
  return isComplete(columns) && columns.details.length > 0 ? columns : null;
}

const scoreOf = ({ date, amount, details }) =>
  2 * (date !== undefined) + 2 * (amount !== undefined) + (details.length > 0);

/** A header may take two rows, with "Suma" over "Debit" and "Credit". */
function readHeaderWith(row, below = []) {
  const lower = readHeader(below);
  const goesOn = lower.isCreditOnly && lower.debit !== undefined && lower.date === undefined;
  if (!goesOn) return readHeader(row);
  const length = Math.max(row.length, below.length);
  return readHeader(Array.from({ length }, (_, index) => below[index] || row[index] || ''));
}

/** The row that best names a statement's columns: `{ index, columns, score, isComplete }`. */
export function findHeader(rows) {
  const candidates = [...rows.slice(0, HEADER_ROWS), []].map((row, at) =>
    readHeaderWith(row, rows[at + 1]),
  );
  const scores = candidates.map(scoreOf);
  const index = scores.indexOf(Math.max(...scores));
  const columns = candidates[index];
  return { index, columns, score: scores[index], isComplete: isComplete(columns) };
}

/** The refusal for a header that is not complete. One telling word alone is no header. */
export function missingColumn({ columns, score }) {
  const isHeader = score > 2 || (score > 0 && columns.debit !== undefined);
  if (!isHeader) return unreadable('no_header');
  return unreadable(columns.date === undefined ? 'no_date_column' : 'no_amount_column');
}
