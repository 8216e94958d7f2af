/** An account's query cache, with a copy in storage for offline use. */
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

import { CacheStorage } from '../services/CacheStorage';
import type { KeyValueStorage } from '../services/deviceServices';
import { getCachePrefix } from '../services/storageKeys';

import { queryKeys } from './queryKeys';

// A release that changes a cached API shape increases this, and the app downloads the data again.
const CACHE_VERSION = '1';

const PERSISTED_KEYS: unknown[] = [
  queryKeys.account,
  queryKeys.plan,
  queryKeys.profile,
  queryKeys.matches,
  queryKeys.workspace,
  queryKeys.changes,
  queryKeys.tender,
  queryKeys.statistics,
];

export function createQueryClient(): QueryClient {
  // Requests fail at once when offline, so that screens can say so. Data does not become stale with
  // time: `useSynchronization` and live events invalidate it.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  PERSISTED_KEYS.forEach((key) => queryClient.setQueryDefaults([key], { gcTime: Infinity }));
  return queryClient;
}

function logCacheError(error: unknown): void {
  console.warn('query cache storage failed', error);
}

export async function loadQueryCache(
  storage: KeyValueStorage,
  accountId: string,
): Promise<{ queryClient: QueryClient; closeCache(): Promise<void> }> {
  const queryClient = createQueryClient();
  const cacheStorage = new CacheStorage(storage, getCachePrefix(accountId));
  const persister = experimental_createQueryPersister({
    storage: cacheStorage,
    prefix: 'query',
    buster: CACHE_VERSION,
    maxAge: Infinity,
  });
  await persister.restoreQueries(queryClient).catch(logCacheError);

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (!PERSISTED_KEYS.includes(event.query.queryKey[0])) return;
    if (event.type === 'updated' && event.action.type === 'success') {
      persister.persistQuery(event.query).catch(logCacheError);
    } else if (event.type === 'removed') {
      cacheStorage.removeItem(`query-${event.query.queryHash}`).catch(logCacheError);
    }
  });

  async function closeCache(): Promise<void> {
    unsubscribe();
    await queryClient.cancelQueries();
    await cacheStorage.waitForWrites();
  }

  return { queryClient, closeCache };
}
