import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { noticeTexts } from './support/notices.js';
import { listenAs } from './support/socket.js';

const { clock, newAdmin, newPending, newResident, url } = await startApi();

const pathOf = ({ associationId }) => `/associations/${associationId}/announcements`;
const post = (person, fields) =>
  person.post(pathOf(person), { title: 'No water on Friday', body: 'From 9 to 14.', ...fields });

test('an announcement reaches approved members once, live, and no one else', async (t) => {
  const admin = await newAdmin();
  const [resident, pending, outsider] = await Promise.all([
    newResident(admin),
    newPending(admin),
    newAdmin(),
  ]);
  const [residents, pendings] = await Promise.all(
    [resident, pending].map((person) => listenAs(t, url, person)),
  );

  const id = randomUUID();
  const answers = await Promise.all([post(admin, { id }), post(admin, { id })]);
  assert.deepEqual(answers.map(outcomeOf).sort(), ['200', '201']);
  await residents.hears({ entity: 'announcement', id });
  assert.deepEqual((await resident.read(pathOf(resident))).items, [answers[0].body]);
  assert.deepEqual(await noticeTexts(resident, 'announcement'), ['No water on Friday']);

  for (const person of [admin, pending, outsider])
    assert.deepEqual(await noticeTexts(person, 'announcement'), []);
  assert.ok(pendings.heard.every(({ entity }) => entity !== 'announcement'));
  assert.equal(outcomeOf(await pending.get(pathOf(admin))), '403 proof_needed');
  assert.equal(outcomeOf(await outsider.get(pathOf(admin))), '404 not_found');
});

test('an announcement needs a title and a text, and both stay as they were written', async () => {
  const admin = await newAdmin();
  const resident = await newResident(admin);
  const { body } = await post(admin, { title: ' ', body: 'x'.repeat(4001) });
  assert.deepEqual(body.error.fields, { title: 'required', body: 'too_long' });

  const title = '<b>{{association}}</b> $t(someone)';
  const posted = await bodyOf(post(admin, { title, body: 'One.\r\n\r\nTwo. ' }));
  assert.deepEqual([posted.title, posted.body], [title, 'One.\n\nTwo.']);
  assert.deepEqual(await noticeTexts(resident, 'announcement'), [title]);
});

test('only an admin takes an announcement down, and its notifications go with it', async () => {
  const admin = await newAdmin();
  const resident = await newResident(admin);
  const kept = await bodyOf(post(admin));
  const { id } = await bodyOf(post(admin, { title: 'Sent by mistake' }));
  assert.equal(outcomeOf(await post(resident)), '403 not_allowed');
  assert.equal(outcomeOf(await resident.delete(`/announcements/${id}`)), '404 not_found');

  assert.equal(outcomeOf(await admin.delete(`/announcements/${id}`)), '204');
  assert.deepEqual((await resident.read(pathOf(resident))).items, [kept]);
  assert.deepEqual(await noticeTexts(resident, 'announcement'), [kept.title]);
  const { items } = await admin.read(`/associations/${admin.associationId}/history`);
  assert.equal(items[0].text, 'Announcement taken down: Sent by mistake');
});

test("the latest announcement is on approved members' Home for 14 days", async () => {
  const admin = await newAdmin();
  const [resident, pending] = await Promise.all([newResident(admin), newPending(admin)]);
  const onHomeOf = async (person) =>
    (await person.read('/me/memberships')).items[0].home.announcement;
  await bodyOf(post(admin));
  const { id, title, createdAt } = await bodyOf(post(admin, { title: 'General meeting' }));
  assert.deepEqual(await onHomeOf(resident), { id, title, createdAt });
  assert.equal(await onHomeOf(pending), null);
  clock.advance(14 * DAY);
  assert.equal(await onHomeOf(resident), null);
});
