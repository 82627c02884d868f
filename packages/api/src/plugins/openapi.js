import swagger from '@fastify/swagger';
import fp from 'fastify-plugin';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { REFUSAL_CODES } from '../lib/refusal.js';
import { VERSION } from '../lib/version.js';

const WHO = {
  anyone: 'Anyone',
  signedIn: 'Any signed-in user',
  member: 'A member of the association',
  own: 'The member concerned, or an admin of the association',
  admin: 'An admin of the association',
};

const errorAnswer = z.object({
  error: z.looseObject({
    code: z.enum(REFUSAL_CODES),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    limit: z.string().optional().describe('Which limit was passed'),
    line: z.int().optional().describe('Where a statement could not be read'),
    value: z.string().optional().describe('What stands there'),
  }),
});

const toJsonSchema = (schema) =>
  z.toJSONSchema(schema, {
    target: 'draft-7',
    io: 'input',
    unrepresentable: 'any',
    // Later releases add fields, so a client must not be told that there can be no more.
    override: ({ jsonSchema }) => {
      if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
    },
  });

function describeForm(body = z.object({}), { field, maxFiles, required }) {
  const files = maxFiles > 1 ? z.array(z.file()).max(maxFiles) : z.file();
  const form = body.safeExtend({ [field]: required ? files : files.optional() });
  return { consumes: ['multipart/form-data'], body: toJsonSchema(form) };
}

function describeRoute({ schema: { body, querystring, response = {}, ...rest } = {}, url, route }) {
  const { access, upload } = route.config;
  const answers = Object.entries(response).map(([status, shape]) => [status, toJsonSchema(shape)]);
  const schema = {
    description: `${WHO[access.who]}${access.whilePending ? ', also while pending' : ''}.`,
    ...rest,
    security: access.who === 'anyone' ? [] : [{ session: [] }],
    ...(querystring && { querystring: toJsonSchema(querystring) }),
    ...(body && { body: toJsonSchema(body) }),
    ...(upload && describeForm(body, upload)),
    response: { ...Object.fromEntries(answers), default: toJsonSchema(errorAnswer) },
  };
  return { url, schema };
}

/** Describes the API from its routes' own schemas and access rules. */
export const openApiPlugin = fp(async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ograda API', version: VERSION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });

  app.get('/openapi.json', {
    config: { access: allow.signedIn },
    schema: { summary: 'This description', response: { 200: z.looseObject({}) } },
    handler: async () => app.swagger(),
  });
});
