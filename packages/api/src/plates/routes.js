import { newPlateSchema } from '@ograda/shared/plates';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { pageAnswer, pageQuery } from '../lib/paging.js';
import { plateAnswer } from './answers.js';
import { addPlate, removePlate, retryPlate } from './changes.js';
import { listPlates, readPlate } from './queries.js';

export async function routes(app, { db }) {
  app.get('/memberships/:id/plates', {
    config: { access: allow.own('memberships') },
    schema: {
      summary: "A member's plates, each with the gate's answer",
      querystring: pageQuery,
      response: { 200: pageAnswer(plateAnswer) },
    },
    handler: ({ params, query }) => listPlates(db, params.id, query),
  });

  app.post('/memberships/:id/plates', {
    config: { access: allow.own('memberships') },
    schema: {
      summary: 'Add a plate, and send it to the gate',
      body: newPlateSchema,
      response: { 200: plateAnswer, 201: plateAnswer },
    },
    handler: ({ params, body }, reply) =>
      reply.createOnce({
        write: (tx, id) => addPlate(tx, params.id, { id, number: body.number }),
        read: (id) => readPlate(db, id),
      }),
  });

  app.post('/plates/:id/retry', {
    config: { access: allow.own('plates') },
    schema: { summary: 'Send a plate to the gate again', response: { 200: plateAnswer } },
    handler: (request) =>
      request.transaction(async (tx) => {
        await retryPlate(tx, request.subject.membershipId, request.params.id);
        return readPlate(tx, request.params.id);
      }),
  });

  app.delete('/plates/:id', {
    config: { access: allow.own('plates') },
    schema: { summary: 'Delete a plate, and take it off the gate', response: { 204: z.null() } },
    async handler(request, reply) {
      const { subject, params } = request;
      await request.transaction((tx) => removePlate(tx, subject.membershipId, params.id));
      reply.code(204);
    },
  });
}
