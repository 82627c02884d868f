import { randomUUID } from 'node:crypto';

/** Sign in with Apple, accepting only the tokens that it issued itself. */
export function createTestAppleId() {
  const issued = new Map();
  const revoked = [];

  return {
    async verify({ identityToken, nonce }) {
      const token = issued.get(identityToken);
      return token && token.nonce === nonce ? token.identity : null;
    },
    exchange: async (authorizationCode) => `refresh-${authorizationCode}`,
    async revoke(refreshToken) {
      revoked.push(refreshToken);
    },

    revoked,
    issueToken({ sub, email = null, emailVerified = true, nonce }) {
      const token = randomUUID();
      issued.set(token, { nonce, identity: { sub, email, emailVerified } });
      return token;
    },
  };
}
