import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { furnishHousehold } from './support/household.js';
import { noticeTexts } from './support/notices.js';
import { gateList, gatePath, parkingSteps, postPlate } from './support/parking.js';

const api = await startApi();
const {
  anonymous,
  appleId,
  db,
  gate,
  newAdmin,
  newPending,
  newResident,
  runJobs,
  signIn,
  storedFiles,
} = api;
const { enterAtConsole, heldFor, issuePass, letGateLearn, letPass } = parkingSteps(api);

async function everythingStored() {
  const tables = await db.column(`select tablename from pg_tables where schemaname = 'public'`);
  const rows = await Promise.all(tables.map((name) => db.column(`select t::text from ${name} t`)));
  return rows.flat().join('\n').toLowerCase();
}

function linkApple({ email }, sub) {
  const identityToken = appleId.issueToken({ sub, email, nonce: 'n' });
  return bodyOf(
    anonymous.post('/auth/apple', { identityToken, nonce: 'n', authorizationCode: 'c' }),
  );
}

test('deleting an account leaves its payments in the books, and no trace of the person', async () => {
  const profile = { name: 'Elena Neagu', phone: '+40751000111', email: 'elena@example.ro' };
  const { admin, resident } = await furnishHousehold(api, profile);
  await linkApple(resident, 'apple-1');
  await letGateLearn();
  assert.deepEqual(heldFor(admin), ['B123ABC', 'IS44DAN']);

  await bodyOf(resident.delete('/me'));
  assert.equal((await resident.get('/me')).status, 401);
  await letPass(DAY);
  assert.deepEqual([heldFor(admin), await storedFiles()], [[], []]);
  assert.deepEqual(appleId.revoked, ['refresh-c']);

  const stored = await everythingStored();
  const traces = 'elena 751000111 apple-1 refresh-c b123abc is44dan musafir ramp flickers';
  for (const trace of traces.split(' ')) assert.ok(!stored.includes(trace), trace);

  const { items } = await admin.read(`/associations/${admin.associationId}/payments`);
  assert.deepEqual(
    items.map(({ status, amountRon }) => `${status} ${amountRon}`),
    ['failed 50', 'succeeded 50'],
  );
  assert.notEqual((await signIn({ email: profile.email })).id, resident.id);
});

async function takeOffGate(admin, number) {
  await bodyOf(admin.delete(`${gatePath(admin)}/plates/${number}`));
  await runJobs();
}

test("at a manual gate, a deleted account's plate is named only until it is taken off", async () => {
  const admin = await newAdmin();
  gate.setConnected(admin.associationId, false);
  const [leaver, neighbour] = [await newResident(admin), await newResident(admin)];
  for (const step of [
    () => bodyOf(postPlate(neighbour, 'CJ10STA')),
    () => bodyOf(postPlate(leaver, 'CJ11OWN')),
    () => bodyOf(admin.put(`${gatePath(admin)}/plates/CJ11OWN`, { answer: 'recognised' })),
    () => issuePass(leaver, 'CJ12GST', 0, 2),
    () => bodyOf(leaver.delete('/me')),
  ]) {
    await step();
    await runJobs();
  }
  const named = async () => new Set((await noticeTexts(admin)).join().match(/CJ \d+ \w+/g));
  assert.deepEqual(await named(), new Set(['CJ 10 STA', 'CJ 11 OWN']));
  assert.deepEqual(await gateList(admin, 'to_remove'), ['CJ11OWN']);

  await takeOffGate(admin, 'CJ11OWN');
  assert.deepEqual(await named(), new Set(['CJ 10 STA']));
  await letPass(DAY);
  assert.doesNotMatch(await everythingStored(), /cj11own|cj12gst/);
});

test("of the entries taken off a gate, the history names no guest's and no deleted account's", async () => {
  const admin = await newAdmin();
  const leaver = await newResident(admin);
  for (const number of ['TM10AMB', 'TM11OLD', 'TM12OWN', 'TM13GST'])
    await enterAtConsole(admin, number);
  const { id } = await bodyOf(postPlate(leaver, 'TM11OLD'));
  await bodyOf(leaver.delete(`/plates/${id}`));
  await bodyOf(postPlate(leaver, 'TM12OWN'));
  await issuePass(leaver, 'TM13GST', 0, 2);
  await letPass(DAY);

  async function removals() {
    const { items } = await admin.read(`/associations/${admin.associationId}/history`);
    return items
      .filter(({ action }) => action === 'gate_removed')
      .map(({ text }) => text.replace(' taken off the gate', ''));
  }
  for (const number of ['TM10AMB', 'TM11OLD', 'TM13GST']) await takeOffGate(admin, number);
  assert.deepEqual(await removals(), ['A plate', 'TM 11 OLD', 'TM 10 AMB']);

  await bodyOf(leaver.delete('/me'));
  await runJobs();
  await takeOffGate(admin, 'TM12OWN');
  assert.deepEqual(await removals(), ['A plate', 'A plate', 'A plate', 'TM 10 AMB']);
  await letPass(DAY);
  assert.doesNotMatch(await everythingStored(), /tm11old|tm12own|tm13gst/);
});

test('the last admin deletes their account only once nobody else is left', async () => {
  const admin = await newAdmin();
  const pending = await newPending(admin);
  assert.equal(outcomeOf(await admin.delete('/me')), '409 last_admin');

  await bodyOf(admin.delete(`/memberships/${pending.membershipId}`));
  await bodyOf(admin.delete('/me'));
  const joined = await pending.post('/memberships', { code: admin.inviteCode });
  assert.equal(outcomeOf(joined), '400 code_not_valid');
});

test("the export holds all of the user's own things, and nothing of anyone else", async () => {
  const { admin, resident } = await furnishHousehold(api);
  await bodyOf(resident.put('/me/push-tokens', { token: 'device', platform: 'ios' }));
  await linkApple(resident, 'apple-2');
  const { user, announcements, ...sections } = await resident.read('/me/export');

  assert.deepEqual([user.email, announcements], [resident.email, []]);
  for (const [name, rows] of Object.entries(sections)) assert.ok(rows.length > 0, name);
  for (const path of [sections.documents[0].filePath, ...sections.tickets[0].photoPaths]) {
    assert.equal((await resident.get(path)).status, 200);
  }
  for (const other of [admin.id, admin.membershipId, admin.name]) {
    assert.ok(!JSON.stringify(sections).includes(other), other);
  }
});

test("an admin's export lists what they did to others, but without the details", async () => {
  const { admin, resident } = await furnishHousehold(api);
  for (const { membershipId } of [resident, admin]) {
    await bodyOf(admin.patch(`/memberships/${membershipId}`, { unitLabel: 'Ap. 90' }));
  }
  const [theirs, own] = (await admin.read('/me/export')).history.slice(-2);
  assert.deepEqual([theirs.action, theirs.isOwn, theirs.details], [own.action, true, null]);
  assert.match(JSON.stringify(own.details), /Ap\. 90/);
});

test('the profile takes a phone as it is typed, and keeps what is not sent', async () => {
  const user = await signIn({ name: 'Ana Pop', locale: 'ru' });
  const { name, phone, locale } = await bodyOf(user.patch('/me', { phone: '(0232) 987 654' }));
  assert.deepEqual([name, phone, locale], ['Ana Pop', '+40232987654', 'ru']);
});
