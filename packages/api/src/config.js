import { z } from 'zod';
import { STORE_SETTING_NEEDS, STORE_SETTINGS } from './adapters/store-settings.js';

const text = z.string();
const webAddress = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));
const count = z.coerce.number().int().min(1);

const settings = z.object({
  DATABASE_URL: text.describe("PostgreSQL's address: postgres://user:password@host/database"),
  DATABASE_POOL_SIZE: count.default(10).describe('connections per process'),
  PUBLIC_URL: webAddress.describe('where people open the app: https://ograda.example'),
  HOST: text.default('127.0.0.1').describe('the address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000).describe('the port to listen on'),
  TRUSTED_PROXIES: text.optional().describe("the proxies' addresses, with commas between"),
  RATE_LIMIT_PER_MINUTE: count.default(600).describe('requests a minute for one session'),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('info, warn, error or silent'),
  FILES_DIR: text.describe('the folder for proofs and photos'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .describe('the mail server: smtp://user:password@host:587'),
  MAIL_FROM: text.describe('the sender of e-mail: Ograda <no-reply@ograda.example>'),
  GATE_URL: webAddress.optional().describe("the gate bridge's address"),
  GATE_TOKEN: text.optional().describe("the gate bridge's bearer token"),
  APPLE_BUNDLE_ID: text
    .refine((id) => id !== 'host.exp.Exponent')
    .default('ro.ograda.app')
    .describe("the iOS app's own bundle id, not Expo Go's"),
  APPLE_ID_URL: webAddress.default('https://appleid.apple.com').describe("Apple's sign-in service"),
  APPLE_TEAM_ID: text.optional().describe('the Apple developer team'),
  APPLE_KEY_ID: text.optional().describe('the id of the Sign in with Apple key'),
  APPLE_PRIVATE_KEY: text.optional().describe('that key, as PEM text'),
  ...STORE_SETTINGS,
});

/** Settings that are of no use without others. */
const NEEDS = {
  GATE_URL: ['GATE_TOKEN'],
  APPLE_KEY_ID: ['APPLE_PRIVATE_KEY'],
  APPLE_PRIVATE_KEY: ['APPLE_TEAM_ID', 'APPLE_KEY_ID'],
  ...STORE_SETTING_NEEDS,
};

export class SettingsError extends Error {}

/** The checked settings. A blank one counts as not set. */
export function readConfig(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = settings.safeParse(given);
  const faulty = [
    ...(error?.issues.map((issue) => issue.path[0]) ?? []),
    ...Object.keys(NEEDS)
      .filter((name) => given[name])
      .flatMap((name) => NEEDS[name].filter((needed) => !given[needed])),
  ];
  if (faulty.length === 0) return data;

  const lines = [...new Set(faulty)].map(
    (name) =>
      `  ${name} is ${given[name] ? 'not valid' : 'missing'} (${settings.shape[name].description})`,
  );
  throw new SettingsError(['Ograda cannot start with these settings:', ...lines].join('\n'));
}
