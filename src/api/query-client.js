import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import { milliseconds } from 'date-fns/milliseconds';

import { version as appVersion } from '../../package.json';
import { serializeCache } from './serialize-cache';
import { userStorage } from './user-storage';

const CACHE_LIFETIME_MS = milliseconds({ days: 21 });
const MAX_IMMEDIATE_REFETCH_COUNT = 3;
const REFETCH_COOLDOWN_MS = 2000;

/**
 * A request without a response sets the app offline, and any response sets it online again. While
 * one route fails and another responds, an unconditional refetch would therefore loop.
 */
const shouldRefetchOnReconnect = ({ state }) =>
  state.errorUpdateCount <= MAX_IMMEDIATE_REFETCH_COUNT ||
  Date.now() - state.errorUpdatedAt >= REFETCH_COOLDOWN_MS;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // With `networkMode: 'always'` an offline request fails with a message instead of pausing.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: shouldRefetchOnReconnect,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) => failureCount < 1 && error.status >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

// The library's default drops a query from storage as soon as one refetch fails.
const shouldDehydrateQuery = ({ state, meta }) =>
  state.data !== undefined &&
  state.error?.status !== 404 &&
  meta?.persist !== false &&
  Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS;

/**
 * A query stays out of storage with `meta: { persist: false }`, and stores only a part of its data
 * with `meta: { selectPersistedData }`.
 */
export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: userStorage,
      key: 'queryCache',
      serialize: serializeCache,
      retry: removeOldestQuery,
    }),
    maxAge: CACHE_LIFETIME_MS,
    buster: appVersion,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
    hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_LIFETIME_MS } } },
  };
}
