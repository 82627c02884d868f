import { userChangeSchema } from '@ograda/shared/accounts';
import { z } from 'zod';
import { userAnswer } from '../auth/answers.js';
import { changeUser, readUser } from '../auth/users.js';
import { allow } from '../lib/access-rules.js';
import { pageAnswer, pageQuery } from '../lib/paging.js';
import { ownDataAnswer, ownMembershipAnswer } from './answers.js';
import { eraseAccount } from './deletion.js';
import { readOwnData } from './export.js';
import { listHomes } from './home.js';

export async function routes(app, { db, clock }) {
  app.get('/me', {
    config: { access: allow.signedIn },
    schema: { summary: "The user's profile", response: { 200: userAnswer } },
    handler: ({ caller }) => readUser(db, caller.userId),
  });

  app.patch('/me', {
    config: { access: allow.signedIn },
    schema: {
      summary: 'Change the profile',
      body: userChangeSchema,
      response: { 200: userAnswer },
    },
    handler: ({ caller, body }) => changeUser(db, { id: caller.userId, hasAccount: true }, body),
  });

  app.delete('/me', {
    config: { access: allow.signedIn },
    schema: { summary: 'Delete the account', response: { 204: z.null() } },
    async handler(request, reply) {
      await request.transaction(eraseAccount);
      reply.code(204);
    },
  });

  app.get('/me/export', {
    config: { access: allow.signedIn },
    schema: { summary: 'All that is stored about the user', response: { 200: ownDataAnswer } },
    handler: async ({ caller: { userId } }) => ({
      user: await readUser(db, userId),
      ...(await readOwnData(db, userId)),
    }),
  });

  app.get('/me/memberships', {
    config: { access: allow.signedIn },
    schema: {
      summary: "The user's live memberships, with what Home shows",
      querystring: pageQuery,
      response: { 200: pageAnswer(ownMembershipAnswer) },
    },
    handler: ({ caller, query }) => listHomes(db, clock.now(), caller.userId, query),
  });
}
