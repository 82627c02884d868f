import { onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { doubtConnection } from './connection';
import { doubtMembership, refreshEntities } from './query-client';
import { API_URL } from './settings';

const RETRY_MS = 5000;

/** Refetches what the API says has changed. Returns a function that stops listening. */
export function followChanges(token) {
  const { origin, pathname } = new URL(`${API_URL}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    auth: { token },
    timeout: RETRY_MS,
    forceNew: true,
  });
  let missedChanges = false;
  let retry;

  function onLost() {
    missedChanges = true;
    if (socket.active) return doubtConnection();
    // The API turned the socket away. If the session has ended, this request finds that out.
    refreshEntities(['membership']);
    retry = setTimeout(() => socket.connect(), RETRY_MS);
  }

  socket.on('changed', ({ entity, id }) => {
    if (entity === 'membership') doubtMembership(id);
    refreshEntities([entity]);
  });
  socket.on('connect', () => missedChanges && refreshEntities(['all']));
  socket.on('connect_error', onLost);
  socket.on('disconnect', onLost);

  // Once the connection is back, there is no reason to sit out the back-off.
  const stopWatching = onlineManager.subscribe((online) => {
    if (online && !socket.connected) socket.disconnect().connect();
  });

  return () => {
    stopWatching();
    clearTimeout(retry);
    socket.off().disconnect();
  };
}
