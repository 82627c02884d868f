import { exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { startLoopbackHttp } from './http.js';

const BUNDLE_ID = 'ro.ograda.app';
const ISSUER_ID = '0f6c5b1e-3d52-4a77-9b0e-6a1c2d3e4f50';
const KEY_ID = 'IAP1234567';

/** The App Store Server API's Get Transaction Info, with keys made on the spot. */
export async function startLoopbackAppStore() {
  const appleKey = await generateKeyPair('ES256');
  const teamKey = await generateKeyPair('ES256', { extractable: true });
  const transactions = new Map();

  async function isFromTeam({ authorization = '' }) {
    const claims = {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      maxTokenAge: '1h',
    };
    const token = authorization.replace('Bearer ', '');
    const signed = await jwtVerify(token, teamKey.publicKey, claims).catch(() => null);
    return signed?.protectedHeader.kid === KEY_ID && signed.payload.bid === BUNDLE_ID;
  }

  const loopback = await startLoopbackHttp((server) => {
    server.get('/inApps/v1/transactions/:id', async ({ headers, params }, reply) => {
      if (!(await isFromTeam(headers))) return reply.code(401).send('Unauthenticated');
      if (!transactions.has(params.id)) return reply.code(404).send({ errorCode: 4040010 });
      const signedTransactionInfo = await new SignJWT(transactions.get(params.id))
        .setProtectedHeader({ alg: 'ES256' })
        .sign(appleKey.privateKey);
      return { signedTransactionInfo };
    });
  });

  return {
    ...loopback,
    settings: {
      APP_STORE_URL: loopback.url,
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: KEY_ID,
      APP_STORE_PRIVATE_KEY: await exportPKCS8(teamKey.privateKey),
    },

    /** Buys a payment's product, with `fields` laid over the usual ones. Returns the receipt. */
    purchase({ id, productId, amountRon }, fields) {
      const transactionId = String(2e15 + transactions.size);
      transactions.set(transactionId, {
        transactionId,
        productId,
        bundleId: BUNDLE_ID,
        price: Math.round(amountRon * 1000),
        currency: 'RON',
        environment: 'Production',
        appAccountToken: id,
        ...fields,
      });
      return { store: 'app_store', token: transactionId };
    },
  };
}
