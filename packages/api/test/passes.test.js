import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { DAY, HOUR } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { noticesOf } from './support/notices.js';
import { requestPass } from './support/passes.js';
import { listenAs } from './support/socket.js';

const { clock, mailer, newAdmin, newPending, newResident, runJobs, url } = await startApi();
const rewind = () => clock.set('2027-02-01T10:00:00Z');
beforeEach(rewind);
rewind();
const admin = await newAdmin();

const issue = (host, fields) => requestPass(host, clock.now(), fields);
const issued = (host, fields) => bodyOf(issue(host, fields));
const revoke = (person, { id }) => bodyOf(person.post(`/passes/${id}/revoke`));
const reread = ({ id }) => admin.read(`/passes/${id}`);
const list = (person, query = {}) =>
  person.get(`/associations/${person.associationId}/passes?${new URLSearchParams(query)}`);
const guestsIn = async (answer) => (await bodyOf(answer)).items.map((pass) => pass.guestName);
const revocationsOf = async ({ membershipId }) =>
  (await admin.read(`/memberships/${membershipId}/history`)).items.filter(
    ({ action }) => action === 'pass_revoked',
  );

test('a pass takes a plate as typed, needs no subscription, and follows the clock', async () => {
  const host = await newResident(admin);
  const pass = await issued(host, { plate: ' is-44 dаn ', guestName: ' Dan  Pop ', startsIn: 1 });
  assert.deepEqual(
    [pass.plate, pass.guestName, pass.issuerId, pass.status, pass.gateState],
    ['IS44DAN', 'Dan Pop', host.id, 'scheduled', null],
  );
  clock.advance(HOUR);
  assert.equal((await reread(pass)).status, 'active');
  clock.advance(2 * HOUR);
  assert.equal((await reread(pass)).status, 'expired');
  assert.equal((await revoke(host, pass)).status, 'expired');
});

test('hours that make no sense are refused, and the answer names the cause', async () => {
  const host = await newResident(admin);
  for (const [fields, expected] of [
    [{ hours: 80 }, { endsAt: 'pass_too_long' }],
    [{ hours: 0 }, { endsAt: 'before_start' }],
    [{ hours: -1 }, { endsAt: 'before_start' }],
    [{ startsIn: -3 }, { endsAt: 'in_past' }],
    [{ startsAt: '2027-02-01T12:00' }, { startsAt: 'invalid' }],
    [{ endsAt: '9999-12-31T23:00:00-05:00' }, { endsAt: 'too_far' }],
    [
      { hours: 80, plate: 'B1', guestName: ' ' },
      { plate: 'plate_format', guestName: 'required', endsAt: 'pass_too_long' },
    ],
  ]) {
    assert.deepEqual((await issue(host, fields)).body.error.fields, expected);
  }
  assert.deepEqual(await guestsIn(list(host)), []);
});

test('exactly 72 hours is allowed across both clock changes, and a minute more is not', async () => {
  const host = await newResident(admin);
  for (const [startsAt, endsAt, outcome] of [
    ['2027-03-26T12:00:00+02:00', '2027-03-29T13:00:00+03:00', '201'],
    ['2027-03-26T12:00:00+02:00', '2027-03-29T13:01:00+03:00', '400 invalid'],
    ['2027-10-29T12:00:00+03:00', '2027-11-01T11:00:00+02:00', '201'],
    ['2027-10-29T12:00:00+03:00', '2027-11-01T11:01:00+02:00', '400 invalid'],
  ]) {
    assert.equal(outcomeOf(await issue(host, { startsAt, endsAt })), outcome, endsAt);
  }
});

test('10 passes at once leave 3', async () => {
  const host = await newResident(admin);
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_, startsIn) => issue(host, { startsIn })),
  );
  assert.deepEqual(answers.map(outcomeOf).sort(), [
    ...Array(3).fill('201'),
    ...Array(7).fill('409 pass_limit'),
  ]);
  assert.equal((await guestsIn(list(host))).length, 3);
});

test('the limit is per membership, and a cancelled or expired pass makes room', async () => {
  const host = await newResident(admin);
  const [long] = await Promise.all([48, 48, 1].map((hours) => issued(host, { hours })));
  const elsewhere = await newResident(await newAdmin(), { user: host });
  assert.equal(outcomeOf(await issue(elsewhere)), '201');

  for (const makeRoom of [() => revoke(host, long), () => clock.advance(HOUR)]) {
    assert.equal(outcomeOf(await issue(host)), '409 pass_limit');
    await makeRoom();
    assert.equal(outcomeOf(await issue(host)), '201');
  }
});

test('a pass sent twice is issued once, also when it was the third', async () => {
  const host = await newResident(admin);
  await Promise.all([issued(host), issued(host)]);
  const id = randomUUID();
  const answers = await Promise.all([issue(host, { id }), issue(host, { id })]);
  assert.deepEqual(answers.map(outcomeOf).sort(), ['200', '201']);
});

test('a pass is closed to neighbours, and a pending member cannot issue one', async () => {
  const [host, neighbour] = await Promise.all([newResident(admin), newResident(admin)]);
  const { id } = await issued(host);
  assert.deepEqual(await guestsIn(list(neighbour)), []);
  assert.equal(outcomeOf(await list(neighbour, { scope: 'all' })), '403 not_allowed');
  assert.equal(outcomeOf(await neighbour.get(`/passes/${id}`)), '404 not_found');
  assert.equal(outcomeOf(await neighbour.post(`/passes/${id}/revoke`)), '404 not_found');
  assert.equal(outcomeOf(await issue(await newPending(admin))), '403 proof_needed');
});

