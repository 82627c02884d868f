import { toBani } from '@ograda/shared/money';
import { createAppStore } from './app-store.js';
import { createPlayStore } from './play-store.js';

/**
 * @typedef {object} Store Each call throws if the store cannot be reached.
 * @property {(asked: { token: string, productId: string, amountRon: string }) =>
 *   Promise<{ transactionId: string, paymentId?: string, isPending: boolean } | null>} verify
 *   Null unless the token is a purchase of that product, in this app, paid for and not refunded.
 * @property {(purchase: { transactionId: string, productId: string }) => Promise<void>} finish
 *   Says that the purchase was delivered. Safe to repeat.
 */

/** Both stores by name, and the amounts that they have a product for. */
export function createStores(config) {
  const stores = {
    app_store: config.APP_STORE_PRIVATE_KEY && createAppStore(config),
    play_store: config.PLAY_PRIVATE_KEY && createPlayStore(config),
  };

  function storeNamed(name) {
    if (!stores[name]) throw new Error(`No key is set for ${name}`);
    return stores[name];
  }

  return {
    sells: (amountRon) => config.STORE_AMOUNTS_BANI.includes(toBani(amountRon)),
    verify: async (name, asked) => storeNamed(name).verify(asked),
    finish: async (name, purchase) => storeNamed(name).finish(purchase),
  };
}
