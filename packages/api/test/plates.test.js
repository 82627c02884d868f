import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { noticeTitles } from './support/notices.js';
import { labelsOf, parkingSteps, postPlate, readPlates } from './support/parking.js';
import { listenAs } from './support/socket.js';

const api = await startApi();
const { gate, mailer, newAdmin, newPending, newResident, runJobs, url } = api;
const { heldFor, letGateLearn } = parkingSteps(api);
const admin = await newAdmin();

test('a plate is read as people type it, and anything else is refused under its field', async () => {
  const typed = new URL('../../shared/test/fixtures/typed.json', import.meta.url);
  const ana = await newResident(admin);
  for (const [input, number] of Object.entries(JSON.parse(await readFile(typed)).plates)) {
    const { body } = await postPlate(ana, input);
    assert.deepEqual(body.number ?? body.error.fields, number ?? { number: 'plate_format' }, input);
    if (number) await bodyOf(ana.delete(`/plates/${body.id}`));
  }
});

test('a new plate is checking until the gate recognises it, which its owner sees live', async (t) => {
  const ana = await newResident(admin);
  const plate = await bodyOf(postPlate(ana, 'B123ABC'));
  assert.deepEqual([plate.gateState, plate.gateCheckedAt], ['checking', null]);
  await runJobs();

  const { hears } = await listenAs(t, url, ana);
  await letGateLearn();
  await hears({ entity: 'plate', id: plate.id });
  const [{ gateState, gateCheckedAt }] = await readPlates(ana);
  assert.deepEqual([gateState, gateCheckedAt > plate.createdAt], ['recognised', true]);
  assert.deepEqual(await noticeTitles(ana, 'plate_state'), ['The gate recognises B 123 ABC']);
});

test('a rejected plate is mailed to its owner and needs contact, until Try again mends it', async (t) => {
  const ana = await newResident(admin);
  const needingContact = async () =>
    (
      await admin.read(`/associations/${admin.associationId}/memberships?filter=needs_contact`)
    ).items.map(({ id }) => id);
  t.after(() => gate.answerAll('recognised'));
  gate.answerAll('not_recognised');
  const { id } = await bodyOf(postPlate(ana, 'CJ07MRA'));
  await letGateLearn();

  assert.deepEqual(await labelsOf(ana), { CJ07MRA: 'not_recognised' });
  assert.match((await mailer.messagesTo(ana.email))[0].subject, /CJ 07 MRA is not working yet/);
  assert.deepEqual(await needingContact(), [ana.membershipId]);

  gate.answerAll('recognised');
  assert.equal((await bodyOf(ana.post(`/plates/${id}/retry`))).gateState, 'checking');
  await letGateLearn();
  assert.deepEqual(await labelsOf(ana), { CJ07MRA: 'recognised' });
  assert.deepEqual(await needingContact(), []);
});

test('20 plates added at once leave 5', async () => {
  const ana = await newResident(admin);
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, n) => postPlate(ana, `IS${10 + n}LIM`)),
  );
  assert.deepEqual(answers.map(outcomeOf).sort(), [
    ...Array(5).fill('201'),
    ...Array(15).fill('409 plate_limit'),
  ]);
  assert.equal((await readPlates(ana)).length, 5);
});

test('a plate has one owner in an association, and is free in another', async () => {
  const neighbours = [await newResident(admin), await newResident(admin)];
  const answers = await Promise.all(neighbours.map((member) => postPlate(member, 'b 77 dup')));
  assert.deepEqual(answers.map(outcomeOf).sort(), ['201', '409 plate_taken']);
  assert.deepEqual(Object.keys(answers.find(({ body }) => body.error).body.error), [
    'code',
    'message',
  ]);
  assert.equal(outcomeOf(await postPlate(await newAdmin(), 'B77DUP')), '201');
});

test('a plate sent twice under one id is added once', async () => {
  const ana = await newResident(admin);
  const plate = { id: randomUUID(), number: 'B22TWO' };
  const answers = await Promise.all(
    [1, 2].map(() => ana.post(`/memberships/${ana.membershipId}/plates`, plate)),
  );
  assert.deepEqual(answers.map(outcomeOf).sort(), ['200', '201']);
});

test('a pending member gets no plate, not even from an admin', async () => {
  const pending = await newPending(admin);
  for (const person of [pending, { ...admin, membershipId: pending.membershipId }]) {
    assert.equal(outcomeOf(await postPlate(person, 'B11PEN')), '403 proof_needed');
  }
});

test('a deleted plate leaves the gate, and starts as checking when it is added again', async () => {
  const owner = await newAdmin();
  const first = await bodyOf(postPlate(owner, 'B58TEI'));
  await letGateLearn();
  await bodyOf(owner.delete(`/plates/${first.id}`));
  const second = await bodyOf(postPlate(owner, 'B58TEI'));
  assert.equal(second.gateState, 'checking');
  await letGateLearn();
  assert.deepEqual(await labelsOf(owner), { B58TEI: 'recognised' });

  await bodyOf(owner.delete(`/plates/${second.id}`));
  await runJobs();
  assert.deepEqual(heldFor(owner), []);
});

test("an admin keeps a member's plates, on the record, and a neighbour cannot", async () => {
  const [ana, neighbour] = [await newResident(admin), await newResident(admin)];
  const { id } = await bodyOf(postPlate({ ...admin, membershipId: ana.membershipId }, 'B40ADM'));
  assert.equal(outcomeOf(await neighbour.delete(`/plates/${id}`)), '404 not_found');
  assert.equal(outcomeOf(await admin.delete(`/plates/${id}`)), '204');

  const { items } = await admin.read(`/memberships/${ana.membershipId}/history?limit=2`);
  assert.deepEqual(
    items.map(({ text }) => text),
    ['Plate B 40 ADM deleted', 'Plate B 40 ADM added'],
  );
});

test("a removed member's plates leave the gate, and are free for others", async () => {
  const owner = await newAdmin();
  const tenant = await newResident(owner);
  await postPlate(tenant, 'B10OUT');
  await postPlate(tenant, 'B11OUT');
  await letGateLearn();
  assert.deepEqual(heldFor(owner), ['B10OUT', 'B11OUT']);

  await bodyOf(owner.delete(`/memberships/${tenant.membershipId}`));
  await runJobs();
  assert.deepEqual(heldFor(owner), []);
  assert.equal(outcomeOf(await postPlate(owner, 'B10OUT')), '201');
});
