import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { noticeTitles } from './support/notices.js';
import { postPlate } from './support/parking.js';
import { requestPass } from './support/passes.js';
import { listenAs } from './support/socket.js';

const { clock, mailer, newAdmin, newPending, newResident, runJobs, url } = await startApi();

const CAR = 'B123ABC';

const pathOf = ({ associationId }) => `/associations/${associationId}/move-requests`;
const ask = (asker, plate, id) => asker.post(pathOf(asker), { id, plate });
const asked = (asker, plate = CAR) => bodyOf(ask(asker, plate));
const answer = (person, { id }) => person.post(`/move-requests/${id}/answer`);
const requestsOf = async (person, query = '') => (await person.read(pathOf(person) + query)).items;

async function newYard() {
  const admin = await newAdmin();
  const [asker, owner] = await Promise.all([
    newResident(admin, { name: 'Elena Neagu', phone: '+40741111111', unitLabel: 'Ap. 31' }),
    newResident(admin, { name: 'Mihai Voicu', phone: '+40742222222', unitLabel: 'Ap. 58' }),
  ]);
  await bodyOf(postPlate(owner, CAR));
  return { admin, asker, owner };
}

test('the owner is asked and answers, and neither learns anything of the other', async (t) => {
  const { asker, owner } = await newYard();
  const [askers, owners] = await Promise.all([asker, owner].map((one) => listenAs(t, url, one)));

  const request = await asked(asker, 'b 123-abc');
  assert.deepEqual([request.status, request.side], ['waiting', 'asker']);
  await owners.hears({ entity: 'move_request', id: request.id });
  const answered = await bodyOf(answer(owner, request));
  assert.deepEqual([answered.status, answered.side], ['on_my_way', 'owner']);
  await askers.hears({ entity: 'notification' });
  await runJobs();
  assert.match(mailer.messagesTo(owner.email)[0].text, /Your car B 123 ABC is blocking/);
  assert.match(mailer.messagesTo(asker.email)[0].text, /coming to move B 123 ABC/);

  for (const [person, other, got] of [
    [asker, owner, [request, askers.heard]],
    [owner, asker, [answered, owners.heard]],
  ]) {
    const read = await Promise.all(
      [pathOf(person), '/notifications', '/me/memberships', '/me/export'].map(person.read),
    );
    const seen = JSON.stringify([got, read, mailer.messagesTo(person.email)]);
    const { unitLabel } = await other.read(`/memberships/${other.membershipId}`);
    const { id, membershipId, name, phone, email } = other;
    for (const secret of [id, membershipId, name, phone, email, unitLabel]) {
      assert.ok(!seen.includes(secret), secret);
    }
  }
});

test('admins see both people, and nobody else sees or answers the request', async () => {
  const { admin, asker } = await newYard();
  const request = await asked(asker);
  const [{ asker: from, keeper: to }] = await requestsOf(admin, '?scope=all');
  assert.deepEqual(
    [from.name, from.phone, to.name, to.unitLabel, to.isHost],
    ['Elena Neagu', '+40741111111', 'Mihai Voicu', 'Ap. 58', false],
  );

  const neighbour = await newResident(admin);
  assert.deepEqual(await requestsOf(neighbour), []);
  assert.equal(outcomeOf(await asker.get(`${pathOf(asker)}?scope=all`)), '403 not_allowed');
  for (const person of [asker, neighbour]) {
    assert.equal(outcomeOf(await answer(person, request)), '404 not_found');
  }
  assert.equal(outcomeOf(await ask(await newPending(admin), CAR)), '403 proof_needed');
});

test('one answer reaches everyone who waits for that car, once', async () => {
  const { admin, asker, owner } = await newYard();
  const [request] = await Promise.all([asker, asker, admin].map((person) => asked(person)));
  await Promise.all([1, 2].map(() => bodyOf(answer(owner, request))));
  const statuses = async () => (await requestsOf(owner)).map(({ status }) => status);
  assert.deepEqual(await statuses(), Array(3).fill('on_my_way'));
  for (const person of [asker, admin]) {
    assert.deepEqual(await noticeTitles(person, 'move_request'), ['The driver is on the way']);
  }

  await asked(asker);
  await bodyOf(answer(owner, request));
  assert.equal((await statuses())[0], 'waiting');
});

test("a guest's host is asked, also once the guest has overstayed", async () => {
  const { asker, owner: host } = await newYard();
  await bodyOf(requestPass(host, clock.now(), { plate: 'IS44DAN', startsIn: 5 }));
  for (const [wait, status] of [
    [0, 'unknown_car'],
    [6 * HOUR, 'waiting'],
    [DAY, 'waiting'],
    [3 * DAY, 'unknown_car'],
  ]) {
    clock.advance(wait);
    assert.equal((await asked(asker, 'IS44DAN')).status, status);
  }
  assert.deepEqual(
    await noticeTitles(host, 'move_request'),
    Array(2).fill('Your guest’s car is in the way'),
  );
});

