import { GATE_LISTS, gateAnswerSchema, gateEntryField } from '@ograda/shared/gate';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { pageAnswer, pageQuery } from '../lib/paging.js';
import { Refusal } from '../lib/refusal.js';
import { gateEntryAnswer, gateOverviewAnswer } from './answers.js';
import { answerByHand, takeOffGate, undoTick } from './changes.js';
import { listGateEntries, readGateOverview } from './overview.js';

const changingEntry = (change) => async (request, reply) => {
  const { subject, params, body } = request;
  if (!gateEntryField.safeParse(params.number).success) throw new Refusal('not_found');
  await request.transaction((tx) => change(tx, subject.associationId, params.number, body));
  reply.code(204);
};

export async function routes(app, { db, clock }) {
  const config = { access: allow.admin('associations') };

  app.get('/associations/:id/gate', {
    config,
    schema: {
      summary: 'How the gate is doing, and how many plates are in each of its lists',
      response: { 200: gateOverviewAnswer },
    },
    handler: ({ params }) => readGateOverview(db, params.id),
  });

  app.get('/associations/:id/gate/plates', {
    config,
    schema: {
      summary: 'The plates still to add, still to remove, or entered by someone else, by number',
      querystring: pageQuery.extend({
        list: z.enum(GATE_LISTS).default('to_add'),
        cursor: gateEntryField.optional(),
      }),
      response: { 200: pageAnswer(gateEntryAnswer) },
    },
    handler: ({ params, query }) => listGateEntries(db, clock.now(), params.id, query),
  });

  app.put('/associations/:id/gate/plates/:number', {
    config,
    schema: {
      summary: 'Answer for a manual gate: the plate was entered, or the barrier refused it',
      body: gateAnswerSchema,
      response: { 204: z.null() },
    },
    handler: changingEntry(answerByHand),
  });

  app.delete('/associations/:id/gate/plates/:number', {
    config,
    schema: {
      summary: "Remove someone else's entry or, at a manual gate, say that a plate was taken off",
      response: { 204: z.null() },
    },
    handler: changingEntry(takeOffGate),
  });

  app.delete('/associations/:id/gate/plates/:number/tick', {
    config,
    schema: {
      summary: "Undo an admin's tick at a manual gate, within the hour",
      response: { 204: z.null() },
    },
    handler: changingEntry(undoTick),
  });
}
