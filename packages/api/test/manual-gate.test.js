import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { noticeTitles } from './support/notices.js';
import { gateList, gatePath, labelsOf, parkingSteps, postPlate } from './support/parking.js';

const api = await startApi();
const { gate, mailer, newAdmin, newResident, runJobs } = api;
const { askGate, enterAtConsole, heldFor, issuePass, letGateLearn, letPass, letRoutineVisitCome } =
  parkingSteps(api);

async function manualSite() {
  const admin = await newAdmin();
  gate.setConnected(admin.associationId, false);
  await runJobs();
  return { admin, ana: await newResident(admin) };
}

const tick = (admin, number, answer = 'recognised') =>
  admin.put(`${gatePath(admin)}/plates/${number}`, { answer });

const undo = (admin, number) => admin.delete(`${gatePath(admin)}/plates/${number}/tick`);

async function addAndWait(member, number) {
  const plate = await bodyOf(postPlate(member, number));
  await runJobs();
  return plate;
}

const tasksOf = async (admin) =>
  (await admin.read(`/associations/${admin.associationId}/summary`)).waiting.gate;

test('a resident can see that the gate is manual before adding anything', async () => {
  const { ana } = await manualSite();
  assert.equal((await ana.read('/me/memberships')).items[0].association.manualGate, true);
});

test("the admin's tick is the gate's answer, and a deleted plate is listed until it is off", async () => {
  const { admin, ana } = await manualSite();
  const { id } = await addAndWait(ana, 'B123ABC');
  assert.deepEqual([await gateList(admin, 'to_add'), await tasksOf(admin)], [['B123ABC'], 1]);

  await bodyOf(tick(admin, 'B123ABC'));
  assert.deepEqual([await gateList(admin, 'to_add'), await tasksOf(admin)], [[], 0]);
  await runJobs();
  assert.deepEqual(await labelsOf(ana), { B123ABC: 'recognised' });

  await ana.delete(`/plates/${id}`);
  await letPass(DAY);
  assert.deepEqual([await gateList(admin, 'to_remove'), await tasksOf(admin)], [['B123ABC'], 1]);
  assert.deepEqual(await noticeTitles(admin, 'gate'), [
    'A plate to enter at the gate',
    'A plate to take off the gate',
  ]);
  await bodyOf(admin.delete(`${gatePath(admin)}/plates/B123ABC`));
  await runJobs();
  assert.deepEqual((await admin.read(gatePath(admin))).counts, {
    to_add: 0,
    to_remove: 0,
    foreign: 0,
    ticked: 1,
  });
  assert.deepEqual(await noticeTitles(admin, 'gate'), []);
});

test('a plate that the barrier refuses is not recognised, and Try again asks the admin anew', async () => {
  const { admin, ana } = await manualSite();
  const { id } = await addAndWait(ana, 'B10REF');
  await tick(admin, 'B10REF', 'not_recognised');
  await runJobs();
  assert.deepEqual([await labelsOf(ana), await tasksOf(admin)], [{ B10REF: 'not_recognised' }, 0]);

  await ana.post(`/plates/${id}/retry`);
  await runJobs();
  assert.deepEqual([await labelsOf(ana), await tasksOf(admin)], [{ B10REF: 'checking' }, 1]);
});

test('a ticked plate that is checked again needs a new tick, and still has to be taken off', async () => {
  const { admin, ana } = await manualSite();
  const { id } = await addAndWait(ana, 'B15AGN');
  await tick(admin, 'B15AGN');
  const { items } = await admin.read(`/memberships/${ana.membershipId}/history`);
  assert.equal(items[0].text, 'B 15 AGN entered at the gate');

  await ana.post(`/plates/${id}/retry`);
  await runJobs();
  assert.deepEqual(await gateList(admin, 'to_add'), ['B15AGN']);
  await ana.delete(`/plates/${id}`);
  await runJobs();
  assert.deepEqual(await gateList(admin, 'to_remove'), ['B15AGN']);
});

test('a plate deleted before its tick is withdrawn, and a late tick lists it to be taken off', async () => {
  const { admin, ana } = await manualSite();
  const { id } = await addAndWait(ana, 'B20LAT');
  await ana.delete(`/plates/${id}`);
  await runJobs();
  assert.equal(await tasksOf(admin), 0);

  await bodyOf(tick(admin, 'B20LAT'));
  await letPass(2 * HOUR);
  assert.deepEqual(await gateList(admin, 'to_remove'), ['B20LAT']);
});

test('a pass is listed and mailed as soon as it is made, and is not overdue before it starts', async () => {
  const { admin, ana } = await manualSite();
  const { id, startsAt, endsAt } = await issuePass(ana, 'IS44DAN', 72, 74);
  await runJobs();
  assert.match((await mailer.messagesTo(admin.email))[0].text, /enter IS 44 DAN at the gate/);

  await letPass(2 * DAY);
  const [entry] = (await admin.read(`${gatePath(admin)}/plates`)).items;
  assert.deepEqual(
    [entry.gateState, entry.member.id, entry.pass],
    ['checking', ana.membershipId, { id, guestName: 'Dan', startsAt, endsAt }],
  );

  await tick(admin, 'IS44DAN');
  await letPass(2 * DAY);
  assert.deepEqual(await gateList(admin, 'to_remove'), ['IS44DAN']);
});

test('an admin is not notified of a plate that they added themselves', async () => {
  const { admin } = await manualSite();
  await addAndWait(admin, 'B30OWN');
  assert.deepEqual([await tasksOf(admin), await noticeTitles(admin, 'gate')], [1, []]);
});

