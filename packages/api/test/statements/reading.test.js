import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readCredits } from '../../src/statements/reading/credits.js';
import { SAMPLE_CREDITS, sampleStatement } from '../support/statements.js';

const REFERENCE = 'OG7K3M9QXA';

const read = (file, today = '2027-12-31') => readCredits(Buffer.from(file), today);

/** Each credit in a few words, with a star if it carries the reference; or the refusal. */
const gistOf = (rows, today) =>
  read(rows.join('\n'), today).then(
    (credits) =>
      credits.map(({ date, bani, references }) =>
        [date, bani / 100, references.includes(REFERENCE) ? '*' : ''].join(' ').trim(),
      ),
    ({ answer: { error } }) => [error.fields.file, error.line, error.value].join(' ').trim(),
  );

const withDates = (dates, today) =>
  gistOf(['Data;Suma;Detalii', ...dates.map((date) => `${date};50;x`)], today);
const withAmounts = (...amounts) =>
  gistOf(['Data;Suma;Detalii', ...amounts.map((amount) => `2027-01-05;${amount};x`)]);

const CSV_SAMPLES = {
  'bt.csv': ['utf-8', ','],
  'bcr-george.csv': ['utf-16le', ';'],
  'ing-business.csv': ['utf-8', ';'],
  'ing-homebank.csv': ['iso-8859-2', ','],
  'revolut-business.csv': ['utf-8', ','],
};

const respell = (cell, { date, thousands, decimal }) =>
  cell
    .replace(/^(?:2027-01-(\d\d)|(\d\d)(?:\.01\.| ianuarie )2027)$/, (_, late, early) =>
      date.replace('DD', late ?? early).replace('D', Number(late ?? early)),
    )
    .replace(/^(-?\d+?)[.,]?(\d{3})?[.,](\d\d)$/, (_, first, group, bani) =>
      [first, group && thousands + group, decimal, bani].join(''),
    );

test('a CSV saved again by Excel or Windows has the same credits and keys', async () => {
  const saving = fc.record({
    name: fc.constantFrom(...Object.keys(CSV_SAMPLES)),
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    title: fc.constantFrom([], [['sep=;']], [['Extras de cont, ianuarie 2027'], []]),
    date: fc.constantFrom('DD.01.2027', 'DD/01/2027', '1/D/2027', 'D-Jan-27', '2027/01/DD 00:00'),
    marks: fc.constantFrom(['', ','], ['.', ','], ['\u00a0', ','], [',', '.'], ['', '.']),
    encoding: fc.constantFrom('utf8', 'utf16le'),
  });
  const essence = (credits) => credits.map(({ key, date, bani }) => [key, date, bani]);

  const isUnchanged = fc.asyncProperty(saving, async ({ name, title, date, marks, ...dialect }) => {
    const [encoding, delimiter] = CSV_SAMPLES[name];
    const original = sampleStatement(name);
    const spelling = { date, thousands: marks[0], decimal: marks[1] };
    const { data } = Papa.parse(new TextDecoder(encoding).decode(original), { delimiter });
    const rows = [...title, ...data.map((row) => row.map((cell) => respell(cell, spelling)))];

    const saved = await read(Buffer.from(`\ufeff${Papa.unparse(rows, dialect)}`, dialect.encoding));
    assert.deepEqual(essence(saved), essence(await read(original)));
    for (const [index, { reference }] of SAMPLE_CREDITS[name].entries()) {
      if (reference) assert.ok(saved[index].references.includes(reference));
    }
  });
  await fc.assert(isUnchanged, { seed: 5, numRuns: 120 });
});

test('columns are found by what their headers mean', async () => {
  for (const rows of [
    [
      'Data valutei;Data înregistrării;Detaliile tranzacției;Valoare Tranz.;Valuta',
      `04.01.2027;05.01.2027;${REFERENCE};50,00;RON`,
      '04.01.2027;05.01.2027;chirie;70,00;EUR',
    ],
    [
      'Data extras;Sold initial;Data tranzac?iei;Explica?ii;Rulaj debit;Rulaj credit;Sold creditor',
      `31.01.2027;900,00;05.01.2027;${REFERENCE};0,00;50,00;950,00`,
      '31.01.2027;900,00;05.01.2027;RULAJ ZI;0,00;50,00;950,00',
      ';;;Total;0,00;50,00;',
    ],
    [
      'Data finalizarii tranzactiei,Total suma creditata,Tranzactii finalizate (detalii),Debit (suma),Credit (suma)',
      `05.01.2027,4000,${REFERENCE},0,50`,
    ],
    ['Data;Detalii;Suma;', ';;Debit;Credit', `5.1.2027;${REFERENCE};;50`, '6.1.2027;taxa;20;'],
    ['Data;Suma;Debit/Credit;Detalii', `5.1.2027;50;C;${REFERENCE}`, '6.1.2027;20;D;comision'],
    ['Data;Tip;Suma;Detalii', `5.1.2027;Încasare;50;${REFERENCE}`, '6.1.2027;Plată;20;curent'],
    [
      'Started Date,Completed Date,Description,Amount,Fee,Currency,State',
      `2027-01-04 23:50:00,2027-01-05 08:00:00,${REFERENCE},50,1,RON,COMPLETED`,
      '2027-01-06 10:00:00,,on its way,70,0,RON,PENDING',
      '2027-01-07 10:00:00,2027-01-07 10:00:00,taken back,70,0,RON,REVERTED',
    ],
    [
      'Valuta:;EUR',
      'Data;Detalii;Debit;Credit',
      '04.01.2027;chirie;;70',
      'Valuta:;RON',
      'Data;Credit;Debit;Detalii',
      `05.01.2027;50;;${REFERENCE}`,
    ],
  ]) {
    assert.deepEqual(await gistOf(rows), ['2027-01-05 50 *'], rows[0]);
  }
});