test("an admin's revocation tells the issuer once, and the history omits the guest", async (t) => {
  const host = await newResident(admin, { locale: 'en' });
  const pass = await issued(host, { guestName: 'Zamfira' });
  const { hears } = await listenAs(t, url, host);

  const [first, second] = await Promise.all([revoke(admin, pass), revoke(admin, pass)]);
  assert.deepEqual([first.status, first.revokedBy, second], ['revoked', 'admin', first]);
  await hears({ entity: 'pass', id: pass.id });
  assert.deepEqual(
    (await noticesOf(host, 'pass')).map(({ refId }) => refId),
    [pass.id],
  );
  await runJobs();
  assert.match(mailer.messagesTo(host.email)[0].text, /revoked the pass for IS 44 DAN/);

  const entries = await revocationsOf(host);
  assert.deepEqual(
    entries.map(({ actorId }) => actorId),
    [admin.id],
  );
  assert.doesNotMatch(JSON.stringify(entries), /Zamfira|DAN/);
});

test("cancelling one's own pass tells nobody and is not in the history", async () => {
  const host = await newResident(admin);
  assert.equal((await revoke(host, await issued(host))).revokedBy, 'issuer');
  assert.deepEqual([await noticesOf(host, 'pass'), await revocationsOf(host)], [[], []]);
});

test('an admin filters, searches and pages all passes', async () => {
  const boss = await newAdmin();
  const stefan = await newResident(boss, { name: 'Ștefan Țăranu', unitLabel: 'Sc. B, ap. 17' });
  const oana = await newResident(boss, { name: 'Oana Barbu', unitLabel: 'Ap. 4' });
  await issued(stefan, { guestName: 'Mătușa', plate: 'BV21MAM' });
  await issued(oana, { guestName: 'Plumber', plate: 'B902FIX', startsIn: 5 });
  await revoke(oana, await issued(oana, { guestName: 'Dan' }));

  for (const [query, guests] of [
    [{}, ['Dan', 'Plumber', 'Mătușa']],
    [{ filter: 'open' }, ['Plumber', 'Mătușa']],
    [{ filter: 'active' }, ['Mătușa']],
    [{ filter: 'scheduled' }, ['Plumber']],
    [{ filter: 'ended' }, ['Dan']],
    [{ q: 'b 902' }, ['Plumber']],
    [{ q: 'MATUSA' }, ['Mătușa']],
    [{ q: 'taranu stefan' }, ['Mătușa']],
    [{ q: 'ap 17' }, ['Mătușa']],
    [{ q: 'oana', filter: 'open' }, ['Plumber']],
    [{ q: '%' }, []],
  ]) {
    const found = await guestsIn(list(boss, { scope: 'all', ...query }));
    assert.deepEqual(found, guests, JSON.stringify(query));
  }
  assert.deepEqual(await guestsIn(list(boss)), []);
  const { next: cursor } = await bodyOf(list(boss, { scope: 'all', limit: 2 }));
  assert.deepEqual(await guestsIn(list(boss, { scope: 'all', cursor })), ['Mătușa']);
});

test("a pass loses its guest's name and plate 90 days after it ended, and not before", async () => {
  const host = await newResident(admin);
  const expired = await issued(host, { hours: 48 });
  const cancelled = await revoke(host, await issued(host, { hours: 48 }));
  async function guestsAfter(ms) {
    clock.advance(ms);
    await runJobs();
    const passes = await Promise.all([cancelled, expired].map(reread));
    return passes.flatMap(({ guestName, plate }) => [guestName, plate]);
  }
  assert.deepEqual(await guestsAfter(90 * DAY - HOUR), ['Dan', 'IS44DAN', 'Dan', 'IS44DAN']);
  assert.deepEqual(await guestsAfter(HOUR), [null, null, 'Dan', 'IS44DAN']);
  assert.deepEqual(await guestsAfter(2 * DAY), [null, null, null, null]);
});

test("open passes are counted on Home, and revoked when the issuer's membership ends", async () => {
  const boss = await newAdmin();
  const host = await newResident(boss);
  await issued(host, { hours: 1 });
  clock.advance(HOUR);
  await Promise.all([0, 5, 9].map((startsIn) => issued(host, { startsIn })));
  const [{ home }] = (await host.read('/me/memberships')).items;
  assert.deepEqual(
    { ...home.passes, open: home.passes.open.length },
    { active: 1, scheduled: 2, open: 3 },
  );

  await bodyOf(boss.delete(`/memberships/${host.membershipId}`));
  const { items } = await bodyOf(list(boss, { scope: 'all' }));
  assert.deepEqual(
    items.map(({ status }) => status),
    ['revoked', 'revoked', 'revoked', 'expired'],
  );
});

test("deleting an account takes the guests' names and plates off its passes at once", async () => {
  const [host, neighbour] = await Promise.all([newResident(admin), newResident(admin)]);
  const passes = await Promise.all([issued(host), issued(neighbour)]);
  await bodyOf(host.delete('/me'));
  const [gone, kept] = await Promise.all(passes.map(reread));
  assert.deepEqual(
    [gone.status, gone.guestName, gone.plate, gone.issuer.name],
    ['revoked', null, null, null],
  );
  assert.equal(kept.guestName, 'Dan');
});
