import { ApiError } from "@/services/api/ApiError";
import { createQueryClient } from "@/services/api/queryClient";
import { getQuizSessionKey, QUERY_KEYS } from "@/services/api/queryKeys";

import { persistQueryCache, restoreQueryCache } from "./queryCacheStorage";
import { UserStorage } from "./UserStorage";

jest.useFakeTimers();

/** Runs `changeCache` as Maya, and returns the cache that `nextUserId` gets after a restart. */
async function restartAfter(changeCache, nextUserId = "maya") {
  const queryClient = createQueryClient();
  persistQueryCache(queryClient, new UserStorage("maya"));
  await changeCache(queryClient);
  await jest.runAllTimersAsync();

  const restoredClient = createQueryClient();
  await restoreQueryCache(restoredClient, new UserStorage(nextUserId));
  return restoredClient;
}

it("restores data whose last refetch failed", async () => {
  const client = await restartAfter(async (queryClient) => {
    queryClient.setQueryData(QUERY_KEYS.home, "cached");
    await queryClient.prefetchQuery({
      queryKey: QUERY_KEYS.home,
      queryFn: () => Promise.reject(new Error("failed")),
    });
  });
  expect(client.getQueryData(QUERY_KEYS.home)).toBe("cached");
});

it("restores nothing for another user", async () => {
  const client = await restartAfter(
    (queryClient) => queryClient.setQueryData(QUERY_KEYS.home, "cached"),
    "deniz",
  );
  expect(client.getQueryData(QUERY_KEYS.home)).toBeUndefined();
});

it("restores only the first page of a list", async () => {
  const client = await restartAfter((queryClient) =>
    queryClient.setQueryData(QUERY_KEYS.history, { pages: [1, 2], pageParams: [null, "cursor"] }),
  );
  expect(client.getQueryData(QUERY_KEYS.history)).toEqual({ pages: [1], pageParams: [null] });
});

it("drops the oldest queries above the limit", async () => {
  const client = await restartAfter((queryClient) => {
    for (let updatedAt = 1; updatedAt <= 81; updatedAt++)
      queryClient.setQueryData([updatedAt], "cached", { updatedAt });
  });
  expect([client.getQueryData([1]), client.getQueryData([2])]).toEqual([undefined, "cached"]);
});

it("keeps Home when it is the oldest query", async () => {
  const client = await restartAfter((queryClient) => {
    queryClient.setQueryData(QUERY_KEYS.home, "cached", { updatedAt: 1 });
    for (let index = 0; index < 80; index++) queryClient.setQueryData([index], "newer");
  });
  expect(client.getQueryData(QUERY_KEYS.home)).toBe("cached");
});

it("does not restore a session that the server has deleted", async () => {
  const queryKey = getQuizSessionKey("session");
  const client = await restartAfter(async (queryClient) => {
    queryClient.setQueryData(queryKey, "cached");
    const queryFn = () => Promise.reject(new ApiError("session_not_found", "deleted"));
    await queryClient.prefetchQuery({ queryKey, queryFn });
  });
  expect(client.getQueryData(queryKey)).toBeUndefined();
});

it("drops a delayed write once it is stopped", async () => {
  const queryClient = createQueryClient();
  const storage = new UserStorage("maya");
  const stopPersisting = persistQueryCache(queryClient, storage);
  queryClient.setQueryData(QUERY_KEYS.home, "cached");
  await jest.advanceTimersByTimeAsync(0);
  stopPersisting();
  await storage.removeAllItems();

  await jest.runAllTimersAsync();
  expect((await storage.listItems("")).size).toBe(0);
});