test('day and month are told apart by the whole file, or the line is named', async () => {
  const fifthAnd = (day) => ['2027-01-05 50', `2027-01-${day} 50`];
  assert.deepEqual(await withDates(['05/01/2027', '13/01/2027']), fifthAnd('13'));
  assert.deepEqual(await withDates(['01/05/2027', '01/13/2027']), fifthAnd('13'));
  assert.deepEqual(await withDates(['05/01/2027', '08/01/2027']), fifthAnd('08'));
  assert.deepEqual(await withDates(['1/5/2027', '1/8/2027'], '2027-01-09'), fifthAnd('08'));
  assert.deepEqual(await withDates(['46392', '8 ian. 2027']), fifthAnd('08'));
  assert.deepEqual(await withDates(['05/01/2027'], '2027-01-09'), ['2027-01-05 50']);

  assert.equal(await withDates(['01/01/2027', '01/02/2027']), 'date_ambiguous 3 01/02/2027');
  assert.equal(await withDates(['13/01/2027', '01/14/2027']), 'date_ambiguous 2 13/01/2027');
  assert.equal(await withDates(['31.02.2027']), 'date_unreadable 2 31.02.2027');
  assert.equal(await withDates(['05.01.2027', '']), 'date_missing 3');
});

test('an amount is read exactly, or the line is named', async () => {
  assert.deepEqual(
    await withAmounts('1.200', '49,9', '+1 047,90 lei', '(20,00)', '20,00-', '−20', '-', '5 €'),
    ['2027-01-05 1200', '2027-01-05 49.9', '2027-01-05 1047.9'],
  );
  assert.equal(await withAmounts('50', '1.200'), 'amount_ambiguous 3 1.200');
  assert.equal(await withAmounts('49.90', '1.200'), 'amount_ambiguous 3 1.200');
  assert.equal(await withAmounts('#VALUE!'), 'amount_unreadable 2 #VALUE!');
  assert.equal(await gistOf(['Data,Suma,Detalii', '2027-01-05,150,50,x']), 'row_uneven 2');
});

test('a table that lacks something says what', async () => {
  assert.equal(await gistOf(['Suma;Detalii', '50;x']), 'no_date_column');
  assert.equal(await gistOf(['Data;Detalii;Debit;Sold', '5.1.2027;x;5;9']), 'no_amount_column');
  assert.equal(await gistOf(['Data;Suma', '5.1.2027;50']), 'no_details_column');
  assert.equal(await gistOf(['5.1.2027;50;x']), 'no_header');
  assert.equal(await gistOf(['Data;Suma;Detalii']), 'no_lines');
  assert.equal(await gistOf([' ']), 'empty');
});

test('MT940 is read with subfields that split a reference, and across New Year', async () => {
  for (const mark of '~+^?') {
    const rows = [
      ':20:1',
      ':60F:C261230RON0,00',
      ':61:2701041231CN50,NTRFNONREF',
      ':86:035#20parcare ap 5 scara A OG7K3M#'.replaceAll('#', mark),
      '219QXA#32POP ANA#33RO49AAAA1B31007593840000'.replaceAll('#', mark),
      ':61:270104RC50,NTRFNONREF',
      ':62F:C270104RON0,00',
      '-',
      ':60F:C261230EUR0,00',
      ':61:270104C70,00NTRFNONREF',
      ':62F:C270104EUR70,00',
    ];
    assert.deepEqual(await gistOf(rows), ['2026-12-31 50 *']);
    assert.equal((await read(rows.join('\n')))[0].payer, 'POP ANA');
    assert.equal(await gistOf(rows.slice(0, 5)), 'damaged');
  }
});

test('CAMT.053 splits a batch, and leaves out what is not booked', async () => {
  const transfer = (amount, text) => `<TxDtls><Amt Ccy="RON">${amount}</Amt>
    <RltdPties><Dbtr><Pty><Nm>&#536;erban &amp; Fiii</Nm></Pty></Dbtr></RltdPties>
    <RmtInf>${text}</RmtInf></TxDtls>`;
  const entry = (status, transfers) => `<Ntry><Amt Ccy="RON">120.00</Amt>
    <CdtDbtInd>CRDT</CdtDbtInd><Sts><Cd>${status}</Cd></Sts><BookgDt><Dt>2027-01-05</Dt></BookgDt>
    <NtryDtls>${transfers}</NtryDtls></Ntry>`;
  const rows = [
    '<Document><BkToCstmrStmt><Stmt>',
    entry('BOOK', transfer(50, '<Ustrd>OG7K3</Ustrd><Ustrd>M9QXA</Ustrd>') + transfer(70, '')),
    entry('PDNG', ''),
    '</Stmt></BkToCstmrStmt></Document>',
  ];
  assert.deepEqual(await gistOf(rows), ['2027-01-05 50 *', '2027-01-05 70']);
  assert.equal((await read(rows.join('')))[0].payer, 'Șerban & Fiii');
  assert.equal(await gistOf(rows.slice(0, 2)), 'damaged');
});

