import { randomUUID } from 'node:crypto';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { startLoopbackHttp } from './http.js';

const APPLE = 'https://appleid.apple.com';
const BUNDLE_ID = 'ro.ograda.app';
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';

/** The three Sign in with Apple endpoints that a server calls, with keys made on the spot. */
export async function startLoopbackAppleId() {
  const appleKey = await generateKeyPair('RS256');
  const teamKey = await generateKeyPair('ES256', { extractable: true });
  const unusedCodes = new Set();
  const revoked = [];

  async function requireClient({ body }, reply) {
    const claims = { issuer: TEAM_ID, subject: BUNDLE_ID, audience: APPLE, maxTokenAge: '1h' };
    const secret = await jwtVerify(body.client_secret, teamKey.publicKey, claims).catch(() => null);
    if (secret?.protectedHeader.kid !== KEY_ID || body.client_id !== BUNDLE_ID) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
  }

  const loopback = await startLoopbackHttp((server) => {
    server.removeAllContentTypeParsers();
    server.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (request, text) => Object.fromEntries(new URLSearchParams(text)),
    );

    server.get('/auth/keys', async () => ({
      keys: [{ ...(await exportJWK(appleKey.publicKey)), kid: 'apple', alg: 'RS256', use: 'sig' }],
    }));

    server.post('/auth/token', { preHandler: requireClient }, ({ body }, reply) =>
      body.grant_type === 'authorization_code' && unusedCodes.delete(body.code)
        ? { access_token: randomUUID(), token_type: 'Bearer', refresh_token: `r.${body.code}` }
        : reply.code(400).send({ error: 'invalid_grant' }),
    );

    server.post('/auth/revoke', { preHandler: requireClient }, ({ body }, reply) => {
      revoked.push(body.token);
      return reply.send();
    });
  });

  return {
    ...loopback,
    revoked,
    settings: {
      APPLE_ID_URL: loopback.url,
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: await exportPKCS8(teamKey.privateKey),
    },

    /** An identity token as the phone would get it, with `claims` laid over the usual ones. */
    issueToken: (claims, signingKey = appleKey.privateKey) =>
      new SignJWT({ iss: APPLE, aud: BUNDLE_ID, exp: Date.now() / 1000 + 600, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'apple' })
        .sign(signingKey),

    issueAuthorizationCode() {
      const code = randomUUID();
      unusedCodes.add(code);
      return code;
    },
  };
}
