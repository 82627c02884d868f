import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { request as startRequest } from 'node:http';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import Fastify from 'fastify';
import { multipartPlugin } from '../src/plugins/multipart.js';
import { formOf } from './support/client.js';

const logged = [];
let received;

const app = Fastify({ logger: { level: 'warn', stream: { write: (line) => logged.push(line) } } });
await app.register(multipartPlugin);
app.addHook('onRequest', async (request) => void (received = request));
app.setErrorHandler(async ({ code }) => code);
app.post('/', { config: { upload: { field: 'file', maxFiles: 1, maxBytes: 100 } } }, () => 'taken');
const url = await app.listen({ host: '127.0.0.1', port: 0 });
after(() => app.close());

const hasFilesOnDisk = () => received?.uploads?.some(existsSync);

async function until(isSo, signal) {
  while (!isSo()) await pause(5, null, { signal });
}

test(
  'a form leaves no file and no log line, taken or refused',
  { timeout: 30_000 },
  async ({ signal }) => {
    const file = Buffer.alloc(100);
    for (const [form, outcome] of [
      [{ file: Buffer.alloc(101) }, 'too_large'],
      [{ file: [file, file] }, 'invalid'],
      [{ other: file }, 'invalid'],
      [{ file }, 'taken'],
    ]) {
      const answer = await fetch(url, { method: 'POST', body: formOf(form) });
      assert.deepEqual([await answer.text(), received.uploads.length], [outcome, 1]);
      await until(() => !hasFilesOnDisk(), signal);
    }
    assert.deepEqual(logged, []);
  },
);

test('nor does one that is dropped halfway', { timeout: 30_000 }, async ({ signal }) => {
  const headers = { 'content-type': 'multipart/form-data; boundary=edge' };
  const sending = startRequest(url, { method: 'POST', headers }).on('error', () => {});
  sending.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nhalf');
  await until(hasFilesOnDisk, signal);

  sending.destroy();
  await until(() => !hasFilesOnDisk(), signal);
  assert.deepEqual(logged, []);
});
