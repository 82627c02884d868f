import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { jsonSql, jsonTextSql, plain, plainOrNull } from '../src/lib/json-sql.js';
import { startApi } from './support/api.js';

const { db } = await startApi();

const FIELDS = {
  id: plain('$1::uuid'),
  name: '$2::text',
  flat: { sql: 'array[$2]', paidOn: plainOrNull('$3::date') },
};

const typed = fc.string({ unit: fc.constantFrom(...'"\'\\\n\t{},ș😀a') });

test('a row reads the same in a list as alone, whatever was typed into it', async () => {
  async function readsTheSame(id, name, paidOn) {
    const { alone, listed } = await db.row(
      `select ${jsonSql(FIELDS)} as alone, ${jsonTextSql(FIELDS)} as listed`,
      [id, name, paidOn],
    );
    const expected = { id, name, flat: { sql: [name], paidOn } };
    assert.deepEqual([JSON.parse(alone), JSON.parse(listed)], [expected, expected]);
  }
  const days = fc.constantFrom('2027-01-31', null);
  await fc.assert(fc.asyncProperty(fc.uuid(), fc.option(typed), days, readsTheSame), { seed: 7 });
});
