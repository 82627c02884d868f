import { randomInt } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { bodyOf, createCaller } from '../packages/api/test/support/client.js';
import { createPeople } from '../packages/api/test/support/people.js';
import { timed } from './timing.js';

const MAX_TRIES = 120;
const RETRY_MS = 250;

/** Callers that behave as the app does: any replica will do, and what got no answer is sent again. */
export function createTraffic({ apis, smtp }) {
  const anyReplica = () => apis[randomInt(apis.length)].url;
  const answers = [];
  const ending = new AbortController();
  setMaxListeners(0, ending.signal);
  const pause = (ms) => sleep(ms, null, { signal: ending.signal });

  function callerWith(token) {
    const calling = (method) => async (path, body) => {
      for (let tries = 0; tries < MAX_TRIES; tries++) {
        const askedAt = performance.now();
        const answer = await timed(() =>
          createCaller(anyReplica(), token).send(method, path, body),
        );
        answers.push({ askedAt, status: answer.status, ms: answer.ms });
        // The try before this one took effect, and only its answer was lost.
        if (tries > 0 && answer.body?.error?.code === 'already_decided') return null;
        if (![0, 503].includes(answer.status)) return bodyOf(answer);
        await pause(RETRY_MS);
      }
      throw new Error(`${method} ${path} was never answered`);
    };
    return { get: calling('GET'), post: calling('POST'), patch: calling('PATCH') };
  }

  /** A code works once, so a sign-in that broke off starts afresh. */
  async function signIn(tries = 1) {
    try {
      const { token, email } = await createPeople(anyReplica(), smtp.inbox).signIn();
      return { ...callerWith(token), token, email };
    } catch (error) {
      if (tries === MAX_TRIES) throw error;
      await pause(4 * RETRY_MS);
      return signIn(tries + 1);
    }
  }

  const signedIn = [];
  const newUser = async () => signedIn.pop() ?? signIn();
  async function signInAhead(count) {
    const limit = pLimit(8);
    signedIn.push(...(await Promise.all(Array.from({ length: count }, () => limit(signIn)))));
  }

  /** Waits out a spell of time. Its `answers()` are those so far to what was sent in it. */
  async function watchFor(ms) {
    const start = performance.now();
    await pause(ms);
    return {
      answers: () => answers.filter(({ askedAt }) => askedAt >= start && askedAt < start + ms),
    };
  }

  return { newUser, signInAhead, answers, watchFor, abandon: () => ending.abort() };
}
