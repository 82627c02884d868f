import { importPKCS8, SignJWT } from 'jose';

const GOOGLE_TOKENS = 'https://oauth2.googleapis.com/token';
const PUBLISHER = 'https://androidpublisher.googleapis.com';
const [BOUGHT, PENDING] = [0, 2];
const TEST_PURCHASE = 0;
const NOT_CONSUMED = 0;
// What Google answers for a token that is unknown, too old, or another app's or product's.
const NO_SUCH_PURCHASE = [400, 404, 410];

/** The Google Play Developer API, as a `Store`. A purchase's token is its transaction id. */
export function createPlayStore(config, { timeoutMs = 8000 } = {}) {
  const { PLAY_STORE_URL = PUBLISHER, PLAY_TOKEN_URL = GOOGLE_TOKENS, PLAY_PACKAGE_NAME } = config;
  const products = `/androidpublisher/v3/applications/${PLAY_PACKAGE_NAME}/purchases/products`;
  let access;

  async function call(url, options, refusals = []) {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(url, { ...options, redirect: 'error', signal });
    const text = await response.text();
    if (response.ok) return text ? JSON.parse(text) : {};
    if (refusals.includes(response.status)) return null;
    access = undefined;
    throw new Error(`Google Play answered with ${response.status}`);
  }

  async function accessToken() {
    if (access?.renewAt > Date.now()) return access.token;
    const assertion = await new SignJWT({
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(config.PLAY_CLIENT_EMAIL)
      .setAudience(GOOGLE_TOKENS)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(config.PLAY_PRIVATE_KEY, 'RS256'));
    const grant = { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion };
    const answer = await call(PLAY_TOKEN_URL, { method: 'POST', body: new URLSearchParams(grant) });
    access = { token: answer.access_token, renewAt: Date.now() + (answer.expires_in - 60) * 1000 };
    return access.token;
  }

  async function callPublisher(method, path, refusals) {
    const headers = { authorization: `Bearer ${await accessToken()}` };
    return call(new URL(path, PLAY_STORE_URL), { method, headers }, refusals);
  }

  const pathOf = (productId, token) =>
    `${products}/${productId}/tokens/${encodeURIComponent(token)}`;

  // Any `purchaseType` means that no money was paid: a test, a promo code or a reward.
  const isPaidFor = ({ purchaseType }) =>
    purchaseType === undefined ||
    (purchaseType === TEST_PURCHASE && config.STORE_ENVIRONMENT === 'sandbox');

  return {
    async verify({ token, productId }) {
      const purchase = await callPublisher('GET', pathOf(productId, token), NO_SUCH_PURCHASE);
      const isValid =
        [BOUGHT, PENDING].includes(purchase?.purchaseState) &&
        isPaidFor(purchase) &&
        (purchase.productId ?? productId) === productId &&
        !(purchase.purchaseState === BOUGHT && purchase.refundableQuantity === 0);
      if (!isValid) return null;
      return {
        transactionId: token,
        paymentId: purchase.obfuscatedExternalAccountId,
        isPending: purchase.purchaseState === PENDING,
      };
    },

    async finish({ transactionId, productId }) {
      const path = pathOf(productId, transactionId);
      const purchase = await callPublisher('GET', path, NO_SUCH_PURCHASE);
      if (purchase?.purchaseState === BOUGHT && purchase.consumptionState === NOT_CONSUMED) {
        await callPublisher('POST', `${path}:consume`);
      }
    },
  };
}
