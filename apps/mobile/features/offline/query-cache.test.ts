import Constants from 'expo-constants';
import { createFakeServices } from '@/dev/fake-services';
import { openAccountDatabase } from '@/lib/database/account-database';
import { restoreQueryCache } from './query-cache';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

const queryKey = ['contracts'];

async function openCache() {
  const database = await openAccountDatabase(createFakeServices(), 'lena');
  const { queryClient, saveCache, stopPersisting } = await restoreQueryCache(database);

  async function restartClient() {
    stopPersisting();
    await saveCache();
    return (await restoreQueryCache(database)).queryClient;
  }
  return { database, queryClient, restartClient };
}

async function openCacheAfterFailedRefetch(error: object) {
  const cache = await openCache();
  cache.queryClient.setQueryData(queryKey, ['dental']);
  await cache.queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(error) });
  return cache;
}

test('data survives a restart although its latest refetch failed', async () => {
  const { restartClient } = await openCacheAfterFailedRefetch(new Error('offline'));

  expect((await restartClient()).getQueryState(queryKey)).toMatchObject({
    status: 'success',
    data: ['dental'],
  });
});

test("a failed request's token is not written to the database", async () => {
  const { database, restartClient } = await openCacheAfterFailedRefetch({ token: 'secret' });
  await restartClient();

  expect(await database.getAll('SELECT value FROM query_cache')).toEqual([
    { value: expect.not.stringContaining('secret') },
  ]);
});

test('a query with isPersisted: false does not survive a restart', async () => {
  const { queryClient, restartClient } = await openCache();
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => 'image',
    meta: { isPersisted: false },
  });

  expect((await restartClient()).getQueryData(queryKey)).toBeUndefined();
});

test('data survives an app update', async () => {
  const { database, queryClient, restartClient } = await openCache();
  queryClient.setQueryData(queryKey, ['dental']);
  await restartClient();

  Constants.expoConfig!.version = '1.1.0';

  const updatedCache = await restoreQueryCache(database);
  expect(updatedCache.queryClient.getQueryData(queryKey)).toEqual(['dental']);
});
