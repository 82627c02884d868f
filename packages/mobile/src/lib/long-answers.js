import AsyncStorage from '@react-native-async-storage/async-storage';

// The saved cache keeps each long answer under a key of its own, so that one change does not
// write them all again.

const PREFIX = 'ograda.cache.';

const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

const remove = (keys) => keys.length > 0 && AsyncStorage.multiRemove(keys);

export const forgetLongAnswers = async () => remove(await keysUnder(PREFIX));

export function longAnswersOf(owner, isSignedIn) {
  const prefix = `${PREFIX}${owner}.`;
  let written = new Map();

  return {
    async read() {
      const keys = await keysUnder(prefix);
      const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
      return texts.filter(Boolean).map((text) => JSON.parse(text));
    },

    /** Leaves these on the device, and no others. */
    async keep(answers) {
      const wanted = new Map(answers.map(({ queryHash, text }) => [prefix + queryHash, text]));
      const present = await keysUnder(PREFIX);
      if (!isSignedIn()) return;
      const changed = [...wanted].filter(
        ([key, text]) => written.get(key) !== text || !present.includes(key),
      );
      await Promise.all([
        remove(present.filter((key) => !wanted.has(key))),
        ...changed.map(([key, text]) => AsyncStorage.setItem(key, text)),
      ]);
      written = wanted;
    },
  };
}
