import { focusManager, type QueryClient } from "@tanstack/react-query";
import type { Socket } from "socket.io-client";

import { invalidateResources, SESSION_RESOURCES } from "@/services/api/invalidateResources";
import { QUERY_KEYS, type ResourceName } from "@/services/api/queryKeys";

export const DISCONNECTED_POLL_INTERVAL_MS = 5000;
// With several workers and Redis down, a socket stays connected but misses events.
export const CONNECTED_POLL_INTERVAL_MS = 30_000;

const POLLED_RESOURCES = ["home", "inbox", "quizSession"] as const;

const RESOURCES_BY_EVENT: Record<string, readonly ResourceName[]> = {
  "invite:opened": ["home"],
  "couple:linked": ["home"],
  "couple:unlinked": ["home"],
  "couple:updated": ["home", "coupleProfile", "entitlement", "badges"],
  "inbox:new": ["home", "inbox", "history"],
  "session:partnerFinished": SESSION_RESOURCES,
  "session:updated": SESSION_RESOURCES,
  "session:complete": [...SESSION_RESOURCES, "feedback", "badges"],
  "badge:unlocked": ["home", "badges"],
};

/** Refetches what each event changed, and polls for missed events. Returns the function that stops it. */
export function startRealtimeUpdates(socket: Socket, queryClient: QueryClient): () => void {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let mayHaveMissedEvents = false;

  function pollResources(): void {
    if (!focusManager.isFocused()) return;
    for (const name of POLLED_RESOURCES) {
      void queryClient.refetchQueries(
        { queryKey: QUERY_KEYS[name], type: "active" },
        { cancelRefetch: false },
      );
    }
  }

  function setPollInterval(intervalMs: number): void {
    clearInterval(pollTimer);
    pollTimer = setInterval(pollResources, intervalMs);
  }

  const listeners: Record<string, () => void> = {
    connect() {
      setPollInterval(CONNECTED_POLL_INTERVAL_MS);
      if (mayHaveMissedEvents) void queryClient.invalidateQueries();
    },
    connect_error() {
      mayHaveMissedEvents = true;
    },
    disconnect() {
      setPollInterval(DISCONNECTED_POLL_INTERVAL_MS);
      mayHaveMissedEvents = true;
    },
  };
  for (const [event, resources] of Object.entries(RESOURCES_BY_EVENT)) {
    listeners[event] = () => void invalidateResources(queryClient, resources);
  }

  Object.entries(listeners).forEach(([event, listener]) => socket.on(event, listener));
  setPollInterval(DISCONNECTED_POLL_INTERVAL_MS);

  return () => {
    Object.entries(listeners).forEach(([event, listener]) => socket.off(event, listener));
    clearInterval(pollTimer);
  };
}
