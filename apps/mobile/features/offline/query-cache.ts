import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { AccountDatabase } from '@/lib/database/account-database';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted: false` keeps a query's data, such as a page image, out of the database. */
    queryMeta: { isPersisted?: boolean };
  }
}

export interface PersistedQueryCache {
  queryClient: QueryClient;
  /** Writes the cache now instead of within `WRITE_INTERVAL_MS`. */
  saveCache(): Promise<void>;
  stopPersisting(): void;
}

// Increase it when the app can no longer read responses that an earlier release has cached. That
// discards the cache, so the first launch after the update needs a connection.
const CACHE_SCHEMA_VERSION = '1';
const WRITE_INTERVAL_MS = 1000;

export function createQueryClient(): QueryClient {
  // networkMode 'always' makes a request fail while offline. The default would pause it, and send
  // a write later without the user.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

/** Returns a query client that starts with the data in `database` and writes each change to it. */
export async function restoreQueryCache(database: AccountDatabase): Promise<PersistedQueryCache> {
  const queryClient = createQueryClient();
  const throttledOptions = createPersistOptions(queryClient, database, WRITE_INTERVAL_MS);

  // The persister removes an unreadable cache before it rejects, and the server refills it.
  await persistQueryClientRestore(throttledOptions).catch(() => undefined);

  return {
    queryClient,
    saveCache: () => persistQueryClientSave(createPersistOptions(queryClient, database, 0)),
    stopPersisting: persistQueryClientSubscribe(throttledOptions),
  };
}

function createPersistOptions(
  queryClient: QueryClient,
  database: AccountDatabase,
  throttleTime: number,
): PersistQueryClientOptions {
  const persister = createAsyncStoragePersister({
    throttleTime,
    serialize: serializeWithoutErrors,
    storage: {
      async getItem(key) {
        const sql = 'SELECT value FROM query_cache WHERE key = ?';
        return (await database.getFirst<{ value: string }>(sql, [key]))?.value;
      },
      setItem: (key, value) =>
        database.run('INSERT OR REPLACE INTO query_cache (key, value) VALUES (?, ?)', [key, value]),
      removeItem: (key) => database.run('DELETE FROM query_cache WHERE key = ?', [key]),
    },
  });

  return {
    queryClient,
    persister,
    maxAge: Infinity,
    buster: CACHE_SCHEMA_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: isPersisted, shouldDehydrateMutation: () => false },
  };
}

// The default keeps only successful queries, so a refetch that fails offline would erase its data.
function isPersisted(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

// An axios error holds its request, and with it the session token.
function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
