import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';

const partialOf = (file) => `${file}.partial`;

/** Proofs and photos, in the folder that `FILES_DIR` names. Paths are relative to it. */
export function createDiskFiles({ FILES_DIR }) {
  const root = resolve(FILES_DIR);

  function locate(path) {
    const file = resolve(root, path);
    if (!file.startsWith(root + sep)) throw new Error(`${path} is outside the files folder`);
    return file;
  }

  return {
    /** Once this resolves the whole file survives a power cut; until then, none of it shows. */
    async write(path, content) {
      const file = locate(path);
      const partial = partialOf(file);
      const firstCreated = await mkdir(dirname(file), { recursive: true, mode: 0o700 });
      try {
        await writeFile(partial, content, { mode: 0o600, flush: true });
        await rename(partial, file);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await flushFolders(dirname(file), dirname(firstCreated ?? file));
    },

    async open(path) {
      try {
        const handle = await open(locate(path));
        const { size } = await handle.stat();
        return { stream: handle.createReadStream(), size };
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },

    /** Also removes what a process left of the file if it died while writing it. */
    async remove(path) {
      await rm(partialOf(locate(path)), { force: true });
      await rm(locate(path), { force: true });
    },
  };
}

/** A new name is on disk only once the folder that lists it is, up to one that was there before. */
async function flushFolders(folder, top) {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
  if (folder !== top) await flushFolders(dirname(folder), top);
}
