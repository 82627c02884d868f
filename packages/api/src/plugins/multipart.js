import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import fp from 'fastify-plugin';
import { Refusal } from '../lib/refusal.js';

const FIELD_LIMITS = { fields: 20, fieldSize: 64 * 1024 };

function refuseSize(maxBytes) {
  const message = `A file can be ${maxBytes / 2 ** 20} MiB at most.`;
  return new Refusal('too_large', { message, limit: 'file_size' });
}

function refuseForm(error, { field, maxFiles, maxBytes }) {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return refuseSize(maxBytes);
  if (error.code === 'FST_FILES_LIMIT') {
    const message = `No more than ${maxFiles} can be sent as "${field}".`;
    return new Refusal('invalid', { message, fields: { [field]: 'too_many_files' } });
  }
  if (error.syscall) return new Refusal('unavailable', { cause: error });
  return new Refusal('invalid', { message: 'The body is not a multipart form.', fields: {} });
}

// The parser's own `saveRequestFiles` deletes a refused form's files twice, and logs that as an error.
async function saveParts(request, { field, maxFiles, maxBytes }) {
  const limits = { ...FIELD_LIMITS, files: maxFiles, fileSize: maxBytes };
  const texts = {};
  const strays = {};
  for await (const { fieldname, file, value } of request.parts({ limits })) {
    if (!file) {
      texts[fieldname] = value;
      continue;
    }
    if (fieldname !== field) strays[fieldname] = 'invalid';
    const path = join(tmpdir(), `ograda-upload-${randomUUID()}`);
    request.uploads.push(path);
    await writeFile(path, file, { flag: 'wx', mode: 0o600 });
  }
  return { texts, strays };
}

const deleteUploads = ({ uploads, log }) =>
  Promise.all(uploads.map((path) => rm(path, { force: true }))).catch((err) =>
    log.error({ err }, 'upload not deleted'),
  );

async function receiveForm(request, reply, upload) {
  // The parser would read a file that is too large to its very end before saying so.
  const room = upload.maxFiles * upload.maxBytes + FIELD_LIMITS.fields * FIELD_LIMITS.fieldSize;
  if (request.headers['content-length'] > room) throw refuseSize(upload.maxBytes);

  request.uploads = [];
  const saving = saveParts(request, upload);
  // A client that hangs up ends the answer while a file is still being written.
  Promise.allSettled([saving, finished(reply.raw)]).then(() => deleteUploads(request));
  const { texts, strays } = await saving.catch((error) =>
    Promise.reject(refuseForm(error, upload)),
  );

  if (Object.keys(strays).length > 0) throw new Refusal('invalid', { fields: strays });
  if (upload.required && request.uploads.length === 0) {
    throw new Refusal('invalid', { fields: { [upload.field]: 'required' } });
  }
  request.body = texts;
}

/**
 * Reads the form of a route with `config.upload: { field, maxFiles, maxBytes, required }`.
 * Its text becomes `request.body`. Its files wait on disk, at the paths in `request.uploads`,
 * until the request is answered.
 */
export const multipartPlugin = fp(async (app) => {
  await app.register(multipart);
  app.decorateRequest('uploads', null);

  app.addHook('onRoute', (route) => {
    const { upload } = route.config;
    if (!upload) return;
    route.preValidation = [(request, reply) => receiveForm(request, reply, upload)].concat(
      route.preValidation ?? [],
    );
  });
});
