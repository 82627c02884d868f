import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { isWithheld } from './errors';
import { forgetLongAnswers, longAnswersOf } from './long-answers';
import { withoutFarPages } from './query-client';
import { currentSession, onSessionEnd } from './session';

const KEY = 'ograda.cache';
// Raised when the screens can no longer draw what an earlier release saved, which is then dropped.
const FORMAT = 1;
// Android reads no row over 2 MB, and a Cyrillic letter takes two bytes.
const MAX_CHARACTERS = 900_000;
const LONG_FROM = 5000;

const forget = () => Promise.all([AsyncStorage.removeItem(KEY), forgetLongAnswers()]);

onSessionEnd(forget);

/** A query's last good answer, without the failures since and the far end of a long list. */
function lastAnswer({ state, ...query }) {
  const data = withoutFarPages(state.data);
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

const newestFirst = (a, b) => b.dataUpdatedAt - a.dataUpdatedAt;

function newestThatFit(answers) {
  let room = MAX_CHARACTERS;
  return answers.sort(newestFirst).filter(({ text }) => {
    if (text.length > room) return false;
    room -= text.length;
    return true;
  });
}

/** A save follows every change, so each one turns only the changed answers into text. */
function createSerializer() {
  let written = new Map();

  function write(query) {
    const { queryHash } = query;
    const { data, dataUpdatedAt } = query.state;
    const last = written.get(queryHash);
    if (last?.data === data && last.dataUpdatedAt === dataUpdatedAt) return last;
    return { queryHash, data, dataUpdatedAt, text: JSON.stringify(lastAnswer(query)) };
  }

  return (queries) => {
    written = new Map(queries.map((query) => [query.queryHash, write(query)]));
    return [...written.values()];
  };
}

const isLong = ({ text }) => text.length >= LONG_FROM;

const areSame = (some, others) =>
  some.length === others?.length && some.every((one, index) => one === others[index]);

function createPersister(buster, isSignedIn) {
  const asTexts = createSerializer();
  const longAnswers = longAnswersOf(buster, isSignedIn);
  let short;
  let savedShort;

  return createAsyncStoragePersister({
    key: KEY,
    async serialize({ timestamp, clientState }) {
      // The screen draws the change first.
      await new Promise((resolve) => setTimeout(resolve));
      const answers = newestThatFit(asTexts(clientState.queries));
      await longAnswers.keep(answers.filter(isLong));
      short = answers.filter((answer) => !isLong(answer));
      const state = `{"mutations":[],"queries":[${short.map(({ text }) => text).join()}]}`;
      return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
    },
    async deserialize(text) {
      const saved = JSON.parse(text);
      saved.clientState.queries.push(...(await longAnswers.read()));
      return saved;
    },
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: forget,
      async setItem(key, text) {
        if (!isSignedIn() || areSame(short, savedShort)) return;
        await AsyncStorage.setItem(key, text);
        savedShort = short;
      },
    },
  });
}

/** How one user's answers are kept on the device, for a start with no connection. */
export function savedCacheFor(userId) {
  const buster = `${userId} ${FORMAT}`;
  return {
    buster,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.persist !== false && state.data !== undefined && !isWithheld(state.error),
    },
    // Writes are throttled, so one can come after its user has signed out.
    persister: createPersister(buster, () => currentSession()?.user.id === userId),
  };
}
