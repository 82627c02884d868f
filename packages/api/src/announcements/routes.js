import { newAnnouncementSchema } from '@ograda/shared/announcements';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { pageAnswer, pageQuery } from '../lib/paging.js';
import { announcementAnswer } from './answers.js';
import { postAnnouncement, takeAnnouncementDown } from './board.js';
import { listAnnouncements, readAnnouncement } from './queries.js';

export async function routes(app, { db }) {
  app.get('/associations/:id/announcements', {
    config: { access: allow.member('associations') },
    schema: {
      summary: "The administration's announcements",
      querystring: pageQuery,
      response: { 200: pageAnswer(announcementAnswer) },
    },
    handler: ({ params, query }) => listAnnouncements(db, params.id, query),
  });

  app.post('/associations/:id/announcements', {
    config: { access: allow.admin('associations') },
    schema: {
      summary: 'Announce something to all approved members',
      body: newAnnouncementSchema,
      response: { 200: announcementAnswer, 201: announcementAnswer },
    },
    handler: ({ subject: { associationId }, caller: { membershipId }, body }, reply) =>
      reply.createOnce({
        write: (tx, id) => postAnnouncement(tx, { ...body, id, associationId, membershipId }),
        read: (id) => readAnnouncement(db, id),
      }),
  });

  app.delete('/announcements/:id', {
    config: { access: allow.admin('announcements') },
    schema: {
      summary: 'Take an announcement down, with its notifications',
      response: { 204: z.null() },
    },
    async handler(request, reply) {
      await request.transaction((tx) => takeAnnouncementDown(tx, request.params.id));
      reply.code(204);
    },
  });
}
