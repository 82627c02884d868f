import { DAY } from '@ograda/api/src/lib/clock.js';
import { bodyOf } from '@ograda/api/test/support/client.js';

// Well within the time after which an unused session ends.
const SESSION_MS = 170 * DAY;

/** Someone who uses the API, signing in when they need to. Each call resolves to the answer's body. */
export function createActor({ signIn, clock }, profile) {
  let session;
  let lastSeen = 0;

  const calling = (method) => async (path, body) => {
    if (clock.now() - lastSeen > SESSION_MS) session = signIn(profile);
    lastSeen = clock.now();
    return bodyOf((await session).send(method, path, body));
  };

  return {
    name: profile.name,
    get: calling('GET'),
    post: calling('POST'),
    put: calling('PUT'),
    patch: calling('PATCH'),
    delete: calling('DELETE'),
  };
}
