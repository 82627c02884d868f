import { z } from 'zod';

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
