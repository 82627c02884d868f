import { EventEmitter, once } from 'node:events';
import { io } from 'socket.io-client';

/** Listens for live updates as one person, until the test ends. */
export async function listenAs(t, url, { token }) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
  t.after(() => socket.close());

  const heard = [];
  const arrivals = new EventEmitter();
  socket.on('changed', (change) => {
    heard.push(change);
    arrivals.emit('change');
  });
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  /** The first change with these fields, heard already or yet to come. */
  async function hears(fields) {
    const fits = (change) => Object.keys(fields).every((key) => change[key] === fields[key]);
    const signal = AbortSignal.timeout(20_000);
    while (!heard.some(fits)) await once(arrivals, 'change', { signal });
    return heard.find(fits);
  }

  return { heard, hears };
}