test('a manual gate keeps working while the access system is down', async (t) => {
  const { admin, ana } = await manualSite();
  t.after(() => gate.answerAll('recognised'));
  gate.answerAll('down');
  await addAndWait(ana, 'B40DWN');
  await tick(admin, 'B40DWN');
  await letPass(HOUR);
  assert.deepEqual(await labelsOf(ana), { B40DWN: 'recognised' });
  assert.equal((await admin.read(gatePath(admin))).silentSince, null);
});

test('once the barrier is connected it gets every plate, and ticks are refused', async () => {
  const { admin, ana } = await manualSite();
  await addAndWait(ana, 'B50CON');
  gate.setConnected(admin.associationId, true);
  await letRoutineVisitCome();
  await letGateLearn();
  assert.deepEqual([heldFor(admin), await labelsOf(ana)], [['B50CON'], { B50CON: 'recognised' }]);
  assert.equal(outcomeOf(await tick(admin, 'B50CON', 'not_recognised')), '403 not_allowed');
  assert.equal(outcomeOf(await admin.delete(`${gatePath(admin)}/plates/B50CON`)), '404 not_found');
});

test('a barrier that is disconnected for a day keeps its plates, and catches up afterwards', async () => {
  const admin = await newAdmin();
  await enterAtConsole(admin, 'B112SMU');
  await postPlate(admin, 'B55KEP');
  const { id } = await addAndWait(admin, 'B55DEL');
  await letGateLearn();

  gate.setConnected(admin.associationId, false);
  await admin.delete(`/plates/${id}`);
  await letPass(DAY);
  assert.deepEqual(await labelsOf(admin), { B55KEP: 'recognised' });
  assert.deepEqual([await gateList(admin, 'to_remove'), await tasksOf(admin)], [['B55DEL'], 1]);

  gate.setConnected(admin.associationId, true);
  await askGate(admin);
  assert.deepEqual(heldFor(admin), ['B112SMU', 'B55KEP']);
});

test('only a plate that was asked for can be ticked, and the list pages by number', async () => {
  const { admin, ana } = await manualSite();
  for (const number of ['B99NON', '%00'])
    assert.equal(outcomeOf(await tick(admin, number)), '404 not_found');

  for (const number of ['B63PAG', 'B61PAG', 'B62PAG']) await addAndWait(ana, number);
  const first = await admin.read(`${gatePath(admin)}/plates?limit=2`);
  const second = await admin.read(`${gatePath(admin)}/plates?limit=2&cursor=${first.next}`);
  const numbers = [...first.items, ...second.items].map(({ number }) => number);
  assert.deepEqual([numbers, second.next], [['B61PAG', 'B62PAG', 'B63PAG'], null]);
});

test('each kind of tick can be undone, once, and the plate is back on its list', async () => {
  const { admin, ana } = await manualSite();
  const { id } = await addAndWait(ana, 'B70UND');
  for (const answer of ['not_recognised', 'recognised']) {
    await tick(admin, 'B70UND', answer);
    await letRoutineVisitCome();
    assert.deepEqual(await gateList(admin, 'ticked'), ['B70UND']);
    await bodyOf(undo(admin, 'B70UND'));
    assert.deepEqual(await gateList(admin, 'to_add'), ['B70UND']);
    await runJobs();
    assert.deepEqual([await labelsOf(ana), await tasksOf(admin)], [{ B70UND: 'checking' }, 1]);
  }
  const { items } = await admin.read(`/memberships/${ana.membershipId}/history`);
  assert.equal(items[0].text, 'B 70 UND put back on the list to enter at the gate');

  await tick(admin, 'B70UND');
  await ana.delete(`/plates/${id}`);
  await runJobs();
  await bodyOf(admin.delete(`${gatePath(admin)}/plates/B70UND`));
  await letRoutineVisitCome();
  await bodyOf(undo(admin, 'B70UND'));
  assert.equal(outcomeOf(await undo(admin, 'B70UND')), '404 not_found');
  await letPass(DAY);
  assert.deepEqual(await gateList(admin, 'to_remove'), ['B70UND']);
});

test('after an undo, a plate has to be taken off only if an earlier tick entered it', async () => {
  const { admin, ana } = await manualSite();
  const pass = await issuePass(ana, 'IS71DAN', 0, 2);
  const { id } = await addAndWait(ana, 'B71UND');
  await tick(admin, 'B71UND');
  await ana.post(`/plates/${id}/retry`);
  await runJobs();
  for (const number of ['B71UND', 'IS71DAN']) {
    await Promise.all([tick(admin, number), tick(admin, number)]);
    await bodyOf(undo(admin, number));
  }
  await ana.delete(`/plates/${id}`);
  await ana.post(`/passes/${pass.id}/revoke`);
  await runJobs();
  assert.deepEqual(await gateList(admin, 'to_remove'), ['B71UND']);
});

test('a tick stands after an hour, or once the plate has been asked for again', async () => {
  const { admin, ana } = await manualSite();
  const { id } = await addAndWait(ana, 'B72UND');
  await tick(admin, 'B72UND', 'not_recognised');
  await ana.post(`/plates/${id}/retry`);
  await runJobs();
  assert.deepEqual(await gateList(admin, 'ticked'), []);

  await tick(admin, 'B72UND');
  await letPass(HOUR);
  assert.equal(outcomeOf(await undo(admin, 'B72UND')), '404 not_found');
});
