import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { fileTypeFromFile } from 'file-type';
import { DAY, HOUR } from '../lib/clock.js';
import { isIdClaimed } from '../lib/creations.js';
import { requireRoom, spendQuotas } from '../lib/quotas.js';
import { Refusal, refuseAsUnavailable } from '../lib/refusal.js';
import { cleanPicture, thumbnailOf } from './pictures.js';
import { deleteLooseFiles, filterLooseFiles, insertLooseFiles } from './queries.js';

// A file is listed as loose before it is written, and taken off that list by the transaction
// that stores its path. So whenever a process dies, each stored path has its file, and each
// other file is swept.

const PDF = 'application/pdf';

const uploadQuotas = (userId) => [{ limit: 'uploads', per: userId, max: 60, windowMs: DAY }];

export const thumbnailPathOf = (path) => path.replace(/\.jpg$/, '.small.jpg');

async function planUpload(source, { folder, accepts, thumbnails }) {
  const type = await fileTypeFromFile(source);
  if (!accepts.includes(type?.mime)) {
    throw new Refusal('file_type', { message: `Only ${accepts.join(', ')} can be sent.` });
  }
  const isPdf = type.mime === PDF;
  const name = randomUUID();
  const path = `${folder}/${name.slice(0, 2)}/${name}.${isPdf ? 'pdf' : 'jpg'}`;
  const paths = thumbnails ? [path, thumbnailPathOf(path)] : [path];
  return { source, path, paths, contentType: isPdf ? PDF : 'image/jpeg' };
}

/** Opens the file only once it is read, so that a failure before then leaves nothing open. */
async function* chunksOf(path) {
  yield* createReadStream(path);
}

async function writeUpload(files, { source, paths: [path, thumbnailPath], contentType }) {
  const content = contentType === PDF ? chunksOf(source) : await cleanPicture(source);
  await files.write(path, content).catch(refuseAsUnavailable);
  if (!thumbnailPath) return;
  await files.write(thumbnailPath, await thumbnailOf(content)).catch(refuseAsUnavailable);
}

export async function removeLooseFiles({ db, files }, paths) {
  for (const path of paths) await files.remove(path);
  await deleteLooseFiles(db, paths);
}

/**
 * `reply.createOnce` for a form with files. It stores `request.uploads` under `folder`, if their
 * bytes are of a type in `accepts`, and hands `write(tx, id, [{ path, contentType }])` the result.
 */
export async function createWithUploads(services, reply, { write, read, ...options }) {
  const { db, clock, files, log } = services;
  const { request } = reply;
  const { uploads: sources, body, caller } = request;
  if (sources.length === 0 || (await isIdClaimed(db, body.id))) {
    return reply.createOnce({ read, write: (tx, id) => write(tx, id, []) });
  }

  const quotas = uploadQuotas(caller.userId);
  await request.transaction((tx) => requireRoom(tx, quotas, sources.length));
  const uploads = await Promise.all(sources.map((source) => planUpload(source, options)));
  const paths = uploads.flatMap((upload) => upload.paths);

  await insertLooseFiles(db, new Date(clock.now().getTime() + HOUR), paths);
  try {
    for (const upload of uploads) await writeUpload(files, upload);
    return await reply.createOnce({
      read,
      async write(tx, id) {
        await spendQuotas(tx, quotas, uploads.length);
        await deleteLooseFiles(tx, paths);
        await write(tx, id, uploads);
      },
    });
  } finally {
    await filterLooseFiles(db, paths)
      .then((unkept) => removeLooseFiles(services, unkept))
      .catch((err) => log.warn({ err }, 'unused files left for the sweep'));
  }
}

/** Has files removed once the transaction that lets go of their paths has committed. */
export const discardFiles = (tx, paths) => insertLooseFiles(tx, tx.now, paths);

export async function sendStoredFile(files, reply, path) {
  const file = path && (await files.open(path).catch(refuseAsUnavailable));
  if (!file) throw new Refusal('not_found');
  return reply
    .type(path.endsWith('.pdf') ? PDF : 'image/jpeg')
    .headers({ 'content-length': file.size, 'x-content-type-options': 'nosniff' })
    .send(file.stream);
}
