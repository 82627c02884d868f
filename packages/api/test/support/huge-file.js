import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';

const MIB = Buffer.alloc(2 ** 20, ' ');
const START = '--edge\r\ncontent-disposition: form-data; name="file"; filename="huge"\r\n\r\n';
const END = '\r\n--edge--\r\n';

/**
 * Streams a form with one file of that many `bytes`, or only its first `sentBytes`, and stops as
 * soon as it is answered. `fetch` would hold all of it in memory, several times over.
 */
export async function postHugeFile(url, { token }, bytes, sentBytes = bytes) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=edge',
    'content-length': START.length + bytes + END.length,
  };
  const sending = request(url, { method: 'POST', headers }).on('error', () => {});
  const parts = [START, ...Array(sentBytes / MIB.length).fill(MIB)];
  Readable.from(sentBytes === bytes ? [...parts, END] : parts).pipe(sending, { end: false });

  try {
    const [answer] = await once(sending, 'response', { signal: AbortSignal.timeout(60_000) });
    return { status: answer.statusCode, body: await json(answer) };
  } finally {
    sending.destroy();
  }
}
