import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { startApi } from '../support/api.js';
import { bodyOf, outcomeOf } from '../support/client.js';
import { startTransfer } from '../support/payments.js';
import { SAMPLE_PDF } from '../support/samples.js';
import {
  previewStatement,
  SAMPLE_CREDITS,
  sampleStatement,
  sendStatement,
  statementOf,
} from '../support/statements.js';

const api = await startApi();
const admin = await api.newAdmin();

const SHEET = 'xl/worksheets/sheet1.xml';

async function problemOf(file) {
  const answer = await sendStatement(admin, '', Buffer.from(file));
  assert.equal(outcomeOf(answer), '400 statement_unreadable');
  return answer.body.error.fields.file;
}

function workbookWith(changeSheet) {
  const parts = unzipSync(sampleStatement('raiffeisen.xlsx'));
  return Buffer.from(zipSync({ ...parts, [SHEET]: changeSheet(Buffer.from(parts[SHEET])) }));
}

test('each bank’s statement gives its credits, with this association’s references', async () => {
  const ana = await api.newResident(admin);
  const neighbours = await api.newAdmin();

  for (const [name, expected] of Object.entries(SAMPLE_CREDITS)) {
    const ids = {};
    for (const { reference } of expected.filter((credit) => credit.reference)) {
      const { id } = await startTransfer(ana);
      await bodyOf(ana.post(`/payments/${id}/cancel`));
      await api.db.run('update payments set reference = $2 where id = $1', [id, reference]);
      ids[reference] = id;
    }

    const credits = await previewStatement(admin, sampleStatement(name));
    assert.deepEqual(
      credits.map(({ date, amountRon, reference, paymentId }) => ({
        date,
        amountRon,
        reference,
        paymentId,
      })),
      expected.map((credit) => ({ ...credit, paymentId: ids[credit.reference] ?? null })),
      name,
    );
    for (const credit of await previewStatement(neighbours, sampleStatement(name))) {
      assert.deepEqual([credit.match, credit.reference, credit.member], ['none', null, null]);
    }
  }
});

test('a statement with only outgoing lines has no credits', async () => {
  assert.deepEqual(await previewStatement(admin, statementOf([['2027-01-05', -5, 'taxa']])), []);
});

test('a refusal names the line and the value', async () => {
  const { body } = await sendStatement(admin, '', statementOf([['2027-01-05', '1.200', 'x']]));
  const { message, ...error } = body.error;
  assert.match(message, /^Line 2, "1.200": /);
  assert.deepEqual(error, {
    code: 'statement_unreadable',
    fields: { file: 'amount_ambiguous' },
    line: 2,
    value: '1.200',
  });
});

test('another kind of file is told how to be saved', async () => {
  assert.equal(await problemOf(sampleStatement('raiffeisen.xls')), 'old_excel');
  assert.equal(await problemOf('<html><table><tr><td>Data</td></tr></table></html>'), 'old_excel');
  assert.equal(await problemOf(SAMPLE_PDF), 'unknown_format');
  const tooLarge = await sendStatement(admin, '', Buffer.alloc(5 * 2 ** 20 + 1, 'a'));
  assert.equal(outcomeOf(tooLarge), '413 too_large');
});

test('a small file that would grow huge is refused', async () => {
  assert.equal(await problemOf(workbookWith(() => Buffer.alloc(20 * 2 ** 20, ' '))), 'too_big');

  const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';
  const wide = workbookWith((xml) => Buffer.from(String(xml).replace('</sheetData>', farCell)));
  assert.equal(await problemOf(wide), 'too_big');

  const entities = '<!DOCTYPE d [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;">]><Document';
  const camt = String(sampleStatement('ing-camt053.xml'));
  assert.equal(await problemOf(camt.replace('<Document', entities)), 'xml_entities');
});

test('a damaged file is read or clearly refused, and never breaks the server', async () => {
  const scrap = fc.oneof(
    fc.uint8Array({ maxLength: 8 }),
    fc.constantFrom('"', ';', ',', '\n', '\0', '<', '</Ntry>', '<Amt/>', ':61:', '9'.repeat(30)),
  );
  const cut = fc.record({ at: fc.nat(), length: fc.constantFrom(0, 1, 7, 90, 1e6), scrap });
  const damage = (bytes, cuts) =>
    cuts.reduce((whole, { at, length, scrap: put }) => {
      const from = at % (whole.length + 1);
      return Buffer.concat([
        whole.subarray(0, from),
        Buffer.from(put),
        whole.subarray(from + length),
      ]);
    }, bytes);

  const names = fc.constantFrom(...Object.keys(SAMPLE_CREDITS), SHEET);
  const cuts = fc.array(cut, { minLength: 1, maxLength: 3 });
  const isAnswered = fc.asyncProperty(names, cuts, async (name, some) => {
    const file =
      name === SHEET
        ? workbookWith((xml) => damage(xml, some))
        : damage(sampleStatement(name), some);
    const answer = await sendStatement(admin, '', file);
    assert.match(outcomeOf(answer), /^(200|400 statement_unreadable)$/);
  });
  await fc.assert(isAnswered, { seed: 940, numRuns: 200 });
});
