import { searchField } from '@ograda/shared/fields';
import { newPassSchema, PASS_FILTERS } from '@ograda/shared/passes';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { pageAnswer } from '../lib/paging.js';
import { ownerInScope, scopedPageQuery } from '../lib/scope.js';
import { passAnswer } from './answers.js';
import { issuePass, revokePass } from './issuing.js';
import { listPasses, readPass } from './queries.js';

export async function routes(app, { db, clock }) {
  const read = (id) => readPass(db, clock.now(), id);

  app.get('/associations/:id/passes', {
    config: { access: allow.member('associations') },
    schema: {
      summary: 'Guest passes',
      querystring: scopedPageQuery.extend({
        filter: z.enum(PASS_FILTERS).optional(),
        q: searchField.describe("A plate, the guest's name, or the issuer's name or flat"),
      }),
      response: { 200: pageAnswer(passAnswer) },
    },
    handler(request) {
      const whose = { associationId: request.params.id, membershipId: ownerInScope(request) };
      return listPasses(db, clock.now(), whose, request.query);
    },
  });

  app.post('/associations/:id/passes', {
    config: { access: allow.member('associations') },
    schema: {
      summary: 'Issue a guest pass',
      body: newPassSchema,
      response: { 200: passAnswer, 201: passAnswer },
    },
    handler: ({ caller, body }, reply) =>
      reply.createOnce({
        write: (tx, id) => issuePass(tx, caller.membershipId, { ...body, id }),
        read,
      }),
  });

  app.get('/passes/:id', {
    config: { access: allow.own('passes') },
    schema: { summary: 'A guest pass', response: { 200: passAnswer } },
    handler: ({ params }) => read(params.id),
  });

  app.post('/passes/:id/revoke', {
    config: { access: allow.own('passes') },
    schema: {
      summary: 'End a guest pass now; one that has already ended stays as it is',
      response: { 200: passAnswer },
    },
    async handler(request) {
      await request.transaction((tx) => revokePass(tx, request.params.id, request.subject));
      return read(request.params.id);
    },
  });
}
