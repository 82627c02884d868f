import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { HOUR } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';

const { url, clock, newAdmin, newPending, newResident } = await startApi();

const pathOf = (member) => `/memberships/${member.membershipId}`;

async function newDeputy(admin) {
  const deputy = await newResident(admin);
  await bodyOf(admin.patch(pathOf(deputy), { role: 'admin' }));
  return deputy;
}

test('a resident changes only their flat, and only while pending', async () => {
  const admin = await newAdmin();
  const member = await newPending(admin);
  const change = async (body) => outcomeOf(await member.patch(pathOf(member), body));
  assert.equal(await change({ unitLabel: 'Ap. 5' }), '200');
  assert.equal(await change({ status: 'approved' }), '403 not_allowed');

  await bodyOf(admin.patch(pathOf(member), { status: 'approved' }));
  assert.equal(await change({ unitLabel: 'Ap. 6' }), '403 not_allowed');
  assert.equal(await change({ role: 'admin' }), '403 not_allowed');
});

test('the admin sees who else lives in a flat, and a newcomer does not', async () => {
  const admin = await newAdmin();
  await newResident(admin, { name: 'Former Tenant', unitLabel: 'bl. A2, sc. B, et. 4, ap. 17' });
  await newResident(admin, { unitLabel: 'bl. A2, sc. C, ap. 17' });
  const newcomer = await newPending(admin, { unitLabel: 'A2/B/17' });

  const namesFor = async (reader) =>
    (await reader.read(pathOf(newcomer))).flatmates.map(({ name }) => name);
  assert.deepEqual(await namesFor(admin), ['Former Tenant']);
  assert.deepEqual(await namesFor(newcomer), []);
});

test('only an approved member becomes an admin, and only a pending one is declined', async () => {
  const admin = await newAdmin();
  const [pending, resident] = await Promise.all([newPending(admin), newResident(admin)]);
  const change = async (member, body) => outcomeOf(await admin.patch(pathOf(member), body));
  assert.equal(await change(pending, { role: 'admin' }), '403 proof_needed');
  assert.equal(await change(resident, { status: 'rejected' }), '409 already_decided');

  assert.equal(await change(pending, { status: 'rejected' }), '200');
  assert.equal(await change(pending, { status: 'approved' }), '409 already_decided');
  assert.equal((await pending.read('/notifications')).items[0].title, 'Your request was declined');
});

test('the last admin cannot leave, step down or be removed', async () => {
  const admin = await newAdmin();
  const answers = await Promise.all([
    admin.delete(pathOf(admin)),
    admin.patch(pathOf(admin), { role: 'resident' }),
    admin.patch(pathOf(admin), { status: 'removed' }),
  ]);
  assert.deepEqual(new Set(answers.map(outcomeOf)), new Set(['409 last_admin']));
});

test('two admins leaving at once leave one', async () => {
  const admin = await newAdmin();
  const deputy = await newDeputy(admin);
  const answers = await Promise.all([admin, deputy].map((one) => one.delete(pathOf(one))));
  assert.deepEqual(answers.map(outcomeOf).sort(), ['204', '409 last_admin']);
});

test('of two admins who remove each other at once, one stays', async () => {
  const admin = await newAdmin();
  const [one, other] = [await newDeputy(admin), await newDeputy(admin)];
  await Promise.all([one.delete(pathOf(other)), other.delete(pathOf(one))]);
  const { members } = await admin.read(`/associations/${admin.associationId}/summary`);
  assert.equal(members.all, 2);
});

test('an admin who is removed while their request is arriving changes nothing', async () => {
  const admin = await newAdmin();
  const deputy = await newDeputy(admin);
  const path = `/associations/${admin.associationId}`;
  const lastActive = async () => (await admin.read(pathOf(deputy))).lastActiveAt;
  const [before, joinedAt] = [await admin.read(path), await lastActive()];

  clock.advance(2 * HOUR);
  const headers = { authorization: `Bearer ${deputy.token}`, 'content-type': 'application/json' };
  const slow = request(url + path, { method: 'PATCH', headers });
  slow.write('{"iban":');
  // The activity shows that the server has let the request in.
  while ((await lastActive()) === joinedAt);
  await bodyOf(admin.delete(pathOf(deputy)));

  const [answer] = await once(slow.end('"RO09BCYP0000001234567890"}'), 'response');
  assert.equal(answer.resume().statusCode, 403);
  assert.deepEqual(await admin.read(path), before);
});

test('a removed member is out at once, and joining again starts anew', async () => {
  const admin = await newAdmin();
  const member = await newResident(admin);
  await bodyOf(admin.delete(pathOf(member)));
  assert.equal((await member.get(`/associations/${admin.associationId}`)).status, 404);
  assert.deepEqual((await member.read('/me/memberships')).items, []);

  const again = await bodyOf(member.post('/memberships', { code: admin.inviteCode }));
  assert.equal(again.status, 'pending');
  assert.notEqual(again.id, member.membershipId);

  const { items } = await admin.read(`${pathOf(member)}/history`);
  assert.deepEqual(
    items.map(({ actorName, text }) => `${actorName}: ${text}`),
    ['Ioana Marin: Member removed', 'Ioana Marin: Member approved', 'Ana Pop: Asked to join'],
  );
});

test('an admin enters and corrects a resident with no account, but no one else', async () => {
  const admin = await newAdmin();
  const entered = await bodyOf(
    admin.post(`/associations/${admin.associationId}/memberships`, {
      name: 'Vasile Lupu',
      unitLabel: 'Ap. 3',
      phone: '(0232) 987 654',
    }),
  );
  const { status, lastActiveAt, user } = entered;
  assert.deepEqual([status, lastActiveAt, user.hasAccount], ['approved', null, false]);

  const path = `/memberships/${entered.id}`;
  const corrected = await bodyOf(admin.patch(path, { name: 'Vasile Lupescu' }));
  assert.deepEqual(corrected.user, { ...user, name: 'Vasile Lupescu', phone: '+40232987654' });
  assert.equal((await admin.patch(path, { role: 'admin' })).status, 403);
  assert.equal((await admin.patch(pathOf(await newResident(admin)), { name: 'X' })).status, 403);
});
