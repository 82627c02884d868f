import { Directory, File, Paths } from 'expo-file-system';

// A picked photo lies in a cache that the system empties, so a draft keeps a copy. iOS moves an
// app's folders when it is updated, so a copy is known by its path and never by its full address.

export async function keepPhoto(path, uri) {
  const copy = new File(Paths.document, path);
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(copy);
}

/** Where the photo can be read now, or null if it is gone. */
export async function locatePhoto(path) {
  const { exists, uri } = new File(Paths.document, path);
  return exists ? uri : null;
}

export async function dropPhotosUnder(folder) {
  const directory = new Directory(Paths.document, folder);
  if (directory.exists) directory.delete();
}
