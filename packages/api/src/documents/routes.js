import { newDocumentSchema } from '@ograda/shared/documents';
import { MAX_FILE_BYTES } from '@ograda/shared/limits';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { pageAnswer, pageQuery } from '../lib/paging.js';
import { createWithUploads, sendStoredFile } from '../uploads/storage.js';
import { documentAnswer } from './answers.js';
import { submitProof } from './proofs.js';
import { findDocumentFile, listDocuments, readDocument } from './queries.js';

export async function routes(app, services) {
  const { db, files } = services;

  app.get('/memberships/:id/documents', {
    config: { access: allow.own('memberships', { whilePending: true }) },
    schema: {
      summary: "A member's proofs of residence",
      querystring: pageQuery,
      response: { 200: pageAnswer(documentAnswer) },
    },
    handler: ({ params, query }) => listDocuments(db, params.id, query),
  });

  app.post('/memberships/:id/documents', {
    config: {
      access: allow.own('memberships', { whilePending: true }),
      upload: { field: 'file', required: true, maxFiles: 1, maxBytes: MAX_FILE_BYTES },
    },
    schema: {
      summary: 'Send a proof of residence',
      body: newDocumentSchema,
      response: { 200: documentAnswer, 201: documentAnswer },
    },
    handler: ({ params, body }, reply) =>
      createWithUploads(services, reply, {
        folder: 'proofs',
        accepts: ['image/jpeg', 'image/png', 'application/pdf'],
        write: (tx, id, [file]) => submitProof(tx, params.id, { ...file, id, type: body.type }),
        read: (id) => readDocument(db, id),
      }),
  });

  app.get('/documents/:id/file', {
    config: { access: allow.own('documents', { whilePending: true }) },
    schema: {
      summary: "A proof's picture or PDF",
      produces: ['image/jpeg', 'application/pdf'],
      response: { 200: z.file() },
    },
    handler: async ({ params }, reply) =>
      sendStoredFile(files, reply, await findDocumentFile(db, params.id)),
  });
}