test("a resident's car that is also on a pass is its owner's to move", async () => {
  const { admin, asker, owner } = await newYard();
  await bodyOf(requestPass(admin, clock.now(), { plate: CAR }));
  await asked(asker);
  assert.deepEqual(await noticeTitles(owner, 'move_request'), ['Please move your car']);
  assert.deepEqual(await noticeTitles(admin, 'move_request'), []);
});

test("one's own car or guest is pointed out, and uses up no request", async () => {
  const { owner } = await newYard();
  await bodyOf(requestPass(owner, clock.now(), { plate: 'IS44DAN' }));
  for (let tries = 0; tries < 3; tries++) {
    assert.deepEqual((await ask(owner, CAR)).body.error.fields, { plate: 'own_car' });
    assert.deepEqual((await ask(owner, 'IS44DAN')).body.error.fields, { plate: 'own_guest' });
  }
  assert.deepEqual(await requestsOf(owner), []);
});

test("a pass is no way to learn for free whether a plate is a neighbour's", async () => {
  const { asker } = await newYard();
  for (const plate of [CAR, 'CJ99XYZ']) {
    await bodyOf(requestPass(asker, clock.now(), { plate }));
    assert.deepEqual((await ask(asker, plate)).body.error?.fields, { plate: 'own_guest' });
  }
});

test("one's former guest, now a neighbour's, is the neighbour's to move", async () => {
  const { asker, owner: host } = await newYard();
  await bodyOf(requestPass(asker, clock.now(), { plate: 'B902FIX' }));
  clock.advance(DAY);
  await bodyOf(requestPass(host, clock.now(), { plate: 'B902FIX' }));
  assert.equal((await asked(asker, 'B902FIX')).status, 'waiting');
});

test('for an owner with no account, the admins are asked to call and can answer', async () => {
  const { admin, asker } = await newYard();
  const { id } = await bodyOf(
    admin.post(`/associations/${admin.associationId}/memberships`, {
      name: 'Vasile Lupu',
      unitLabel: '2',
    }),
  );
  await bodyOf(admin.post(`/memberships/${id}/plates`, { number: 'IS01LUP' }));

  const request = await asked(asker, 'IS01LUP');
  assert.equal(request.status, 'with_admins');
  assert.deepEqual(await noticeTitles(admin, 'move_request'), ['Please call a car’s owner']);
  await bodyOf(answer(admin, request));
  assert.equal((await requestsOf(asker))[0].status, 'on_my_way');
});

test("a car of another association, or a former member's guest, is unknown", async () => {
  const { admin, asker, owner } = await newYard();
  assert.equal((await asked(await newAdmin())).status, 'unknown_car');
  await bodyOf(requestPass(owner, clock.now(), { plate: 'IS44DAN' }));
  await bodyOf(admin.delete(`/memberships/${owner.membershipId}`));
  assert.equal((await asked(asker, 'IS44DAN')).status, 'unknown_car');
});

test('a member has 5 requests a day: unknown cars count, and a repeat does not', async () => {
  const { asker, owner } = await newYard();
  const id = randomUUID();
  assert.equal(outcomeOf(await ask(asker, CAR, id)), '201');
  assert.equal(outcomeOf(await ask(asker, CAR, id)), '200');

  const answers = await Promise.all(Array.from({ length: 9 }, (_, n) => ask(asker, `CJ0${n}XYZ`)));
  assert.equal(answers.filter(({ status }) => status === 201).length, 4);
  const refused = await ask(asker, CAR);
  assert.deepEqual(
    [outcomeOf(refused), refused.body.error.limit],
    ['429 too_many', 'move_requests'],
  );
  assert.equal((await noticeTitles(owner, 'move_request')).length, 1);

  clock.advance(DAY);
  assert.equal(outcomeOf(await ask(asker, CAR)), '201');
});

test('a request stops waiting after 12 hours, and is gone after 30 days', async () => {
  const { asker } = await newYard();
  await asked(asker);
  for (const [wait, statuses] of [
    [11 * HOUR, ['waiting']],
    [HOUR, ['unanswered']],
    [29 * DAY, ['unanswered']],
    [12 * HOUR, []],
  ]) {
    clock.advance(wait);
    await runJobs();
    assert.deepEqual(
      (await requestsOf(asker)).map(({ status }) => status),
      statuses,
    );
  }
});

test("a request is on the owner's Home until it is answered", async () => {
  const { asker, owner } = await newYard();
  const onHomeOf = async (person) =>
    (await person.read('/me/memberships')).items[0].home.moveRequest;
  const { id, createdAt } = await asked(asker);
  assert.deepEqual(await onHomeOf(owner), { id, plate: CAR, createdAt });
  assert.equal(await onHomeOf(asker), null);
  await bodyOf(answer(owner, { id }));
  assert.equal(await onHomeOf(owner), null);
});

test('deleting an account deletes the requests that it sent and received', async () => {
  const { admin, asker, owner } = await newYard();
  await Promise.all([asked(asker), asked(owner, 'CJ11AAA'), asked(asker, 'CJ22BBB')]);
  await bodyOf(owner.delete('/me'));
  assert.deepEqual(
    (await requestsOf(admin, '?scope=all')).map(({ plate }) => plate),
    ['CJ22BBB'],
  );
});
