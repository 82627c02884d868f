import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../support/api.js';
import { bodyOf, outcomeOf } from '../support/client.js';
import { orderPayment, startTransfer, validToOf } from '../support/payments.js';
import {
  confirmStatement,
  previewStatement,
  sendStatement,
  statementOf,
} from '../support/statements.js';

const api = await startApi();

const setDay = (day) => api.clock.set(`2027-${day}T10:00:00Z`);
const linesOf = (...lines) => statementOf(lines.map(([day, ...rest]) => [`2027-${day}`, ...rest]));
const matchesIn = async (admin, file) =>
  (await previewStatement(admin, file)).map(({ match }) => match);
const settledBy = async (...request) => (await confirmStatement(...request)).settled;
const statusOf = async (admin, { id }) => (await admin.read(`/payments/${id}`)).status;
const record = (admin, file, { membershipId }, fields) =>
  sendStatement(admin, '/record', file, { credit: 0, membershipId, months: 1, ...fields });

/** On 10 January, at 50 RON a month, Ana has started a transfer. */
async function anaStartsTransfer(months = 1) {
  setDay('01-10');
  const admin = await api.newAdmin();
  const ana = await api.newResident(admin, { name: 'Ana Țăranu' });
  const transfer = await startTransfer(ana, { months });
  return { admin, ana, transfer, reference: transfer.reference };
}

test('the preview changes nothing, and one request settles exact lines and renewals', async () => {
  const { admin, ana, reference } = await anaStartsTransfer(3);
  const dan = await api.newResident(admin);
  const file = linesOf(
    ['01-10', 100, `Bogdan ${reference}`],
    ['01-10', 150, reference.toLowerCase().replace(/^(..)(....)/, '$1 $2-')],
    ['01-10', 70, reference],
    ['01-10', 100, (await startTransfer(dan)).reference],
    ['01-10', 50, 'intretinere'],
  );
  const unsettled = ['amount_differs', 'amount_differs', 'none'];
  assert.deepEqual(await matchesIn(admin, file), ['renewal', 'exact', ...unsettled]);
  assert.equal(await validToOf(ana), null);

  const { settled, credits } = await confirmStatement(admin, file);
  assert.equal(settled, 2);
  assert.deepEqual(
    credits.map(({ match }) => match),
    ['already_settled', 'already_settled', ...unsettled],
  );
  assert.deepEqual([await validToOf(ana), await validToOf(dan)], ['2027-06-10', null]);
});

test('identical lines each count once, however many confirm them at once', async () => {
  const { admin, ana, reference } = await anaStartsTransfer();
  const file = linesOf(['01-10', 50, reference], ['01-10', 50, reference]);
  assert.deepEqual(await matchesIn(admin, file), ['exact', 'renewal']);

  const counts = await Promise.all(Array.from({ length: 8 }, () => settledBy(admin, file)));
  assert.deepEqual(counts.sort(), [0, 0, 0, 0, 0, 0, 0, 2]);
  assert.equal(await validToOf(ana), '2027-03-10');
});

test('an overlapping statement adds only its new lines, in another format too', async () => {
  const { admin, ana, reference } = await anaStartsTransfer();
  await confirmStatement(admin, linesOf(['01-10', 50, reference]));
  setDay('02-10');
  assert.equal(
    await settledBy(admin, linesOf(['02-10', 50, reference], ['01-10', 50, reference])),
    1,
  );

  setDay('03-10');
  const movements = ['0110', '0211', '0310'].map(
    (day) => `:61:27${day}C50,00NTRFNONREF\n:86:/ROC/${reference}`,
  );
  const mt940 = Buffer.from([':60F:C270101RON0,', ...movements, ':62F:C270310RON150,'].join('\n'));
  assert.deepEqual(await matchesIn(admin, mt940), [
    'already_settled',
    'already_settled',
    'renewal',
  ]);
  assert.equal(await settledBy(admin, mt940), 1);
  assert.equal(await validToOf(ana), '2027-04-10');
});

test('a late upload renews at the price that was asked, and a standing order at today’s', async () => {
  const { admin, ana, reference } = await anaStartsTransfer(2);
  setDay('03-15');
  await api.runJobs();
  await bodyOf(admin.patch(`/associations/${admin.associationId}`, { pricePerMonthRon: 59.9 }));

  const file = linesOf(
    ['01-11', 100, reference],
    ['03-11', 100, reference],
    ['03-12', 179.7, reference],
    ['03-13', 778.7, reference],
  );
  assert.deepEqual(await matchesIn(admin, file), [
    'renewal',
    'amount_differs',
    'renewal',
    'amount_differs',
  ]);
  await confirmStatement(admin, file);
  assert.equal(await validToOf(ana), '2027-08-15');
});

