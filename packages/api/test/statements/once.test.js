import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { startApi } from '../support/api.js';
import { bodyOf } from '../support/client.js';
import { orderPayment, startTransfer } from '../support/payments.js';
import { confirmStatement, statementOf } from '../support/statements.js';

const api = await startApi();
api.clock.set('2027-01-31T10:00:00Z');

const day = fc.integer({ min: 10, max: 20 });
const arrival = fc.record({ day, months: fc.constantFrom(1, 2), byHand: fc.boolean() });
const upload = fc.record({ from: day, days: fc.nat(8), wording: fc.constantFrom('OP', '/ROC/') });
const WHOLE_MONTH = { from: 1, days: 30, wording: 'OP' };

test('whichever statements come in whatever order, the books hold what the bank does', async () => {
  const booksAgree = fc.asyncProperty(
    fc.array(arrival, { minLength: 1, maxLength: 7 }),
    fc.array(upload, { maxLength: 5 }),
    async (arrivals, uploads) => {
      const admin = await api.newAdmin();
      const { id, reference } = await startTransfer(admin);
      await bodyOf(admin.post(`/payments/${id}/cancel`));
      for (const { months } of arrivals.filter(({ byHand }) => byHand)) {
        await bodyOf(orderPayment(admin, { months, received: true }));
      }

      for (const { from, days, wording } of [...uploads, WHOLE_MONTH, ...uploads]) {
        const lines = arrivals
          .filter((each) => each.day >= from && each.day <= from + days)
          .map((each) => [`2027-01-${each.day}`, each.months * 50, wording + reference]);
        if (lines.length > 0) await confirmStatement(admin, statementOf(lines));
      }

      const { items } = await admin.read(
        `/associations/${admin.associationId}/payments?status=succeeded`,
      );
      const monthsOf = (payments) => payments.map(({ months }) => months).sort();
      assert.deepEqual(monthsOf(items), monthsOf(arrivals));
    },
  );
  const newestFirst = [15, 11, 10].map((each) => ({ day: each, months: 1 }));
  const examples = [[newestFirst, [{ ...WHOLE_MONTH, wording: '/ROC/' }]]];
  await fc.assert(booksAgree, { seed: 53, numRuns: 15, examples });
});
