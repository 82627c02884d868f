import { SIGN_IN_CODE_LENGTH } from '@ograda/shared/accounts';
import { DAY, HOUR } from '../lib/clock.js';
import { limitGuesses, refundUse, spendQuotas } from '../lib/quotas.js';
import { Refusal, refuseAsUnavailable } from '../lib/refusal.js';
import { digestOf, drawCode, drawToken } from '../lib/secrets.js';
import { phrase } from '../lib/wording.js';
import { countWrongTry, insertSession, saveSignInCode, takeSignInCode } from './queries.js';
import {
  ensureUserWithEmail,
  findLocaleByEmail,
  linkAppleId,
  lockAppleUser,
  readUser,
} from './users.js';

const CODE_MINUTES = 10;
const MAX_WRONG_TRIES = 5;

const codeQuotas = (email, ip) => [
  { limit: 'sign_in_codes', per: email, max: 5, windowMs: HOUR },
  { limit: 'sign_in_codes', per: ip, max: 600, windowMs: HOUR },
];

const wrongCodeQuotas = (email, ip) => [
  { limit: 'wrong_sign_in_codes', per: `${email} ${ip}`, max: 20, windowMs: DAY },
  { limit: 'wrong_sign_in_codes', per: email, max: 60, windowMs: DAY },
  { limit: 'wrong_sign_in_codes', per: ip, max: 200, windowMs: DAY },
];

const hashCode = (email, code) => digestOf(`${email} ${code}`);

async function startSession(tx, userId) {
  const token = drawToken();
  await insertSession(tx, userId, digestOf(token));
  return { token, user: await readUser(tx, userId) };
}

export async function mailSignInCode({ db, clock, mailer }, request) {
  const { email } = request.body;
  const locale = request.body.locale ?? (await findLocaleByEmail(db, email)) ?? 'en';
  const [addressUse] = await request.transaction((tx) =>
    spendQuotas(tx, codeQuotas(email, request.ip)),
  );

  const code = drawCode('0123456789', SIGN_IN_CODE_LENGTH);
  try {
    await mailer.send({
      to: email,
      subject: phrase(locale, 'signIn.subject'),
      text: phrase(locale, 'signIn.text', { code, minutes: CODE_MINUTES }),
    });
  } catch (error) {
    // An outage must not lock the user out for an hour after it is over.
    await refundUse(db, addressUse);
    refuseAsUnavailable(error);
  }
  const codeHash = hashCode(email, code);
  await saveSignInCode(db, clock.now(), { email, codeHash, locale, minutes: CODE_MINUTES });
}

export function signInByCode(request) {
  const { email, code } = request.body;
  return limitGuesses(request, wrongCodeQuotas(email, request.ip), async (tx) => {
    const codeHash = hashCode(email, code);
    const locale = await takeSignInCode(tx, { email, codeHash, maxWrongTries: MAX_WRONG_TRIES });
    if (locale) return startSession(tx, await ensureUserWithEmail(tx, { email, locale }));
    await countWrongTry(tx, email);
    return null;
  });
}

export async function signInByApple({ appleId }, request) {
  const { identityToken, nonce, authorizationCode, name, locale } = request.body;
  const identity = await appleId.verify({ identityToken, nonce }).catch(refuseAsUnavailable);
  if (!identity) throw new Refusal('code_not_valid');

  // Apple wants this token revoked when the account is deleted.
  const refreshToken =
    authorizationCode && (await appleId.exchange(authorizationCode).catch(refuseAsUnavailable));

  return request.transaction(async (tx) => {
    const { sub, emailVerified } = identity;
    const email = (emailVerified && identity.email?.toLowerCase()) || null;
    const userId =
      (await lockAppleUser(tx, sub)) ?? (await ensureUserWithEmail(tx, { email, locale }));
    await linkAppleId(tx, userId, { sub, name, refreshToken });
    return startSession(tx, userId);
  });
}
