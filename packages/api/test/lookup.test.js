import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { parkingSteps, postPlate } from './support/parking.js';

const api = await startApi();
const { clock, gate, newAdmin, newResident, runJobs } = api;
const { askGate, enterAtConsole, issuePass, letGateLearn, letPass } = parkingSteps(api);
const admin = await newAdmin();

const lookupPath = (number) =>
  `/associations/${admin.associationId}/plate-lookup?number=${encodeURIComponent(number)}`;
const lookUp = (number) => admin.read(lookupPath(number));

async function verdictOn(number) {
  const { opens, reason } = await lookUp(number);
  return [opens, reason];
}

test("a member's car is found however it is typed, with its owner and the gate's answer", async () => {
  const ana = await newResident(admin);
  await postPlate(ana, 'B123ABC');
  assert.deepEqual(await verdictOn('B123ABC'), [false, 'checking']);

  await letGateLearn();
  const { membership, ...found } = await lookUp('в-123 авс');
  assert.deepEqual(found, { number: 'B123ABC', opens: true, reason: 'resident', similar: [] });
  assert.deepEqual([membership.id, membership.user.phone], [ana.membershipId, ana.phone]);

  gate.answerPlate(admin.associationId, 'B123ABC', 'not_recognised');
  await askGate(admin);
  assert.deepEqual(await verdictOn('B123ABC'), [false, 'not_recognised']);
});

test("a guest's car follows its pass by the clock, and names the host", async () => {
  const host = await newResident(admin);
  const first = await issuePass(host, 'IS44DAN', 1, 2);
  assert.deepEqual(await verdictOn('IS44DAN'), [false, 'pass_scheduled']);
  await letPass(HOUR);
  await letGateLearn();
  assert.deepEqual(await verdictOn('IS44DAN'), [true, 'guest']);

  clock.advance(HOUR);
  const { reason, membership, pass } = await lookUp('IS44DAN');
  assert.deepEqual([reason, membership.id, pass.id], ['pass_expired', host.membershipId, first.id]);

  const second = await issuePass(host, 'IS44DAN', 0, 2);
  await host.post(`/passes/${second.id}/revoke`);
  assert.deepEqual(await verdictOn('IS44DAN'), [false, 'pass_revoked']);
});

test('a car that the gate lets in with no reason in Ograda is shown as such', async (t) => {
  await enterAtConsole(admin, 'B112SMU');
  const { id } = await bodyOf(postPlate(admin, 'CJ10OLD'));
  await letGateLearn();
  assert.deepEqual(await verdictOn('B112SMU'), [true, 'entered_elsewhere']);

  t.after(() => gate.answerAll('recognised'));
  gate.answerAll('down');
  await admin.delete(`/plates/${id}`);
  await runJobs();
  assert.deepEqual(await verdictOn('CJ10OLD'), [true, 'not_removed_yet']);
});

test("an unknown car comes with this association's plates one character away", async () => {
  const ana = await newResident(admin, { unitLabel: 'Ap. 61' });
  for (const number of ['TM50XYW', 'TM500XYZ', 'TM51XYW']) await postPlate(ana, number);
  for (const number of ['TM50XY', 'TM50XY', 'TM50XYW']) await issuePass(ana, number, 0, 1);
  const elsewhere = await newAdmin();
  for (const number of ['TM50XYZ', 'TM50XYA']) await postPlate(elsewhere, number);

  const holder = { name: 'Ana Pop', unitLabel: 'Ap. 61' };
  assert.deepEqual(await lookUp('TM50XYZ'), {
    number: 'TM50XYZ',
    opens: false,
    reason: 'unknown',
    similar: [
      { number: 'TM500XYZ', isGuest: false, ...holder },
      { number: 'TM50XY', isGuest: true, ...holder },
      { number: 'TM50XYW', isGuest: false, ...holder },
    ],
  });
});

test('a resident cannot look a car up, and half a plate is refused', async () => {
  const ana = await newResident(admin);
  assert.equal(outcomeOf(await ana.get(lookupPath('B123ABC'))), '403 not_allowed');
  assert.deepEqual((await admin.get(lookupPath('B12'))).body.error.fields, {
    number: 'plate_format',
  });
});
