import assert from 'node:assert/strict';

/** A multipart body. A list repeats its field, and a Buffer or File becomes a file. */
export function formOf(fields) {
  const form = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) {
      form.append(name, Buffer.isBuffer(value) ? new File([value], 'upload') : value);
    }
  }
  return form;
}

/** An answer in a few words, for assertions: '201', or '409 plate_taken'. */
export const outcomeOf = ({ status, body }) => [status, body?.error?.code].join(' ').trim();

/** The body of an answer that has to be a success. */
export async function bodyOf(answer) {
  const { status, body } = await answer;
  assert.ok(status < 300, `answered ${status} ${JSON.stringify(body)}`);
  return body;
}

/** Calls the API at `url`. Each call resolves to `{ status, headers, body }`. */
export function createCaller(url, token, moreHeaders) {
  async function send(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...moreHeaders,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const headers = Object.fromEntries(response.headers);
    const answer = headers['content-type']?.includes('json') ? JSON.parse(bytes) : bytes;
    return { status: response.status, headers, body: answer };
  }

  return {
    send,
    get: (path) => send('GET', path),
    post: (path, body) => send('POST', path, body),
    put: (path, body) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
    /** The body of a GET that has to succeed. */
    read: (path) => bodyOf(send('GET', path)),
  };
}
