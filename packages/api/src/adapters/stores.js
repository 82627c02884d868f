import { toBani } from '@ograda/shared/money';
import { z } from 'zod';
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

const text = z.string().optional();
const webAddress = z.url({ protocol: /^https?$/ }).optional();

export const STORE_SETTINGS = {
  STORE_AMOUNTS_BANI: z
    .string()
    .regex(/^\s*\d+(\s*,\s*\d+)*\s*$/)
    .transform((list) => list.split(',').map(Number))
    .default([])
    .describe("the amounts of the stores' products, in bani, with commas between: 5000,15000"),
  STORE_ENVIRONMENT: z
    .enum(['production', 'sandbox'])
    .default('production')
    .describe('production, or sandbox to accept test purchases'),
  APP_STORE_ISSUER_ID: text.describe('the issuer id in App Store Connect'),
  APP_STORE_KEY_ID: text.describe('the id of the In-App Purchase key'),
  APP_STORE_PRIVATE_KEY: text.describe('that key, as PEM text'),
  APP_STORE_URL: webAddress.describe("the App Store Server API, if not at Apple's own address"),
  PLAY_PACKAGE_NAME: z.string().default('ro.ograda.app').describe("the Android app's package name"),
  PLAY_CLIENT_EMAIL: text.describe("the Google service account's address"),
  PLAY_PRIVATE_KEY: text.describe("that account's key, as PEM text"),
  PLAY_STORE_URL: webAddress.describe("the Play Developer API, if not at Google's own address"),
  PLAY_TOKEN_URL: webAddress.describe("the token service, if not at Google's own address"),
};

/** Settings that are of no use without others. */
export const STORE_SETTING_NEEDS = {
  APP_STORE_KEY_ID: ['APP_STORE_PRIVATE_KEY'],
  APP_STORE_PRIVATE_KEY: ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID'],
  PLAY_CLIENT_EMAIL: ['PLAY_PRIVATE_KEY'],
  PLAY_PRIVATE_KEY: ['PLAY_CLIENT_EMAIL'],
  // Either kind of phone may pay, and nothing is sold whose receipt could not be checked.
  STORE_AMOUNTS_BANI: ['APP_STORE_PRIVATE_KEY', 'PLAY_PRIVATE_KEY'],
};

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
