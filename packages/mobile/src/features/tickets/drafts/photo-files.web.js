import { delMany, get, keys, set } from 'idb-keyval';

const addresses = new Map();

// Safari's private windows store bytes, but no Blob.
export const keepPhoto = async (path, uri) => set(path, await (await fetch(uri)).arrayBuffer());

export async function locatePhoto(path) {
  if (!addresses.has(path)) {
    const bytes = await get(path);
    if (!bytes) return null;
    addresses.set(path, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
  }
  return addresses.get(path);
}

export async function dropPhotosUnder(folder) {
  const paths = (await keys()).filter((path) => path.startsWith(folder));
  await delMany(paths);
  for (const path of paths) {
    URL.revokeObjectURL(addresses.get(path));
    addresses.delete(path);
  }
}
