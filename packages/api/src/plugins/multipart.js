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

async function receiveForm(request, upload) {
  // The parser would read a file that is too large to its very end before saying so.
  const room = upload.maxFiles * upload.maxBytes + FIELD_LIMITS.fields * FIELD_LIMITS.fieldSize;
  if (request.headers['content-length'] > room) throw refuseSize(upload.maxBytes);

  const limits = { ...FIELD_LIMITS, files: upload.maxFiles, fileSize: upload.maxBytes };
  // The parser logs each refused or dropped upload as an error, and on phones those are routine.
  const { log } = request;
  request.log = log.child({}, { level: 'silent' });
  const { files, values } = await request
    .saveRequestFiles({ limits })
    .catch((error) => Promise.reject(refuseForm(error, upload)))
    .finally(() => (request.log = log));

  const stray = files.find(({ fieldname }) => fieldname !== upload.field);
  if (stray) throw new Refusal('invalid', { fields: { [stray.fieldname]: 'invalid' } });
  if (upload.required && files.length === 0) {
    throw new Refusal('invalid', { fields: { [upload.field]: 'required' } });
  }

  const texts = Object.values(values).filter(({ type }) => type === 'field');
  request.body = Object.fromEntries(texts.map(({ fieldname, value }) => [fieldname, value]));
  request.uploads = files.map(({ filepath }) => filepath);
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
    route.preValidation = [(request) => receiveForm(request, upload)].concat(
      route.preValidation ?? [],
    );
  });
});