test('money that went out is never a credit, however the file tells the two apart', async () => {
  const gistWith = (headers, cameIn, wentOut) =>
    gistOf([`Data;Detalii;${headers}`, `14.01.2027;a;${cameIn}`, `15.01.2027;b;${wentOut}`]);
  const pairs = [
    'Suma trimisa;Suma primita',
    'Sume debitoare;Sume creditoare',
    'Ieșire;Intrare',
    'Amount out;Amount in',
    'Withdrawals;Deposits',
  ];
  for (const layout of [
    ...pairs.map((headers) => [headers, '0,00;150,00', '20,00;0,00']),
    ['Semn;Suma', '+;150', '-;20'],
    ['DC;Suma', 'C;150', 'D;20'],
    ['Suma;', '150;CR', '20;DR'],
    ['Tip tranzactie (Debit/Credit);Suma', 'Credit;150', 'Debit;20'],
    ['Tip;Suma', 'Transfer primit;150', 'Transfer trimis;20'],
    ['Tip;Suma', 'Transfer;150', 'Comision;20'],
    ['Tip;D/C;Suma', 'Plata instant;C;150', 'Comision;D;20'],
    ['Tip;Amount in RON', '-;150', '-;-20'],
  ]) {
    assert.deepEqual(await gistWith(...layout), ['2027-01-14 150'], layout.join());
  }
  assert.equal(await gistWith('Suma dusa;Suma venita', '0;150', '20;0'), 'no_amount_column');
});

test('amounts with no direction are credits only while the balance does not fall', async () => {
  const withBalances = (...rows) => gistOf(['Data;Detalii;Suma;Sold;Tip', ...rows]);
  const first = '14.01.2027;a;150,00;1.050,00';

  for (const [line, ...rows] of [
    [3, first, '15.01.2027;b;20,00;1.030,00'],
    [2, '15.01.2027;b;20,00;1.030,00', first],
    [3, first, '14.01.2027;b;20,00;1.030,00'],
    [2, '14.01.2027;b;20,00;1.030,00', first],
    [3, first, '15.01.2027;with a fee;20,00;1.028,50'],
    [3, ';Sold initial;;1.200,00', first],
    [4, first, '15.01.2027;b;5,00;1.045,00;Comision', '16.01.2027;c;20,00;1.025,00;Transfer'],
  ]) {
    assert.equal(await withBalances(...rows), `direction_missing ${line}`, rows.join());
  }

  for (const rows of [
    [';Sold initial;;900,00', first, '15.01.2027;b;20,00;1.070,00'],
    [first, '15.01.2027;b;20,00;1.070,00', 'Sold initial;900,00;Sold final;1.070,00'],
    ['15.01.2027;b;150,00;1.200,00', first],
    ['14.01.2027;b;20,00;1.070,00', first],
    [first, '15.01.2027;b;20,00;n/a'],
    [first, '15.01.2027;b;20,00;400,00;Incasare'],
    [first, '15.01.2027;b;9 EUR;9 EUR', '16.01.2027;c;20,00;1.070,00'],
  ]) {
    assert.equal((await withBalances(...rows)).length, 2, rows.join());
  }
});

test('a name in quotes that the bank did not escape stays in its cell', async () => {
  for (const separator of [',', ';', '\t', '|']) {
    for (const [cell, payer] of [
      ['"ALFA" SRL', '"ALFA" SRL'],
      ['"ALFA" SI "BETA"', '"ALFA" SI "BETA"'],
      ['SC "ALFA" SRL', 'SC "ALFA" SRL'],
      ['"SC "ALFA" SRL, Iasi"', 'SC "ALFA" SRL, Iasi'],
      ['""ALFA" SRL"', '"ALFA" SRL'],
      ['"SC "ALFA""', 'SC "ALFA"'],
      ['"""ALFA""\nSRL"', '"ALFA" SRL'],
    ]) {
      const file = `Ordonator#Data#Suma#Detalii\n${cell}#14.01.2027#50#"a"\nPop#15.01.2027#70#${cell}`;
      const credits = await read(file.replaceAll('#', separator));
      assert.deepEqual(
        credits.flatMap((credit) => [credit.payer, credit.bani, credit.text]),
        [payer, 5000, 'a', 'Pop', 7000, payer],
      );
    }
  }
  const neverClosed = ['Data;Detalii;Suma', '14.01.2027;"ALFA;"50"', '15.01.2027;b;70'];
  assert.equal(await gistOf(neverClosed), 'row_uneven 2');
});
