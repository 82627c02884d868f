import { idField } from '@ograda/shared/fields';
import DataLoader from 'dataloader';
import fp from 'fastify-plugin';
import { findCallers } from '../auth/callers.js';
import { touchSession } from '../auth/queries.js';
import { remembered } from '../lib/remembered.js';
import { digestOf } from '../lib/secrets.js';
import { touchMembership } from '../members/queries.js';

// A query that hangs, as on a dead connection, must not hold up the requests that come after it.
const MAX_BATCH_WAIT_MS = 250;

function endOf(query) {
  let timer;
  return new Promise((resolve) => {
    timer = setTimeout(resolve, MAX_BATCH_WAIT_MS);
    query.then(resolve, resolve);
  }).then(() => clearTimeout(timer));
}

/**
 * Finds out who is calling, and how they stand to the row that the route is about:
 * - `request.caller`: `{ sessionId, userId, membershipId, isAdmin, isPending }`, or null
 * - `request.subject`: `{ associationId, membershipId, isOwn }`
 *
 * Requests that arrive together share one query. Nothing is cached, so an ended session or
 * membership is refused at once.
 */
export const sessionsPlugin = fp(async (app, { db, clock }) => {
  const loaderFor = remembered((table) => {
    // A batch fills for as long as the one before it is out, so batches grow with the load.
    let previous = Promise.resolve();
    const batchScheduleFn = (send) => previous.then(() => setImmediate(send));
    function load(asked) {
      const found = findCallers(db, clock.now(), table, asked);
      previous = endOf(found);
      return found;
    }
    return new DataLoader(load, { cache: false, batchScheduleFn });
  });

  app.decorateRequest('caller', null);
  app.decorateRequest('subject', null);
  app.decorateRequest('identify', async function identify(table, id) {
    const token = /^Bearer (\S+)$/i.exec(this.headers.authorization)?.[1];
    if (!token) return;

    const subjectId = id ? idField.safeParse(id).data : null;
    const found = await loaderFor(table).load({ tokenHash: digestOf(token), subjectId });
    this.caller = found?.caller ?? null;
    this.subject = found?.subject ?? null;

    if (found?.isSessionStale) await touchSession(db, clock.now(), this.caller.sessionId);
    if (found?.isActivityStale) await touchMembership(db, clock.now(), this.caller.membershipId);
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access && access.who !== 'anyone') await request.identify(access.table, request.params.id);
  });
});
