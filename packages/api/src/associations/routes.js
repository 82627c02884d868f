import { associationChangeSchema, newAssociationSchema } from '@ograda/shared/associations';
import { wakeSite } from '../gate/sites.js';
import { issueInviteCode } from '../invites/codes.js';
import { allow } from '../lib/access-rules.js';
import { seatFounder } from '../members/joining.js';
import { associationAnswer, summaryAnswer, visibleAssociationAnswer } from './answers.js';
import { insertAssociation, readAssociation } from './queries.js';
import { changeAssociation } from './settings.js';
import { readSummary } from './summary.js';

export async function routes(app, { db, clock }) {
  app.post('/associations', {
    config: { access: allow.signedIn },
    schema: {
      summary: 'Register an association, and become its admin',
      body: newAssociationSchema,
      response: { 200: associationAnswer, 201: associationAnswer },
    },
    handler: (request, reply) =>
      reply.createOnce({
        async write(tx, id) {
          await insertAssociation(tx, { ...request.body, id });
          await seatFounder(tx, id, request.body.unitLabel);
          await issueInviteCode(tx, id);
          await wakeSite(tx, id);
        },
        // A founder who repeats the request after leaving is a stranger like any other.
        async read(id) {
          await request.identify('associations', id);
          return request.caller?.isAdmin && readAssociation(db, id);
        },
      }),
  });

  app.get('/associations/:id', {
    config: { access: allow.member('associations', { whilePending: true }) },
    schema: { summary: 'An association', response: { 200: visibleAssociationAnswer } },
    handler: ({ params, caller }) => readAssociation(db, params.id, caller),
  });

  app.patch('/associations/:id', {
    config: { access: allow.admin('associations') },
    schema: {
      summary: "Change an association's settings",
      body: associationChangeSchema,
      response: { 200: associationAnswer },
    },
    handler: (request) =>
      request.transaction(async (tx) => {
        const { associationId } = request.subject;
        await changeAssociation(tx, associationId, request.body);
        return readAssociation(tx, associationId);
      }),
  });

  app.get('/associations/:id/summary', {
    config: { access: allow.admin('associations') },
    schema: {
      summary: 'The count behind each filter of members, and what waits for the admin',
      response: { 200: summaryAnswer },
    },
    handler: ({ params }) => readSummary(db, clock.now(), params.id),
  });
}
