import { randomUUID } from 'node:crypto';
import fp from 'fastify-plugin';
import { claimId } from '../lib/creations.js';
import { lockAdminRights } from '../lib/locks.js';
import { Refusal } from '../lib/refusal.js';

function refuseTakenId(error) {
  throw error.constraint?.endsWith('_pkey') ? new Refusal('id_taken') : error;
}

const restsOnAdminRights = ({ caller, subject, routeOptions }) =>
  caller?.isAdmin && !(subject.isOwn && routeOptions.config.access.evenIfEnded);

/** The two ways in which a route writes. */
export const writesPlugin = fp(async (app, { db, clock }) => {
  /** A transaction by the caller, as of now. */
  app.decorateRequest('transaction', function transaction(work) {
    return db.transaction({ now: clock.now(), actorId: this.caller?.userId }, async (tx) => {
      if (restsOnAdminRights(this))
        await lockAdminRights(tx, this.caller, this.subject.associationId);
      return work(tx);
    });
  });

  /**
   * A create that may be repeated: `write(tx, id)` runs only the first time that the body's `id`
   * is sent. Returns `read(id)`, with the status set to 201, or to 200 for a repeat.
   */
  app.decorateReply('createOnce', async function createOnce({ write, read }) {
    const { request } = this;
    const id = request.body.id ?? randomUUID();
    const [path] = request.url.split('?');

    const isNew = await request
      .transaction(async (tx) => {
        if (request.body.id && !(await claimId(tx, id, path))) return false;
        await write(tx, id);
        return true;
      })
      .catch(refuseTakenId);

    const created = await read(id);
    if (!created) throw new Refusal('not_found');
    this.code(isNew ? 201 : 200);
    return created;
  });
});
