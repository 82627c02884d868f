import { readdir } from 'node:fs/promises';
import { queryOnce } from '../dev/server/local-database.js';
import { thumbnailPathOf } from '../packages/api/src/uploads/storage.js';

export const columnOf = async (database, sql) =>
  (await queryOnce(database, sql)).map((row) => Object.values(row)[0]);

/** Every path that a row points to. */
export async function storedPaths(database) {
  const proofs = await columnOf(database, 'select file_path from documents');
  const photos = await columnOf(database, 'select unnest(photo_paths) from tickets');
  return [...proofs.filter(Boolean), ...photos, ...photos.map(thumbnailPathOf)].sort();
}

export const filesIn = async (folder) =>
  (await readdir(folder, { recursive: true })).filter((path) => path.includes('.')).sort();
