import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const CLOCK_INTERVAL_MS = 30_000;

// Timers are suspended in the background, so the clock is also read on each return to the foreground.
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** Whether the device's clock has reached the ISO `timestamp`. It renders only when that changes. */
export function useIsPast(timestamp: string | null | undefined): boolean {
  const deadlineMs = timestamp ? Date.parse(timestamp) : Infinity;
  return useSyncExternalStore(subscribeToClock, () => Date.now() >= deadlineMs);
}
