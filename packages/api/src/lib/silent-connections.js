/**
 * Cuts a connection in use that has given no answer for `ms`, which fails its query.
 *
 * pg's own `query_timeout` keeps every result in memory until V8's next full collection, and so
 * costs a busy process about 100 MB.
 */
export function cutSilentConnections(pool, ms) {
  const timers = new Map();
  pool.on('connect', (client) => client.on('drain', () => timers.get(client)?.refresh()));
  pool.on('acquire', (client) => {
    const cut = () => client.end();
    timers.set(client, setTimeout(cut, ms));
  });
  pool.on('release', (error, client) => {
    clearTimeout(timers.get(client));
    timers.delete(client);
  });
}
