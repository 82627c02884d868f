import { json } from 'node:stream/consumers';
import { createDiskFiles } from '@ograda/api/src/adapters/files.js';

// A barrier does not forget its plates when the server restarts, so its stand-in must not either.

const FILE = 'gate.json';
const diskAt = (folder) => createDiskFiles({ FILES_DIR: folder });

export async function readGateMemory(folder) {
  const file = await diskAt(folder).open(FILE);
  return file ? json(file.stream) : undefined;
}

/** Saves `memory` whenever it has changed. The function returned saves it one last time. */
export function keepGateMemory(folder, memory) {
  let saved;
  let writing = Promise.resolve();
  function save() {
    const text = JSON.stringify(memory);
    if (text !== saved) writing = writing.then(() => diskAt(folder).write(FILE, text));
    saved = text;
    return writing;
  }

  const timer = setInterval(save, 500);
  return () => {
    clearInterval(timer);
    return save();
  };
}
