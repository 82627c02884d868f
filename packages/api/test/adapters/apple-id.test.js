import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { startLoopbackAppleId } from '../../../../dev/loopback/apple-id.js';
import { FAULTS } from '../../../../dev/loopback/behaviour.js';
import { createAppleId } from '../../src/adapters/apple-id.js';

const apple = await startLoopbackAppleId();
const appleId = createAppleId(apple.settings);
const claims = { sub: '001.ana', nonce: 'n-1', email: 'ana@example.com', email_verified: true };
const verify = async (token) => appleId.verify({ identityToken: await token, nonce: 'n-1' });

afterEach(() => apple.behave('normal'));
after(() => apple.close());

test("Apple's token names its user, however it spells whether the address is verified", async () => {
  for (const emailVerified of [true, false]) {
    for (const email_verified of [emailVerified, String(emailVerified)]) {
      const identity = await verify(apple.issueToken({ ...claims, email_verified }));
      assert.deepEqual(identity, { sub: '001.ana', email: 'ana@example.com', emailVerified });
    }
  }
});

const badTokens = {
  'made for Expo Go': () => apple.issueToken({ ...claims, aud: 'host.exp.Exponent' }),
  'from another issuer': () => apple.issueToken({ ...claims, iss: 'https://example.com' }),
  'that has expired': () => apple.issueToken({ ...claims, exp: 1 }),
  'from another attempt': () => apple.issueToken({ ...claims, nonce: 'n-2' }),
  'with no nonce': () => apple.issueToken({ ...claims, nonce: undefined }),
  'signed by someone else': async () =>
    apple.issueToken(claims, (await generateKeyPair('RS256')).privateKey),
  'that is not signed': () => new UnsecuredJWT(claims).encode(),
  'that is only text': () => 'hello',
};
for (const [which, make] of Object.entries(badTokens)) {
  test(`a token ${which} names nobody`, async () => assert.equal(await verify(make()), null));
}

test('an authorization code is traded once, for a token that can be revoked', async () => {
  const code = apple.issueAuthorizationCode();
  await appleId.revoke(await appleId.exchange(code));
  assert.deepEqual(apple.revoked, [`r.${code}`]);
  await assert.rejects(appleId.exchange(code), /invalid_grant/);
});

test('with no key set, no code is traded', async () => {
  const keyless = createAppleId({ ...apple.settings, APPLE_PRIVATE_KEY: undefined });
  assert.equal(await keyless.exchange(apple.issueAuthorizationCode()), null);
});

for (const fault of FAULTS) {
  test(`a good token is not called bad while Apple is ${fault}`, async () => {
    const impatient = createAppleId(apple.settings, { timeoutMs: 100 });
    const identityToken = await apple.issueToken(claims);
    apple.behave(fault);
    await assert.rejects(impatient.verify({ identityToken, nonce: 'n-1' }));
    await assert.rejects(impatient.exchange(apple.issueAuthorizationCode()));
  });
}
