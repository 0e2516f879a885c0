import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData, Query, QueryClient } from "@tanstack/react-query";
import {
  type PersistedClient,
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";

import { hasErrorCode } from "@/services/api/ApiError";
import { isResourceQuery } from "@/services/api/queryKeys";

import type { UserStorage } from "./UserStorage";

const QUERY_CACHE_KEY = "queryCache";
// The cache is one storage value, and Android cannot read a value over about 2 MB.
const MAX_RECENT_QUERY_COUNT = 80;

function serializeRecentQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    // No signed-in screen renders without Home.
    .filter((query, index) => index < MAX_RECENT_QUERY_COUNT || isResourceQuery(query, "home"))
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

function shouldPersistQuery(query: Query): boolean {
  // The question bank has its own storage key, because this cache is rewritten whole on each change.
  if (isResourceQuery(query, "questionBank")) return false;
  return query.state.data !== undefined && !hasErrorCode(query.state.error, "session_not_found");
}

function createPersistOptions(
  queryClient: QueryClient,
  storage: Pick<UserStorage, "getItem" | "setItem" | "removeItem">,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeRecentQueries,
    }),
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, serializeData: keepFirstPage },
  };
}

/** An unreadable cache is deleted and restores nothing, since the server has all of its data. */
export async function restoreQueryCache(
  queryClient: QueryClient,
  storage: UserStorage,
): Promise<void> {
  await persistQueryClientRestore(createPersistOptions(queryClient, storage)).catch(
    () => undefined,
  );
}

/** Writes the cache after each change, at most once a second, until the returned function is called. */
export function persistQueryCache(queryClient: QueryClient, storage: UserStorage): () => void {
  let isStopped = false;
  const unsubscribe = persistQueryClientSubscribe(
    createPersistOptions(queryClient, {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Unsubscribing does not cancel a write that the persister has delayed.
      async setItem(key, value) {
        if (!isStopped) await storage.setItem(key, value);
      },
    }),
  );
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** Writes the cache without the delay of `persistQueryCache`. */
export function saveQueryCache(queryClient: QueryClient, storage: UserStorage): Promise<void> {
  return persistQueryClientSave(createPersistOptions(queryClient, storage));
}

export function deleteStoredQueryCache(storage: UserStorage): Promise<void> {
  return storage.removeItem(QUERY_CACHE_KEY);
}
