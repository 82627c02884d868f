import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startLoopbackAppStore } from '../../../../dev/loopback/app-store.js';
import { FAULTS } from '../../../../dev/loopback/behaviour.js';
import { startLoopbackPlayStore } from '../../../../dev/loopback/play-store.js';
import { createAppStore } from '../../src/adapters/app-store.js';
import { createPlayStore } from '../../src/adapters/play-store.js';

const APP = {
  APPLE_BUNDLE_ID: 'ro.ograda.app',
  PLAY_PACKAGE_NAME: 'ro.ograda.app',
  STORE_ENVIRONMENT: 'production',
};
const PAYMENT = { id: 'payment-1', productId: 'parking.4990', amountRon: '49.90' };

const STORES = {
  'the App Store': {
    server: await startLoopbackAppStore(),
    create: createAppStore,
    inSandbox: { environment: 'Sandbox' },
    wrongKey: { APP_STORE_KEY_ID: 'REVOKED' },
  },
  'Google Play': {
    server: await startLoopbackPlayStore(),
    create: createPlayStore,
    inSandbox: { purchaseType: 0 },
    wrongKey: { PLAY_CLIENT_EMAIL: 'deleted@ograda.example' },
  },
};

for (const [name, { server, create, inSandbox, wrongKey }] of Object.entries(STORES)) {
  after(() => server.close());
  const verify = ({ token }, settings, options) =>
    create({ ...APP, ...server.settings, ...settings }, options).verify({ ...PAYMENT, token });

  test(`a test purchase in ${name} counts only where the sandbox is selected`, async () => {
    const receipt = server.purchase(PAYMENT, inSandbox);
    assert.equal(await verify(receipt), null);
    assert.deepEqual(await verify(receipt, { STORE_ENVIRONMENT: 'sandbox' }), {
      transactionId: receipt.token,
      paymentId: PAYMENT.id,
      isPending: false,
    });
  });

  test(`only the exact token names a purchase in ${name}`, async () => {
    const { token } = server.purchase(PAYMENT);
    for (const other of ['1', `${token}?`, `${token}#`, `./${token}`]) {
      assert.equal(await verify({ token: other }), null);
    }
  });

  test(`a good receipt is not called bad when ${name} refuses the server's key`, () =>
    assert.rejects(verify(server.purchase(PAYMENT), wrongKey)));

  for (const fault of FAULTS) {
    test(`a good receipt is not called bad while ${name} is ${fault}`, async (t) => {
      server.behave(fault);
      t.after(() => server.behave('normal'));
      await assert.rejects(verify(server.purchase(PAYMENT), {}, { timeoutMs: 100 }));
    });
  }
}
