import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { furnishHousehold } from './support/household.js';
import { parkingSteps } from './support/parking.js';

const api = await startApi();
const { anonymous, appleId, db, newAdmin, newPending, signIn, storedFiles } = api;
const { heldFor, letGateLearn, letPass } = parkingSteps(api);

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
