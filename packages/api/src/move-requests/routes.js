import { newMoveRequestSchema } from '@ograda/shared/move-requests';
import { allow } from '../lib/access-rules.js';
import { pageAnswer } from '../lib/paging.js';
import { ownerInScope, scopedPageQuery } from '../lib/scope.js';
import { moveRequestAnswer } from './answers.js';
import { askToMove, promiseToMove } from './asking.js';
import { listAllMoveRequests, listOwnMoveRequests, readMoveRequest } from './queries.js';

export async function routes(app, { db, clock }) {
  app.get('/associations/:id/move-requests', {
    config: { access: allow.member('associations') },
    schema: {
      summary: 'Requests to move a car, sent and received',
      querystring: scopedPageQuery,
      response: { 200: pageAnswer(moveRequestAnswer) },
    },
    handler: ({ params, caller, query }) =>
      ownerInScope({ caller, query })
        ? listOwnMoveRequests(db, clock.now(), caller.membershipId, query)
        : listAllMoveRequests(db, clock.now(), caller.membershipId, params.id, query),
  });

  app.post('/associations/:id/move-requests', {
    config: { access: allow.member('associations') },
    schema: {
      summary: "Ask a car's owner, or a guest's host, to move it",
      body: newMoveRequestSchema,
      response: { 200: moveRequestAnswer, 201: moveRequestAnswer },
    },
    handler: ({ caller, body }, reply) =>
      reply.createOnce({
        write: (tx, id) => askToMove(tx, caller.membershipId, { ...body, id }),
        read: (id) => readMoveRequest(db, clock.now(), caller.membershipId, id),
      }),
  });

  app.post('/move-requests/:id/answer', {
    config: { access: allow.own('move_requests') },
    schema: {
      summary: 'Answer "On my way" to everyone who waits for that car',
      response: { 200: moveRequestAnswer },
    },
    async handler(request) {
      const { caller, params } = request;
      await request.transaction((tx) => promiseToMove(tx, caller.membershipId, params.id));
      return readMoveRequest(db, clock.now(), caller.membershipId, params.id);
    },
  });
}
