import { idField, lineField } from '@ograda/shared/fields';
import { NOTIFICATION_REFS } from '@ograda/shared/notifications';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { pageAnswer, pageOf, pageQuery } from '../lib/paging.js';
import { Refusal } from '../lib/refusal.js';
import { notificationAnswer } from './answers.js';
import {
  countUnreadOf,
  listNotifications,
  markManyRead,
  markOneRead,
  savePushToken,
} from './queries.js';
import { wordNotification } from './wording.js';

const toAnswer = (row) => ({
  id: row.id,
  userId: row.userId,
  associationId: row.associationId,
  associationName: row.association,
  kind: row.kind,
  refId: row.refId,
  ...wordNotification(row),
  readAt: row.readAt,
  createdAt: row.createdAt,
});

export async function routes(app, { db, clock }) {
  app.get('/notifications', {
    config: { access: allow.signedIn },
    schema: {
      summary: "The user's notifications",
      querystring: pageQuery,
      response: { 200: pageAnswer(notificationAnswer).extend({ unread: z.int() }) },
    },
    async handler({ caller, query }) {
      const [rows, unread] = await Promise.all([
        listNotifications(db, caller.userId, query),
        countUnreadOf(db, caller.userId),
      ]);
      return { ...pageOf(rows, query.limit, toAnswer), unread };
    },
  });

  app.post('/notifications/:id/read', {
    config: { access: allow.signedIn },
    schema: { summary: 'Mark a notification as read', response: { 204: z.null() } },
    async handler({ caller, params }, reply) {
      const id = idField.safeParse(params.id).data;
      if (!(await markOneRead(db, clock.now(), caller.userId, id))) throw new Refusal('not_found');
      reply.code(204);
    },
  });

  app.post('/notifications/read', {
    config: { access: allow.signedIn },
    schema: {
      summary: 'Mark all notifications as read, or those of one thing, kind or association',
      body: z
        .object({
          refId: idField,
          kind: z.enum(Object.keys(NOTIFICATION_REFS)),
          associationId: idField,
        })
        .partial(),
      response: { 204: z.null() },
    },
    async handler({ caller, body }, reply) {
      await markManyRead(db, clock.now(), caller.userId, body);
      reply.code(204);
    },
  });

  app.put('/me/push-tokens', {
    config: { access: allow.signedIn },
    schema: {
      summary: "Register this device's push token",
      body: z.object({ token: lineField(512), platform: lineField(20) }),
      response: { 204: z.null() },
    },
    async handler(request, reply) {
      await request.transaction((tx) => savePushToken(tx, request.caller, request.body));
      reply.code(204);
    },
  });
}
