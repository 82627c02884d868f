import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { savedCacheFor } from '../src/lib/saved-cache';
import { beginSession, endSession } from '../src/lib/session';
import savedByFirstRelease from './fixtures/cache-v1.json';

const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

let client;
beforeEach(async () => {
  client = newClient();
  await beginSession({ token: 'token', user: { id: 'ana' } });
});

const save = () => persistQueryClientSave({ queryClient: client, ...savedCacheFor('ana') });

async function namesAfterRestart(userId = 'ana') {
  await save();
  const queryClient = newClient();
  await persistQueryClientRestore({ queryClient, ...savedCacheFor(userId) });
  return queryClient
    .getQueriesData({})
    .map(([[name]]) => name)
    .sort();
}

test('the newest answers are kept, within what Android can read back', async () => {
  for (const [updatedAt, name] of ['old', 'recent', 'newest'].entries()) {
    client.setQueryData([name], 'я'.repeat(400_000), { updatedAt });
  }
  expect(await namesAfterRestart()).toEqual(['newest', 'recent']);
  expect(Buffer.byteLength(await AsyncStorage.getItem('ograda.cache'))).toBeLessThan(2_000_000);
});

test('an answer outlives a failure, but not a refusal or `persist: false`', async () => {
  for (const status of [403, 404, 503]) {
    client.setQueryData([status], 'seen');
    await client.prefetchQuery({ queryKey: [status], queryFn: () => Promise.reject({ status }) });
  }
  await client.prefetchQuery({ queryKey: ['proof'], queryFn: () => 1, meta: { persist: false } });
  expect(await namesAfterRestart()).toEqual([503]);
});

test("one user never starts from another's answers", async () => {
  client.setQueryData(['plates'], 'seen');
  expect(await namesAfterRestart('radu')).toEqual([]);
});

test('a later save holds what changed, and not what was dropped', async () => {
  const savedCache = { queryClient: client, ...savedCacheFor('ana') };
  for (const name of ['plate', 'pass', 'ticket']) client.setQueryData([name], 'before');
  await persistQueryClientSave(savedCache);
  client.setQueryData(['plate'], 'after');
  client.removeQueries({ queryKey: ['ticket'] });
  await persistQueryClientSave(savedCache);

  const queryClient = newClient();
  await persistQueryClientRestore({ ...savedCache, queryClient });
  expect(Object.fromEntries(queryClient.getQueriesData({}))).toEqual({
    plate: 'after',
    pass: 'before',
  });
});

test('what the first release saved is still read', async () => {
  await AsyncStorage.setItem('ograda.cache', JSON.stringify(savedByFirstRelease));
  await persistQueryClientRestore({ queryClient: client, ...savedCacheFor('ana') });
  expect(client.getQueryData(['/me/memberships', { limit: 200 }]).items).toHaveLength(1);
});

test('a save that comes after sign-out stores nothing', async () => {
  client.setQueryData(['plates'], 'seen');
  await endSession();
  await save();
  expect(await AsyncStorage.getItem('ograda.cache')).toBeNull();
});