test('a line that was settled by hand is linked, and the next one is new money', async () => {
  const { admin, ana, transfer, reference } = await anaStartsTransfer();
  await bodyOf(admin.post(`/payments/${transfer.id}/confirm`));
  await bodyOf(orderPayment(admin, { membershipId: ana.membershipId, months: 2, received: true }));

  const file = linesOf(
    ['01-10', 50, reference],
    ['01-08', 100, 'parcare', 'TARANU ANA MARIA'],
    ['01-08', 150, 'apa', 'TARANU ANA MARIA'],
  );
  assert.deepEqual(await matchesIn(admin, file), ['already_settled', 'already_settled', 'none']);
  assert.deepEqual(await matchesIn(admin, linesOf(['02-10', 50, reference])), ['renewal']);
  assert.deepEqual(await matchesIn(admin, linesOf(['01-10', 200, reference])), ['amount_differs']);

  assert.equal(await settledBy(admin, file), 0);
  assert.equal(await validToOf(ana), '2027-04-10');
  assert.deepEqual(await matchesIn(admin, linesOf(['01-12', 50, reference])), ['renewal']);
});

test('money under an old reference settles the transfer that its payer has started', async () => {
  const { admin, ana, reference } = await anaStartsTransfer();
  await confirmStatement(admin, linesOf(['01-10', 50, reference]));
  setDay('02-08');
  const next = await startTransfer(ana);

  await confirmStatement(admin, linesOf(['02-08', 50, reference]));
  assert.equal(await statusOf(admin, next), 'succeeded');
  assert.equal(await validToOf(ana), '2027-03-10');
});

test('lines left out, for two members or from a former member wait for the admin', async () => {
  const { admin, ana, transfer, reference } = await anaStartsTransfer();
  const dan = await api.newResident(admin);
  const dans = (await startTransfer(dan)).reference;
  await bodyOf(ana.post(`/payments/${transfer.id}/cancel`));
  await bodyOf(admin.delete(`/memberships/${dan.membershipId}`));

  const file = linesOf(
    ['01-10', 100, `${reference} ${dans}`],
    ['01-10', 50, dans],
    ['01-10', 300, reference],
  );
  assert.deepEqual(await matchesIn(admin, file), ['amount_differs', 'none', 'renewal']);
  assert.equal(await settledBy(admin, file, { except: '2' }), 0);
});

test('a reversed line is not settled again, but can be recorded for the right member', async () => {
  const { admin, ana, transfer, reference } = await anaStartsTransfer();
  const dan = await api.newResident(admin);
  const file = linesOf(['01-10', 50, reference]);
  await confirmStatement(admin, file);
  assert.equal(outcomeOf(await record(admin, file, dan)), '409 already_decided');

  await bodyOf(admin.post(`/payments/${transfer.id}/reverse`, { reason: 'It was Dan’s' }));
  const { settled, credits } = await confirmStatement(admin, file);
  assert.deepEqual([settled, credits[0].match, credits[0].reversed], [0, 'none', true]);

  const answers = await Promise.all([1, 2, 3].map(() => bodyOf(record(admin, file, dan))));
  assert.deepEqual(answers.map((answer) => answer.settled).sort(), [0, 0, 1]);
  assert.deepEqual([await validToOf(ana), await validToOf(dan)], [null, '2027-02-10']);
  const [reworded] = await previewStatement(admin, linesOf(['01-10', 50, `OP ${reference}`]));
  assert.deepEqual([reworded.match, reworded.member.id], ['already_settled', dan.membershipId]);
});

test('recording for a member with a pending transfer first asks whether it is that one', async () => {
  const { admin, ana, transfer } = await anaStartsTransfer();
  const file = linesOf(['01-10', 50, 'a'], ['01-10', 50, 'b'], ['01-10', 99.5, 'c']);
  assert.equal(outcomeOf(await record(admin, file, ana)), '409 transfer_pending');

  await bodyOf(record(admin, file, ana, { pendingTransfer: 'other' }));
  assert.equal(await statusOf(admin, transfer), 'pending');
  await bodyOf(record(admin, file, ana, { credit: 1, pendingTransfer: 'same' }));
  assert.equal(await statusOf(admin, transfer), 'succeeded');

  const short = await startTransfer(ana, { months: 2 });
  await bodyOf(record(admin, file, ana, { credit: 2, months: 2, pendingTransfer: 'same' }));
  assert.equal(await statusOf(admin, short), 'failed');
  const { items } = await ana.read(`/memberships/${ana.membershipId}/payments`);
  assert.deepEqual([items[0].amountRon, await validToOf(ana)], [99.5, '2027-05-10']);
});

test('a line recorded for someone who was confirmed by hand is linked, not added', async () => {
  const { admin, ana, transfer } = await anaStartsTransfer();
  await bodyOf(admin.post(`/payments/${transfer.id}/confirm`));

  const { settled, credits } = await bodyOf(record(admin, linesOf(['01-10', 50, 'parcare']), ana));
  assert.deepEqual([settled, credits[0].match], [0, 'already_settled']);
  assert.equal(await validToOf(ana), '2027-02-10');
});

test('a line is recorded only for an approved member of this association', async () => {
  const { admin, ana } = await anaStartsTransfer();
  const file = linesOf(['01-10', 50, 'parcare']);
  assert.equal(outcomeOf(await record(admin, file, await api.newAdmin())), '404 not_found');
  assert.equal(
    outcomeOf(await record(admin, file, await api.newPending(admin))),
    '403 proof_needed',
  );
  assert.equal(outcomeOf(await record(admin, file, ana, { credit: 1 })), '400 invalid');
});
