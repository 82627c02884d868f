import fp from 'fastify-plugin';
import { Refusal } from '../lib/refusal.js';

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    return new Refusal('too_large', { message: 'The body is too large.', limit: 'body' });
  }
  // Fastify's own refusals: broken JSON, a bad address, an unknown content type.
  if (error.statusCode < 500) return new Refusal('invalid', { fields: {} });
  return new Refusal('internal');
}

export function answerError(error, request, reply) {
  const { status, answer, retryAfterSeconds } = toRefusal(error);
  if (status >= 500) {
    request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  }
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.code(status).type('application/json').send(answer);
}

/** Gives every failure the one error shape, with nothing of its cause. */
export const errorsPlugin = fp(async (app) => {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw new Refusal('not_found');
  });
});
