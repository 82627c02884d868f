import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { createDiskFiles } from '../../src/adapters/files.js';

const scratch = await mkdtemp(join(tmpdir(), 'ograda-files-'));
const FILES_DIR = join(scratch, 'files');
const files = createDiskFiles({ FILES_DIR });

after(() => rm(scratch, { recursive: true }));

test('a file comes back as written, and only its owner on the machine may read it', async () => {
  await files.write('a/b/deed.pdf', Buffer.from('deed'));
  const { stream, size } = await files.open('a/b/deed.pdf');
  assert.deepEqual([await text(stream), size], ['deed', 4]);
  assert.equal((await stat(join(FILES_DIR, 'a/b/deed.pdf'))).mode & 0o777, 0o600);
  assert.equal((await stat(join(FILES_DIR, 'a'))).mode & 0o777, 0o700);
});

test('a removed file is gone, and removing it again is fine', async () => {
  await files.write('photo.jpg', Buffer.from('photo'));
  await files.remove('photo.jpg');
  await files.remove('photo.jpg');
  assert.equal(await files.open('photo.jpg'), null);
});

test('a write that fails leaves nothing behind', async () => {
  await files.write('c/taken/photo.jpg', Buffer.from('photo'));
  await assert.rejects(files.write('c/taken', Buffer.from('other')));
  assert.deepEqual(await readdir(join(FILES_DIR, 'c')), ['taken']);
});

test('removing a file takes along the half that a killed process wrote', async () => {
  await files.write('d/deed.pdf.partial', Buffer.from('de'));
  await files.remove('d/deed.pdf');
  assert.deepEqual(await readdir(join(FILES_DIR, 'd')), []);
});

test('no path leads out of the folder', async () => {
  for (const path of ['../beside', '../files-too/beside', join(scratch, 'beside'), '']) {
    await assert.rejects(files.write(path, Buffer.from('x')), /outside/);
    await assert.rejects(files.open(path), /outside/);
    await assert.rejects(files.remove(path), /outside/);
  }
});
