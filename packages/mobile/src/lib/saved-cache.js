import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { isWithheld } from './errors';
import { withoutFarPages } from './query-client';
import { currentSession, onSessionEnd } from './session';

const KEY = 'ograda.cache';
// Raised when the screens can no longer draw what an earlier release saved, which is then dropped.
const FORMAT = 1;
// Android reads no row over 2 MB, and a Cyrillic letter takes two bytes.
const MAX_CHARACTERS = 900_000;

onSessionEnd(() => AsyncStorage.removeItem(KEY));

/** A query's last good answer, without the failures since and the far end of a long list. */
function lastAnswer({ state, ...query }) {
  const data = withoutFarPages(state.data);
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

const newestFirst = (a, b) => b.dataUpdatedAt - a.dataUpdatedAt;

/** A save follows every change, so each one turns only the changed answers into text. */
function createSerializer() {
  let written = new Map();

  function write(query) {
    const { data, dataUpdatedAt } = query.state;
    const last = written.get(query.queryHash);
    if (last?.data === data && last.dataUpdatedAt === dataUpdatedAt) return last;
    return { data, dataUpdatedAt, text: JSON.stringify(lastAnswer(query)) };
  }

  return async function serializeNewest({ buster, timestamp, clientState }) {
    // The screen draws the change first.
    await new Promise((resolve) => setTimeout(resolve));
    written = new Map(clientState.queries.map((query) => [query.queryHash, write(query)]));

    let room = MAX_CHARACTERS;
    const texts = [];
    for (const { text } of [...written.values()].sort(newestFirst)) {
      if (text.length > room) continue;
      room -= text.length;
      texts.push(text);
    }
    const state = `{"mutations":[],"queries":[${texts.join()}]}`;
    return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
  };
}

/** How one user's answers are kept on the device, for a start with no connection. */
export const savedCacheFor = (userId) => ({
  buster: `${userId} ${FORMAT}`,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.persist !== false && state.data !== undefined && !isWithheld(state.error),
  },
  persister: createAsyncStoragePersister({
    key: KEY,
    serialize: createSerializer(),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can come after its user has signed out.
      setItem: (key, value) =>
        currentSession()?.user.id === userId && AsyncStorage.setItem(key, value),
    },
  }),
});
