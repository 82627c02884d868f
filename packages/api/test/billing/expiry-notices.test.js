import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createJobRunner } from '../../src/job-runner.js';
import { startApi } from '../support/api.js';
import { noticesOf, noticeTitles } from '../support/notices.js';
import { payForAllFlats, recordCash, subscriptionOf } from '../support/payments.js';

const { clock, mailer, newAdmin, newResident, runJobs, services } = await startApi();
const secondWorker = await createJobRunner(services);
let admin, ana;

// Paid until 10 April, when Bucharest is three hours ahead of UTC.
beforeEach(async () => {
  clock.set('2027-03-10T10:00:00Z');
  admin = await newAdmin({ association: { unitLabel: '1' } });
  ana = await newResident(admin);
  await recordCash(admin, ana);
});

async function titlesAt(moment, person = ana) {
  clock.set(moment);
  await Promise.all([runJobs(), secondWorker.drain()]);
  return noticeTitles(person, 'sub_');
}

test('two workers send each notice once, from 09:00: 7 days before, 1 day before and on the day', async () => {
  const all = [
    'Parking subscription ends soon',
    'Parking subscription ends tomorrow',
    'Parking subscription ends today',
  ];
  const sentBy = {
    '2027-04-03T05:59:00Z': 0,
    '2027-04-03T06:00:00Z': 1,
    '2027-04-08T20:00:00Z': 1,
    '2027-04-09T05:59:00Z': 1,
    '2027-04-09T06:00:00Z': 2,
    '2027-04-10T06:00:00Z': 3,
    '2027-04-11T06:00:00Z': 3,
  };
  for (const [moment, count] of Object.entries(sentBy)) {
    assert.deepEqual(await titlesAt(moment), all.slice(0, count), moment);
  }

  const { id } = await subscriptionOf(ana);
  assert.deepEqual(
    (await noticesOf(ana, 'sub_')).map(({ kind, refId }) => [kind, refId]),
    ['sub_expiring', 'sub_expiring', 'sub_expired'].map((kind) => [kind, id]),
  );
  assert.equal(
    mailer.messagesTo(ana.email).filter(({ text }) => /10 April 2027/.test(text)).length,
    3,
  );
  assert.deepEqual(await noticesOf(admin, 'sub_'), []);
});

test("after downtime only the latest notice is sent, worded for that day in the reader's language", async () => {
  await ana.patch('/me', { locale: 'ro' });
  assert.deepEqual(await titlesAt('2027-04-12T08:00:00Z'), ['Abonamentul de parcare a expirat']);
  assert.equal(
    (await noticesOf(ana, 'sub_'))[0].text,
    'Parcarea a fost plătită până pe 10 aprilie 2027. Puteți plăti lunile următoare în secțiunea „Parcare”.',
  );
});

test('a renewal stops the notices, and an end date that comes back is not announced twice', async () => {
  await titlesAt('2027-04-03T08:00:00Z');
  const { id } = await recordCash(admin, ana);
  await admin.post(`/payments/${id}/reverse`, { reason: 'Wrong member' });
  assert.equal((await titlesAt('2027-04-04T08:00:00Z')).length, 1);

  await recordCash(admin, ana);
  assert.equal((await titlesAt('2027-04-10T08:00:00Z')).length, 1);
  assert.equal((await titlesAt('2027-05-03T08:00:00Z')).length, 2);
});

test('someone who has left hears nothing', async () => {
  await ana.delete(`/memberships/${ana.membershipId}`);
  assert.deepEqual(await titlesAt('2027-04-10T08:00:00Z'), []);
});

test('under collective billing an admin gets one notice per date, not one per resident', async () => {
  await admin.patch(`/associations/${admin.associationId}`, { billingMode: 'collective' });
  const neighbours = await Promise.all([newResident(admin), newResident(admin)]);
  await payForAllFlats(admin, { uncoveredOnly: true });

  for (const person of [admin, ana, ...neighbours]) {
    assert.deepEqual(await titlesAt('2027-04-03T08:00:00Z', person), [
      'Parking subscription ends soon',
    ]);
  }
  assert.equal((await noticesOf(admin, 'sub_'))[0].refId, admin.associationId);
});

test('a newcomer hears nothing of paid time that ended before they came', async () => {
  await admin.patch(`/associations/${admin.associationId}`, { billingMode: 'collective' });
  await payForAllFlats(admin);
  clock.set('2027-04-10T08:00:00Z');
  const justInTime = await newResident(admin, { unitLabel: '1' });
  assert.deepEqual(await titlesAt('2027-04-10T09:00:00Z', justInTime), [
    'Parking subscription ends today',
  ]);

  clock.set('2027-07-01T08:00:00Z');
  const newcomer = await newResident(admin, { unitLabel: '1' });
  await admin.patch(`/memberships/${newcomer.membershipId}`, { unitLabel: 'Ap. 1' });
  assert.deepEqual(await titlesAt('2027-07-01T09:00:00Z', newcomer), []);
});
