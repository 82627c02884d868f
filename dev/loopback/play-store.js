import { randomUUID } from 'node:crypto';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { startLoopbackHttp } from './http.js';

const CLIENT_EMAIL = 'receipts@ograda.example';
const PURCHASE =
  '/androidpublisher/v3/applications/:app/purchases/products/:productId/tokens/:token';

/** Google's token service, and the Play Developer API's calls to read and consume a purchase. */
export async function startLoopbackPlayStore() {
  const accountKey = await generateKeyPair('RS256', { extractable: true });
  const accessToken = randomUUID();
  const purchases = new Map();

  async function isGranted(form) {
    const claims = { issuer: CLIENT_EMAIL, audience: 'https://oauth2.googleapis.com/token' };
    const grant = await jwtVerify(form.get('assertion'), accountKey.publicKey, claims).catch(
      () => null,
    );
    return (
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      grant?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
    );
  }

  function answer({ method, headers, params }, reply) {
    if (headers.authorization !== `Bearer ${accessToken}`) return reply.code(401).send();
    const [token, verb] = params.token.split(':');
    const { app, productId, record } = purchases.get(token) ?? {};
    if (app !== params.app || productId !== params.productId) return reply.code(400).send();
    if (method === 'GET') return reply.send(record);
    if (verb !== 'consume' || record.consumptionState === 1) return reply.code(400).send();
    record.consumptionState = 1;
    return reply.code(204).send();
  }

  const loopback = await startLoopbackHttp((server) => {
    server.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (request, text) => new URLSearchParams(text),
    );
    server.post('/token', async ({ body }, reply) =>
      (await isGranted(body))
        ? { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 }
        : reply.code(400).send({ error: 'invalid_grant' }),
    );
    server.route({ method: ['GET', 'POST'], url: PURCHASE, handler: answer });
  });

  return {
    ...loopback,
    settings: {
      PLAY_STORE_URL: loopback.url,
      PLAY_TOKEN_URL: `${loopback.url}/token`,
      PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
      PLAY_PRIVATE_KEY: await exportPKCS8(accountKey.privateKey),
    },

    /** Buys a payment's product, with `fields` laid over the usual ones. Returns the receipt. */
    purchase({ id, productId }, { app = 'ro.ograda.app', ...fields } = {}) {
      const token = `play.${randomUUID()}`;
      const record = {
        purchaseState: 0,
        consumptionState: 0,
        obfuscatedExternalAccountId: id,
        ...fields,
      };
      purchases.set(token, { app, productId, record });
      return { store: 'play_store', token };
    },

    /** What Google holds for a receipt, to read or to change. */
    recordOf: ({ token }) => purchases.get(token).record,
  };
}
