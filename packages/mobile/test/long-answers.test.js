import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { savedCacheFor } from '../src/lib/saved-cache';
import { beginSession, endSession } from '../src/lib/session';

jest.useFakeTimers();

const long = (word) => word.repeat(5000);
const everythingSaved = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();

let client;
let save;
beforeEach(async () => {
  await AsyncStorage.clear();
  await beginSession({ token: 'token', user: { id: 'ana' } });
  const { buster, persister } = savedCacheFor('ana');
  client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  save = () => {
    persister.persistClient({ buster, timestamp: Date.now(), clientState: dehydrate(client) });
    return jest.advanceTimersByTimeAsync(2000);
  };
  client.setQueryData(['me'], 'Ana');
  client.setQueryData(['members'], long('Radu'));
  client.setQueryData(['tickets'], long('Leak'));
  await save();
});

test('a change to one long answer writes nothing else, and a restart finds them all', async () => {
  AsyncStorage.setItem.mockClear();
  client.setQueryData(['members'], long('Dan'));
  await save();
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);

  const { clientState } = await savedCacheFor('ana').persister.restoreClient();
  const answers = clientState.queries.map(({ state }) => state.data);
  expect(answers.sort()).toEqual(['Ana', long('Dan'), long('Leak')]);
});

test('a long answer that is dropped or grows short leaves the device', async () => {
  client.removeQueries({ queryKey: ['members'] });
  client.setQueryData(['tickets'], 'None');
  await save();
  expect(await everythingSaved()).toContain('None');
  expect(await everythingSaved()).not.toMatch(/Radu|Leak/);
});

test('signing out leaves no answer, even with a save to come', async () => {
  client.setQueryData(['members'], long('Dan'));
  await endSession();
  await save();
  expect(await everythingSaved()).toBe('');
});
