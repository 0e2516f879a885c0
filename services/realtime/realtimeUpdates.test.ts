import { EventEmitter } from "node:events";

import { QueryObserver } from "@tanstack/react-query";

import { createQueryClient } from "@/services/api/queryClient";
import { QUERY_KEYS } from "@/services/api/queryKeys";

import {
  CONNECTED_POLL_INTERVAL_MS,
  DISCONNECTED_POLL_INTERVAL_MS,
  startRealtimeUpdates,
} from "./realtimeUpdates";

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Emits `events`, lets `elapsedMs` pass, and returns how often Home was fetched. */
async function countHomeFetches(events, elapsedMs = 0) {
  const socket = new EventEmitter();
  const queryClient = createQueryClient();
  const queryFn = jest.fn(async () => ({}));
  new QueryObserver(queryClient, {
    queryKey: QUERY_KEYS.home,
    queryFn,
    initialData: {},
    staleTime: Infinity,
  }).subscribe(jest.fn());
  startRealtimeUpdates(socket, queryClient);
  events.forEach((event) => socket.emit(event));
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return queryFn.mock.calls.length;
}

it.each([
  "invite:opened",
  "couple:linked",
  "inbox:new",
  "session:partnerFinished",
  "session:complete",
])("refetches on %s", async (event) => {
  expect(await countHomeFetches([event])).toBe(1);
});

it("does not refetch on the first connection", async () => {
  expect(await countHomeFetches(["connect"])).toBe(0);
});

it("refetches after a reconnection", async () => {
  expect(await countHomeFetches(["connect", "disconnect", "connect"])).toBe(1);
});

it("polls quickly while disconnected", async () => {
  expect(await countHomeFetches(["connect", "disconnect"], 2 * DISCONNECTED_POLL_INTERVAL_MS)).toBe(
    2,
  );
});

it("polls slowly while connected", async () => {
  expect(await countHomeFetches(["connect"], CONNECTED_POLL_INTERVAL_MS)).toBe(1);
});
