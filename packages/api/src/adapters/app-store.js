import { decodeJwt, importPKCS8, SignJWT } from 'jose';

const HOSTS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};
// Apple's codes for an id that is malformed, and for one that it does not know.
const NO_SUCH_TRANSACTION = [4000006, 4040010];

/** The App Store Server API, as a `Store`. */
export function createAppStore(config, { timeoutMs = 8000 } = {}) {
  const { APPLE_BUNDLE_ID, STORE_ENVIRONMENT, APP_STORE_URL = HOSTS[STORE_ENVIRONMENT] } = config;

  const signRequest = async () =>
    new SignJWT({ bid: APPLE_BUNDLE_ID })
      .setProtectedHeader({ alg: 'ES256', kid: config.APP_STORE_KEY_ID, typ: 'JWT' })
      .setIssuer(config.APP_STORE_ISSUER_ID)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(config.APP_STORE_PRIVATE_KEY, 'ES256'));

  async function fetchTransaction(id) {
    const response = await fetch(new URL(`/inApps/v1/transactions/${id}`, APP_STORE_URL), {
      headers: { authorization: `Bearer ${await signRequest()}` },
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    // It comes straight from Apple over TLS, never through the phone, so it is only decoded.
    if (response.ok) return decodeJwt((await response.json()).signedTransactionInfo);
    const { errorCode } = await response.json().catch(() => ({}));
    if (NO_SUCH_TRANSACTION.includes(errorCode)) return null;
    throw new Error(`The App Store answered with ${response.status}`);
  }

  return {
    async verify({ token, productId, amountRon }) {
      const bought = /^\d+$/.test(token) && (await fetchTransaction(token));
      const isValid =
        bought &&
        bought.bundleId === APPLE_BUNDLE_ID &&
        bought.environment.toLowerCase() === STORE_ENVIRONMENT &&
        bought.productId === productId &&
        // An account from another country pays for the same product in its own currency.
        (bought.currency !== 'RON' || bought.price === Math.round(amountRon * 1000)) &&
        !bought.revocationDate;
      if (!isValid) return null;
      return {
        transactionId: bought.transactionId,
        paymentId: bought.appAccountToken?.toLowerCase(),
        isPending: false,
      };
    },

    // On iOS it is the phone that finishes a transaction.
    async finish() {},
  };
}
