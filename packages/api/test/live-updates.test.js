import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf } from './support/client.js';
import { listenAs } from './support/socket.js';

const { clock, db, newAdmin, newPending, newResident, url } = await startApi();

const rename = (admin, name) =>
  bodyOf(admin.patch(`/associations/${admin.associationId}`, { name }));

test('a socket needs a session', async (t) => {
  for (const token of [undefined, 'wrong', { not: 'text' }]) {
    await assert.rejects(listenAs(t, url, { token }), /signed_out/);
  }
});

test('a change reaches the admin as ids alone, and not the neighbour', async (t) => {
  const admin = await newAdmin();
  const neighbour = await listenAs(t, url, await newResident(admin));
  const admins = await listenAs(t, url, admin);
  const { associationId, membershipId: id } = await newPending(admin);
  assert.deepEqual(await admins.hears({ id }), { associationId, entity: 'membership', id });

  await rename(admin, 'Teilor Nord');
  await neighbour.hears({ entity: 'association' });
  assert.ok(neighbour.heard.every((change) => change.id !== id));
});

test('the admin sees live that a member is active again', async (t) => {
  const admin = await newAdmin();
  const member = await newResident(admin);
  const path = `/associations/${admin.associationId}`;
  const countActive = async () => (await admin.read(`${path}/summary`)).members.active;
  clock.advance(31 * DAY);
  assert.equal(await countActive(), 1);

  const admins = await listenAs(t, url, admin);
  await member.read(path);
  await admins.hears({ entity: 'membership', id: member.membershipId });
  assert.equal(await countActive(), 2);
});

test('updates stop when the membership or the session ends', async (t) => {
  const admin = await newAdmin();
  const [removed, signedOut] = await Promise.all([newResident(admin), newResident(admin)]);
  const [admins, ...gone] = await Promise.all(
    [admin, removed, signedOut].map((person) => listenAs(t, url, person)),
  );
  await bodyOf(admin.delete(`/memberships/${removed.membershipId}`));
  await bodyOf(signedOut.delete('/auth/session'));

  await rename(admin, 'Teilor Sud');
  await admins.hears({ id: (await newPending(admin)).membershipId });
  for (const { heard } of gone) assert.ok(heard.every(({ entity }) => entity !== 'association'));
});

test('after its listener was cut, the API tells every socket to read everything again', async (t) => {
  const admin = await newAdmin();
  const { hears } = await listenAs(t, url, admin);
  await db.run(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query like 'listen %'`,
  );
  await hears({ entity: 'all' });
  await rename(admin, 'Teilor Est');
  assert.equal((await hears({ entity: 'association' })).id, admin.associationId);
});
