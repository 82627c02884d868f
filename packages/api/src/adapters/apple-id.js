import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';

const APPLE = 'https://appleid.apple.com';

/** What jose throws for a bad token. Anything else means that Apple's keys could not be had. */
const TOKEN_FAULTS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

/** Sign in with Apple. Each call throws if Apple cannot be reached. */
export function createAppleId(config, { timeoutMs = 8000 } = {}) {
  const { APPLE_ID_URL, APPLE_BUNDLE_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = config;
  const keys = createRemoteJWKSet(new URL('/auth/keys', APPLE_ID_URL), {
    timeoutDuration: timeoutMs,
  });

  async function clientSecret() {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuer(APPLE_TEAM_ID)
      .setSubject(APPLE_BUNDLE_ID)
      .setAudience(APPLE)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256'));
  }

  async function post(path, fields) {
    const client = { client_id: APPLE_BUNDLE_ID, client_secret: await clientSecret() };
    const response = await fetch(new URL(path, APPLE_ID_URL), {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    if (response.ok) return text;
    throw new Error(`Apple answered ${path} with ${response.status}: ${text.slice(0, 200)}`);
  }

  return {
    /** Whom the token names, or null if it is not Apple's, for this app and this attempt. */
    async verify({ identityToken, nonce }) {
      try {
        const { payload } = await jwtVerify(identityToken, keys, {
          algorithms: ['RS256'],
          issuer: APPLE,
          audience: APPLE_BUNDLE_ID,
          requiredClaims: ['sub', 'exp', 'nonce'],
        });
        if (payload.nonce !== nonce) return null;
        return {
          sub: payload.sub,
          email: payload.email ?? null,
          // Apple sends either a boolean or a string.
          emailVerified: String(payload.email_verified) === 'true',
        };
      } catch (error) {
        if (TOKEN_FAULTS.some((fault) => error instanceof fault)) return null;
        throw error;
      }
    },

    /** The refresh token to revoke when the account is deleted, or null with no key set. */
    async exchange(authorizationCode) {
      if (!APPLE_PRIVATE_KEY) return null;
      const fields = { grant_type: 'authorization_code', code: authorizationCode };
      return JSON.parse(await post('/auth/token', fields)).refresh_token;
    },

    async revoke(refreshToken) {
      await post('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
