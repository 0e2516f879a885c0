import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData, Query, QueryClient } from "@tanstack/react-query";
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";

import { QUERY_KEYS } from "@/services/api/queryKeys";

import { getUserKeyPrefix } from "./storageKeys";

// The cache is one storage value, and Android cannot read a value over about 2 MB.
const MAX_PERSISTED_QUERY_COUNT = 80;

function serializeRecentQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    // A failed refetch leaves the data valid, and an Error does not survive JSON.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

function keepFirstPage(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

// The question bank has its own storage key, because this cache is rewritten whole on each change.
function shouldPersistQuery(query: Query): boolean {
  return query.state.data !== undefined && query.queryKey[0] !== QUERY_KEYS.questionBank[0];
}

function createPersister(userId: string): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `${getUserKeyPrefix(userId)}queryCache`,
    serialize: serializeRecentQueries,
  });
}

export function restoreQueryCache(queryClient: QueryClient, userId: string): Promise<void> {
  return persistQueryClientRestore({
    queryClient,
    persister: createPersister(userId),
    maxAge: Infinity,
  });
}

/** Writes the cache to storage on each change, until the returned function is called. */
export function persistQueryCache(queryClient: QueryClient, userId: string): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister: createPersister(userId),
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, serializeData: keepFirstPage },
  });
}
