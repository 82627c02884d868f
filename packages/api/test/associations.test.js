import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { TEILOR } from './support/people.js';

const { clock, mailer, newAdmin, newPending, newResident, runJobs, signIn } = await startApi();

test('registering makes the founder an approved admin, with an active code', async () => {
  const admin = await newAdmin({ association: { pricePerMonthRon: '49,90', unitLabel: '17' } });
  const [membership] = (await admin.read('/me/memberships')).items;
  const { role, status, unitLabel, association } = membership;
  assert.deepEqual([role, status, unitLabel], ['admin', 'approved', '17']);
  assert.equal(association.pricePerMonthRon, 49.9);

  const invite = await admin.read(`/associations/${association.id}/invite-code`);
  assert.match(invite.code, /^[A-HJKMNP-Z2-9]{6}$/);
  assert.equal(invite.joinUrl, `https://ograda.example/join/${invite.code}`);
});

test('each wrong field is named by a code', async () => {
  const user = await signIn();
  const { body } = await user.post('/associations', {
    name: ' ',
    complexAddress: 'x'.repeat(301),
    unitCount: 10_001,
    billingMode: 'free',
    pricePerMonthRon: 49.999,
    iban: 'RO49AAAA1B31007593840001',
    contactPhone: '0740 12',
  });
  assert.deepEqual(body.error.fields, {
    name: 'required',
    complexAddress: 'too_long',
    unitCount: 'too_big',
    billingMode: 'invalid',
    pricePerMonthRon: 'price_format',
    iban: 'iban_format',
    contactPhone: 'phone_format',
  });
});

test('a create sent five times at once happens once, and its id is closed to others', async () => {
  const [user, other, founder] = await Promise.all([signIn(), signIn(), newAdmin()]);
  const body = { ...TEILOR, id: randomUUID() };
  const answers = await Promise.all([1, 2, 3, 4, 5].map(() => user.post('/associations', body)));
  assert.deepEqual(answers.map(outcomeOf).sort(), ['200', '200', '200', '200', '201']);
  assert.equal((await user.read('/me/memberships')).items.length, 1);

  for (const id of [body.id, founder.associationId]) {
    assert.equal(outcomeOf(await other.post('/associations', { ...body, id })), '409 id_taken');
  }
});

test('joining twice, with the code typed loosely, gives one pending membership', async () => {
  const [admin, user] = await Promise.all([newAdmin(), signIn()]);
  const code = admin.inviteCode.toLowerCase().replace(/^.../, '$&-');
  const { name, complexAddress } = TEILOR;
  assert.deepEqual(await user.read(`/invite-codes/${code}`), { name, complexAddress });

  const answers = await Promise.all([1, 2].map(() => user.post('/memberships', { code })));
  assert.deepEqual(answers.map(outcomeOf).sort(), ['200', '201']);
  assert.equal(answers[0].body.id, answers[1].body.id);
  assert.equal(answers[0].body.status, 'pending');
});

test('a pending member sees only the name, the address and the phone', async () => {
  const pending = await newPending(await newAdmin());
  const { name, complexAddress, contactPhone } = TEILOR;
  const visible = { id: pending.associationId, name, complexAddress, contactPhone };
  assert.deepEqual(await pending.read(`/associations/${pending.associationId}`), visible);
  assert.deepEqual((await pending.read('/me/memberships')).items[0].association, visible);
});

test('regenerating, even twice at once, leaves one code that works', async () => {
  const [admin, user] = await Promise.all([newAdmin(), signIn()]);
  const path = `/associations/${admin.associationId}/invite-code`;
  const issued = await Promise.all([bodyOf(admin.post(path)), bodyOf(admin.post(path))]);
  const active = await admin.read(path);

  for (const code of [admin.inviteCode, ...issued.map((invite) => invite.code)]) {
    const answer = await user.post('/memberships', { code });
    assert.equal(outcomeOf(answer), code === active.code ? '201' : '400 code_not_valid');
  }
});

test('ten wrong invite codes stop a user for an hour', async () => {
  const [admin, user] = await Promise.all([newAdmin(), signIn()]);
  const guesses = Array.from({ length: 7 }).flatMap(() => [
    user.post('/memberships', { code: 'K7MQ30' }),
    user.get('/invite-codes/AAAAAA'),
  ]);
  const wrong = (await Promise.all(guesses)).filter(({ status }) => status === 400);
  assert.equal(wrong.length, 10);
  assert.equal(wrong[0].body.error.message, 'Code not valid');

  const join = () => user.post('/memberships', { code: admin.inviteCode });
  assert.equal(outcomeOf(await join()), '429 too_many');
  clock.advance(HOUR);
  assert.equal((await join()).status, 201);
});

test('a change of settings keeps the rest, and the history says what changed', async () => {
  const admin = await newAdmin();
  const path = `/associations/${admin.associationId}`;
  const change = { name: TEILOR.name, pricePerMonthRon: 60.5, contactPhone: '' };
  const changed = await bodyOf(admin.patch(path, change));
  assert.deepEqual([changed.iban, changed.contactPhone], [TEILOR.iban, null]);

  const { items } = await admin.read(`${path}/history`);
  assert.deepEqual(
    items.map(({ text, actorName }) => `${actorName}: ${text}`),
    [
      'Ioana Marin: Contact phone removed',
      'Ioana Marin: Monthly price changed to 60.50\u00a0RON',
      'Ioana Marin: Association registered',
    ],
  );
});

test('a new IBAN reaches every admin, even its author with e-mail turned off', async () => {
  const admin = await newAdmin({ emailNotices: false });
  const [deputy, resident] = await Promise.all([newResident(admin), newResident(admin)]);
  await bodyOf(admin.patch(`/memberships/${deputy.membershipId}`, { role: 'admin' }));
  const iban = 'RO09 BCYP 0000 0012 3456 7890';
  await bodyOf(admin.patch(`/associations/${admin.associationId}`, { iban }));
  await runJobs();

  for (const person of [admin, deputy, resident]) {
    const { items } = await person.read('/notifications');
    const isTold = items.some(({ kind }) => kind === 'iban_changed');
    const isMailed = mailer.messagesTo(person.email).some(({ text }) => text.includes(iban));
    assert.deepEqual([isTold, isMailed], [person !== resident, person !== resident]);
  }
  const alarm = mailer.messagesTo(admin.email).find(({ text }) => text.includes(iban));
  assert.match(alarm.text, /even with e-mail notices turned off\.$/);
});

test('Home has the active invite code, for admins only', async () => {
  const admin = await newAdmin();
  const members = [admin, await newResident(admin), await newPending(admin)];
  const path = `/associations/${admin.associationId}/invite-code`;
  await admin.post(path);

  const homes = await Promise.all(members.map((member) => member.read('/me/memberships')));
  assert.deepEqual(
    homes.map(({ items }) => items[0].home.inviteCode),
    [(await admin.read(path)).code, null, null],
  );
});
