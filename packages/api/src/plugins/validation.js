import fp from 'fastify-plugin';
import { Refusal } from '../lib/refusal.js';

function refuseIssues(issues) {
  const fields = {};
  for (const { path, message } of issues) fields[path.join('.') || 'body'] ??= message;
  const isOnlyTheCode = issues.every(({ message }) => message === 'code_not_valid');
  return new Refusal(isOnlyTheCode ? 'code_not_valid' : 'invalid', { fields });
}

const hasBody = (headers) => headers['content-length'] > 0 || 'transfer-encoding' in headers;

/** Checks and cleans a request with the zod schemas of its route. */
export const validationPlugin = fp(async (app) => {
  // Many clients name a type even when they send nothing, which Fastify would refuse.
  app.addHook('onRequest', ({ raw: { headers } }, reply, done) => {
    if (!hasBody(headers)) delete headers['content-type'];
    done();
  });
  app.setValidatorCompiler(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error: refuseIssues(error.issues) } : { value: data };
  });
  // Answers' schemas describe the API, and the tests hold each answer to its own.
  app.setSerializerCompiler(() => JSON.stringify);
});
