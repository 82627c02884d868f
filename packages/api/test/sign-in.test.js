import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { signInCodeIn } from '../../../dev/server/stand-ins/inbox.js';
import { DAY, HOUR, MINUTE } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';

const { anonymous, app, appleId, clock, db, mailer, runJobs, signIn } = await startApi({
  LOG_LEVEL: 'silent',
});

const askCode = (email, locale) => anonymous.post('/auth/code', { email, locale });
const verify = (email, code) => anonymous.post('/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, n) => call(n)));
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

async function mailedCode(email) {
  await bodyOf(askCode(email));
  return signInCodeIn(mailer.messagesTo(email)[0]);
}

async function postFrom(remoteAddress, url, payload) {
  const answer = await app.inject({ method: 'POST', url, payload, remoteAddress });
  return { status: answer.statusCode };
}

beforeEach(() => clock.advance(2 * DAY));

test('a mailed code signs in once, however the address and the code are typed', async () => {
  assert.equal((await askCode(' Ana.Pop@Example.RO ', 'de')).status, 204);
  const [mail] = mailer.messagesTo('ana.pop@example.ro');
  assert.equal(mail.subject, 'Ihr Anmeldecode für Ograda');
  const code = signInCodeIn(mail);

  const { user } = await bodyOf(verify('ANA.POP@example.ro', code.replace(/^.../, '$& ')));
  assert.deepEqual([user.email, user.name, user.locale], ['ana.pop@example.ro', null, 'de']);
  assert.equal(outcomeOf(await verify(user.email, code)), '400 code_not_valid');
});

test('neither a code nor a token is stored as it was given out', async () => {
  const { token, email } = await signIn();
  const code = await mailedCode(email);
  const stored = await db.column(
    'select code_hash from sign_in_codes union all select token_hash from sessions',
  );
  assert.ok(stored.length > 1);
  assert.ok(stored.every((secret) => !secret.includes(code) && !secret.includes(token)));
});

test('a code dies after 10 minutes, after 5 wrong tries, and when a new one is sent', async () => {
  const email = 'dies@example.ro';
  const late = await mailedCode(email);
  clock.advance(10 * MINUTE);
  assert.equal((await verify(email, late)).status, 400);

  const guessed = await mailedCode(email);
  await times(5, () => verify(email, otherThan(guessed)));
  assert.equal((await verify(email, guessed)).status, 400);

  const replaced = await mailedCode(email);
  const fresh = await mailedCode(email);
  clock.advance(9 * MINUTE);
  assert.equal(countOf(await times(4, () => verify(email, replaced)), 400), 4);
  assert.equal((await verify(email, fresh)).status, 200);
});

test('an address gets 5 codes an hour, also when they are asked for at once', async () => {
  const answers = await times(12, () => askCode('eager@example.ro'));
  assert.equal(mailer.messagesTo('eager@example.ro').length, 5);
  const refused = answers.find(({ status }) => status === 429);
  assert.equal(refused.body.error.limit, 'sign_in_codes');
  assert.ok(refused.headers['retry-after'] > 3500);

  clock.advance(HOUR);
  assert.equal((await askCode('eager@example.ro')).status, 204);
});

test('an IP address gets 600 codes an hour', async () => {
  const answers = [];
  for (let n = 0; n < 601; n++) {
    answers.push(await postFrom('127.0.0.9', '/auth/code', { email: `n${n}@example.ro` }));
  }
  assert.deepEqual([countOf(answers, 204), answers.at(-1).status], [600, 429]);
});

test("a stranger's wrong codes do not lock the owner out, and 60 stop everyone", async () => {
  const email = 'target@example.ro';
  const guessFrom = (ip) =>
    times(25, () => postFrom(ip, '/auth/verify', { email, code: '000000' }));
  assert.equal(countOf(await guessFrom('127.0.0.2'), 400), 20);
  assert.equal((await verify(email, await mailedCode(email))).status, 200);

  await guessFrom('127.0.0.3');
  await guessFrom('127.0.0.4');
  assert.equal(outcomeOf(await verify(email, await mailedCode(email))), '429 too_many');
});

test('an IP address gets 200 wrong codes a day', async () => {
  const answers = [];
  for (let n = 0; n < 201; n++) {
    const guess = { email: `g${n}@example.ro`, code: '000000' };
    answers.push(await postFrom('127.0.0.5', '/auth/verify', guess));
  }
  assert.deepEqual([countOf(answers, 400), answers.at(-1).status], [200, 429]);
});

test('a mail outage answers 503, and costs neither the last code nor the hour', async () => {
  const email = 'outage@example.ro';
  const code = await mailedCode(email);
  mailer.setDown(true);
  for (let n = 0; n < 6; n++) assert.equal(outcomeOf(await askCode(email)), '503 unavailable');
  mailer.setDown(false);

  assert.equal((await verify(email, code)).status, 200);
  assert.equal((await askCode(email)).status, 204);
});

test('signing out ends this session, and signing out elsewhere ends the others', async () => {
  const phone = await signIn();
  const [laptop, tablet] = [
    await signIn({ email: phone.email }),
    await signIn({ email: phone.email }),
  ];
  await bodyOf(tablet.delete('/auth/session'));
  assert.equal(outcomeOf(await tablet.get('/me')), '401 signed_out');
  assert.equal((await laptop.get('/me')).status, 200);

  await bodyOf(phone.delete('/auth/other-sessions'));
  assert.equal((await laptop.get('/me')).status, 401);
  assert.equal((await phone.get('/me')).status, 200);
});

test('a session lasts while it is used, ends after 180 days unused, and is swept', async () => {
  const user = await signIn();
  for (const [days, status] of [
    [179, 200],
    [179, 200],
    [180, 401],
  ]) {
    clock.advance(days * DAY);
    assert.equal((await user.get('/me')).status, status);
  }
  await runJobs();
  for (const table of ['sessions', 'sign_in_codes', 'quota_uses']) {
    assert.equal(await db.value(`select count(*) from ${table}`), 0, table);
  }
});

function signInWithApple(identity, body) {
  const identityToken = appleId.issueToken({ nonce: 'once', ...identity });
  return anonymous.post('/auth/apple', { identityToken, nonce: 'once', ...body });
}

test("Apple's subject finds the account again, with the name from the first time", async () => {
  const first = await bodyOf(signInWithApple({ sub: 'a', email: 'a@example.ro' }, { name: 'Ana' }));
  const again = await bodyOf(signInWithApple({ sub: 'a', email: 'relay@example.ro' }));
  assert.deepEqual(again.user, first.user);
  assert.equal(again.user.name, 'Ana');
});

test('Apple sign-in joins an account only by a verified address', async () => {
  const { id, email } = await signIn();
  const unverified = await bodyOf(signInWithApple({ sub: 'b', email, emailVerified: false }));
  assert.notEqual(unverified.user.id, id);
  assert.equal(unverified.user.email, null);
  assert.equal((await bodyOf(signInWithApple({ sub: 'c', email }))).user.id, id);
});

test('an Apple token for another nonce is refused', async () => {
  const answer = await signInWithApple({ sub: 'd' }, { nonce: 'other' });
  assert.equal(outcomeOf(answer), '400 code_not_valid');
});
