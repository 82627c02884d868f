import {
  codeRequestSchema,
  codeSignInSchema,
  LOCALE_CODES,
  nameField,
} from '@ograda/shared/accounts';
import { clearable } from '@ograda/shared/fields';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { sessionAnswer } from './answers.js';
import { deleteSession, deleteSessionsOf } from './queries.js';
import { mailSignInCode, signInByApple, signInByCode } from './sign-in.js';

const appleSignInSchema = z.object({
  identityToken: z.string().min(1),
  nonce: z.string().min(1),
  authorizationCode: clearable(z.string()),
  name: clearable(nameField),
  locale: z.enum(LOCALE_CODES).default('en'),
});

export async function routes(app, services) {
  const { db } = services;

  app.post('/auth/code', {
    config: { access: allow.anyone },
    schema: {
      summary: 'Mail a sign-in code',
      body: codeRequestSchema,
      response: { 204: z.null() },
    },
    async handler(request, reply) {
      await mailSignInCode(services, request);
      reply.code(204);
    },
  });

  app.post('/auth/verify', {
    config: { access: allow.anyone },
    schema: {
      summary: 'Sign in with a mailed code',
      body: codeSignInSchema,
      response: { 200: sessionAnswer },
    },
    handler: (request) => signInByCode(request),
  });

  app.post('/auth/apple', {
    config: { access: allow.anyone },
    schema: {
      summary: 'Sign in with Apple',
      body: appleSignInSchema,
      response: { 200: sessionAnswer },
    },
    handler: (request) => signInByApple(services, request),
  });

  app.delete('/auth/session', {
    config: { access: allow.signedIn },
    schema: { summary: 'Sign out', response: { 204: z.null() } },
    async handler({ caller }, reply) {
      await deleteSession(db, caller.sessionId);
      reply.code(204);
    },
  });

  app.delete('/auth/other-sessions', {
    config: { access: allow.signedIn },
    schema: { summary: 'Sign out of all other devices', response: { 204: z.null() } },
    async handler({ caller }, reply) {
      await deleteSessionsOf(db, caller.userId, { except: caller.sessionId });
      reply.code(204);
    },
  });
}
