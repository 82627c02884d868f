import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { MEMBER_FILTERS } from '@ograda/shared/memberships';
import { DAY, HOUR, MINUTE } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf } from './support/client.js';
import { parkingSteps, postPlate } from './support/parking.js';
import { recordCash } from './support/payments.js';

const typed = new URL('../../shared/test/fixtures/typed.json', import.meta.url);
const { searchFinds } = JSON.parse(readFileSync(typed));

const api = await startApi();
const { clock, gate, newAdmin, newPending, newResident } = api;

const list = (admin, query) =>
  admin.read(`/associations/${admin.associationId}/memberships?${new URLSearchParams(query)}`);
const namesIn = async (admin, query) =>
  (await list(admin, query)).items.map(({ user }) => user.name);

test('members are paged by name, whatever its accents, and follow a change of name', async () => {
  const admin = await newAdmin({ name: 'Zoe' });
  for (const name of ['Ștefan', 'ana', 'Tudor', 'Sorin', 'Sorin'])
    await newPending(admin, { name });
  await bodyOf(admin.patch('/me', { name: 'Bianca' }));

  const first = await list(admin, { limit: 3 });
  const last = await list(admin, { limit: 3, cursor: first.next });
  assert.deepEqual(
    [...first.items, ...last.items].map(({ user }) => user.name),
    ['ana', 'Bianca', 'Sorin', 'Sorin', 'Ștefan', 'Tudor'],
  );
  assert.equal(last.next, null);
});

test('a search finds a member by name, flat, phone or plate, as people type them', async () => {
  const admin = await newAdmin();
  const profile = { name: 'Ștefan Țăranu', phone: '+40751987000', unitLabel: 'Sc. B, ap. 17' };
  await bodyOf(postPlate(await newResident(admin, profile), 'B123ABC'));
  await bodyOf(postPlate(await newResident(admin, { unitLabel: 'Sc. C, ap. 170' }), 'IS17XYZ'));

  const more = ['17', 'Ap. 017', 'scara B', 'B/17', '0751 987', '+40 751', '0040751987000'];
  for (const q of [...Object.values(searchFinds).flat(), ...more]) {
    assert.deepEqual(await namesIn(admin, { q }), [profile.name], q);
  }
  for (const q of ['%', '_', '\\', 'sc. C, ap. 17']) {
    assert.deepEqual(await namesIn(admin, { q }), [], q);
  }
});

test('each filter holds whom it should, with its count and the reason to call', async () => {
  const admin = await newAdmin({ name: 'Hired' });
  const resident = (name, unitLabel) => newResident(admin, { name, unitLabel });
  await recordCash(admin, await resident('Expired'), 1);
  await recordCash(admin, await resident('Paid', 'Ap. 2'), 12);
  await resident('Flatmate', '2');
  await bodyOf(admin.delete(`/memberships/${(await resident('Gone')).membershipId}`));
  clock.advance(26 * DAY);
  await newPending(admin, { name: 'Waiting long' });
  clock.advance(2 * HOUR);
  await newPending(admin, { name: 'Waiting' });
  clock.advance(7 * DAY - HOUR);
  gate.answerPlate(admin.associationId, 'CJ07MRA', 'not_recognised');
  await bodyOf(postPlate(await resident('Locked out'), 'CJ07MRA'));
  await parkingSteps(api).letGateLearn();

  const expected = {
    needs_contact: ['Expired', 'Locked out', 'Waiting long'],
    pending: ['Waiting', 'Waiting long'],
    expired: ['Expired'],
    never_paid: ['Locked out'],
    subscription_valid: ['Paid'],
    active: ['Hired', 'Locked out', 'Waiting', 'Waiting long'],
  };
  const { members } = await admin.read(`/associations/${admin.associationId}/summary`);
  for (const filter of MEMBER_FILTERS) {
    assert.deepEqual(await namesIn(admin, { filter }), expected[filter], filter);
    assert.equal(members[filter], expected[filter].length, filter);
  }
  assert.equal(members.all, 7);
  for (const listed of (await list(admin, {})).items) {
    const alone = await admin.read(`/memberships/${listed.id}`);
    assert.deepEqual(alone, { ...listed, flatmates: alone.flatmates });
  }
  assert.deepEqual(
    (await list(admin, { filter: 'needs_contact' })).items.map((row) => row.contactReasons),
    [['subscription_expired'], ['plate_not_recognised'], ['pending_long']],
  );
});

test('opening an association marks the member active, at most hourly', async () => {
  const admin = await newAdmin();
  const member = await newResident(admin);
  const seen = new Set();
  for (const minutes of [0, 59, 2]) {
    clock.advance(minutes * MINUTE);
    await member.read(`/associations/${member.associationId}`);
    seen.add((await admin.read(`/memberships/${member.membershipId}`)).lastActiveAt);
    assert.equal(seen.size, minutes === 2 ? 2 : 1);
  }
});
