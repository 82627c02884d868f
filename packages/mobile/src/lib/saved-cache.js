import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import Constants from 'expo-constants';
import { isWithheld } from './errors';
import { withoutFarPages } from './query-client';
import { currentSession, onSessionEnd } from './session';

const KEY = 'ograda.cache';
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

function serializeNewest({ clientState, ...saved }) {
  let room = MAX_CHARACTERS;
  const queries = clientState.queries
    .map(lastAnswer)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

/** How one user's answers are kept on the device, for a start with no connection. */
export const savedCacheFor = (userId) => ({
  buster: `${userId} ${Constants.expoConfig?.version}`,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.persist !== false && state.data !== undefined && !isWithheld(state.error),
  },
  persister: createAsyncStoragePersister({
    key: KEY,
    serialize: serializeNewest,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can come after its user has signed out.
      setItem: (key, value) =>
        currentSession()?.user.id === userId && AsyncStorage.setItem(key, value),
    },
  }),
});
