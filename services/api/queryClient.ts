import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import { isTransientError } from "./ApiError";

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The persisted cache has its own size limit, and a collected query would drop out of it.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A mutation fails at once when offline, so that the user is told instead of left waiting.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Makes queries refetch when the network returns and when the app comes to the foreground. */
export function observeDeviceState(): void {
  // The default reachability check would send requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state === "active"),
    );
    return () => subscription.remove();
  });
}
