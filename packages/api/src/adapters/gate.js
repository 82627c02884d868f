import { z } from 'zod';

const state = z.enum(['pending', 'present', 'rejected']);
const plateAnswer = z.object({ state });
const listAnswer = z.object({ items: z.array(z.object({ plate: z.string(), state })) });

/**
 * The access system's HTTP bridge. Each call throws when the gate gave no answer (an error status,
 * a time-out, a body that is not the protocol's), so that is never mistaken for a rejected plate.
 */
export function createHttpGate({ GATE_URL, GATE_TOKEN }, { timeoutMs = 10_000 } = {}) {
  /** Resolves to the answer's text, or to null for a 404. */
  async function call(method, segments, body) {
    const path = segments.map(encodeURIComponent).join('/');
    const response = await fetch(`${GATE_URL.replace(/\/$/, '')}/sites/${path}`, {
      method,
      headers: {
        ...(GATE_TOKEN && { authorization: `Bearer ${GATE_TOKEN}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    if (method === 'DELETE' ? response.status === 204 : response.ok) return text;
    if (response.status === 404 && method !== 'PUT') return null;
    throw new Error(`The gate answered a ${method} with ${response.status}`);
  }

  return {
    /** What the site's barrier holds, or null if no barrier is connected for it. */
    async list(site) {
      const text = GATE_URL ? await call('GET', [site, 'plates']) : null;
      return text === null ? null : read(listAnswer, text).items;
    },

    async put(site, plate, { validUntil } = {}) {
      const body = validUntil ? { validUntil } : {};
      return read(plateAnswer, await call('PUT', [site, 'plates', plate], body)).state;
    },

    async remove(site, plate) {
      await call('DELETE', [site, 'plates', plate]);
    },
  };
}

function read(schema, text) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    // The parser's own message would quote the body, plates and all, into the log.
    throw new Error('The gate sent an answer that is not part of its protocol');
  }
}
