import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf } from './support/client.js';

const { clock, db, mailer, newAdmin, newResident, runJobs, signIn } = await startApi();
const admin = await newAdmin();

const noticesMailedTo = ({ email }) =>
  mailer.messagesTo(email).filter(({ subject }) => subject.includes('Teilor')).length;

test('notifications are paged newest first, and read one by one or all at once', async () => {
  const member = await newResident(admin);
  for (const role of ['admin', 'resident']) {
    await bodyOf(admin.patch(`/memberships/${member.membershipId}`, { role }));
  }
  const first = await member.read('/notifications?limit=2');
  const last = await member.read(`/notifications?limit=2&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...last.items].map(({ title }) => title),
    ['You are no longer an admin', 'You are now an admin', 'You have full access'],
  );
  assert.deepEqual([first.unread, last.next], [3, null]);

  const readPath = `/notifications/${first.items[0].id}/read`;
  assert.equal((await admin.post(readPath)).status, 404);
  await bodyOf(member.post(readPath));
  assert.equal((await member.read('/notifications')).unread, 2);
  await bodyOf(member.post('/notifications/read'));
  assert.equal((await member.read('/notifications')).unread, 0);
});

test('nobody is notified of their own action', async () => {
  const member = await newResident(admin);
  await bodyOf(member.delete(`/memberships/${member.membershipId}`));
  assert.equal((await member.read('/notifications')).items.length, 1);
  assert.deepEqual((await admin.read('/notifications')).items, []);
});

test('mail waits out an outage, and two workers send it once', async () => {
  const member = await newResident(admin);
  mailer.setDown(true);
  await runJobs();
  mailer.setDown(false);
  assert.equal(noticesMailedTo(member), 0);

  for (const minutes of [1, 60]) {
    clock.advance(minutes * MINUTE);
    await Promise.all([runJobs(), runJobs()]);
    assert.equal(noticesMailedTo(member), 1);
  }
});

test('a user who turned e-mail off is told in the app alone', async () => {
  const member = await newResident(admin, { emailNotices: false });
  await runJobs();
  assert.deepEqual([noticesMailedTo(member), (await member.read('/notifications')).unread], [0, 1]);
});

test('a push token follows the device to its next user, and goes at sign-out', async () => {
  const users = [await signIn(), await signIn()];
  const holders = () => db.column('select user_id from push_tokens');
  for (const user of users) {
    await bodyOf(user.put('/me/push-tokens', { token: 'device-1', platform: 'ios' }));
    assert.deepEqual(await holders(), [user.id]);
  }
  await bodyOf(users[1].delete('/auth/session'));
  assert.deepEqual(await holders(), []);
});

test('notifications are swept after 90 days', async () => {
  const member = await newResident(admin);
  const kept = [];
  for (const days of [89, 2]) {
    clock.advance(days * DAY);
    await runJobs();
    kept.push((await member.read('/notifications')).items.length);
  }
  assert.deepEqual(kept, [1, 0]);
});
