import { MAX_FILE_BYTES, MAX_TICKET_PHOTOS } from '@ograda/shared/limits';
import {
  newMessageSchema,
  newTicketSchema,
  TICKET_FILTERS,
  ticketChangeSchema,
} from '@ograda/shared/tickets';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { pageAnswer, pageQuery } from '../lib/paging.js';
import { ownerInScope, scopedPageQuery } from '../lib/scope.js';
import { createWithUploads, sendStoredFile, thumbnailPathOf } from '../uploads/storage.js';
import { messageAnswer, ticketAnswer, ticketCountsAnswer } from './answers.js';
import {
  countTickets,
  findPhotoFiles,
  listThread,
  listTickets,
  readThreadEntry,
  readTicket,
} from './queries.js';
import { changeTicketStatus, fileTicket, replyToTicket } from './threads.js';

const READERS = allow.own('tickets', { whilePending: true });

export async function routes(app, services) {
  const { db, clock, files } = services;

  app.get('/associations/:id/tickets', {
    config: { access: allow.member('associations', { whilePending: true }) },
    schema: {
      summary: "One's own tickets or, for an admin, all of them",
      querystring: scopedPageQuery.extend({ status: z.enum(TICKET_FILTERS).optional() }),
      response: { 200: pageAnswer(ticketAnswer) },
    },
    async handler({ params, caller, query }) {
      const onlyOwn = ownerInScope({ caller, query }) !== null;
      return listTickets(db, clock.now(), caller, params.id, { ...query, onlyOwn });
    },
  });

  app.get('/associations/:id/ticket-counts', {
    config: { access: allow.admin('associations') },
    schema: {
      summary: 'How many tickets each filter holds',
      response: { 200: ticketCountsAnswer },
    },
    handler: ({ params }) => countTickets(db, params.id),
  });

  app.post('/associations/:id/tickets', {
    config: {
      access: allow.member('associations'),
      upload: { field: 'photos', maxFiles: MAX_TICKET_PHOTOS, maxBytes: MAX_FILE_BYTES },
    },
    schema: {
      summary: 'Open a ticket',
      body: newTicketSchema,
      response: { 200: ticketAnswer, 201: ticketAnswer },
    },
    handler: ({ caller, body }, reply) =>
      createWithUploads(services, reply, {
        folder: 'tickets',
        accepts: ['image/jpeg', 'image/png', 'image/webp'],
        thumbnails: true,
        write(tx, id, photos) {
          const photoPaths = photos.map((photo) => photo.path);
          return fileTicket(tx, caller.membershipId, { ...body, id, photoPaths });
        },
        read: (id) => readTicket(db, clock.now(), caller, id),
      }),
  });

  app.get('/tickets/:id', {
    config: { access: READERS },
    schema: { summary: 'One ticket', response: { 200: ticketAnswer } },
    handler: ({ params, caller }) => readTicket(db, clock.now(), caller, params.id),
  });

  app.patch('/tickets/:id', {
    config: { access: allow.admin('tickets') },
    schema: {
      summary: "Change a ticket's status",
      body: ticketChangeSchema,
      response: { 200: ticketAnswer },
    },
    handler: (request) =>
      request.transaction(async (tx) => {
        const { params, caller, body } = request;
        await changeTicketStatus(tx, params.id, body.status);
        return readTicket(tx, tx.now, caller, params.id);
      }),
  });

  app.get('/tickets/:id/photos/:number', {
    config: { access: READERS },
    schema: {
      summary: "One of a ticket's photos, counted from 1",
      querystring: z.object({ size: z.enum(['full', 'small']).default('full') }),
      produces: ['image/jpeg'],
      response: { 200: z.file() },
    },
    async handler({ params, query }, reply) {
      const photos = await findPhotoFiles(db, params.id);
      const paths = query.size === 'small' ? photos.map(thumbnailPathOf) : photos;
      return sendStoredFile(files, reply, paths[params.number - 1]);
    },
  });

  app.get('/tickets/:id/messages', {
    config: { access: READERS },
    schema: {
      summary: "A ticket's messages and changes of status",
      querystring: pageQuery,
      response: { 200: pageAnswer(messageAnswer) },
    },
    handler: ({ params, caller, query }) => listThread(db, caller, params.id, query),
  });

  app.post('/tickets/:id/messages', {
    config: { access: allow.own('tickets') },
    schema: {
      summary: "Write in a ticket's thread. The author's message reopens a resolved ticket.",
      body: newMessageSchema,
      response: { 200: messageAnswer, 201: messageAnswer },
    },
    handler: ({ params, caller, body }, reply) =>
      reply.createOnce({
        write: (tx, id) => replyToTicket(tx, params.id, { ...body, id }),
        read: (id) => readThreadEntry(db, caller, id),
      }),
  });
}
