import { userChangeSchema } from '@ograda/shared/accounts';
import { userAnswer } from '../auth/answers.js';
import { changeUser, readUser } from '../auth/users.js';
import { allow } from '../lib/access-rules.js';
import { jsonPageOf, pageAnswer, pageQuery } from '../lib/paging.js';
import { ownMembershipAnswer } from './answers.js';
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

  app.get('/me/memberships', {
    config: { access: allow.signedIn },
    schema: {
      summary: "The user's live memberships, with what Home shows",
      querystring: pageQuery,
      response: { 200: pageAnswer(ownMembershipAnswer) },
    },
    handler: async ({ caller, query }) =>
      jsonPageOf(await listHomes(db, clock.now(), caller.userId, query), query.limit),
  });
}
