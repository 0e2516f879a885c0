import { useSyncExternalStore } from "react";

import type { PersistentMap } from "@/services/storage/PersistentMap";

export function usePersistentMap<Value>(map: PersistentMap<Value>): ReadonlyMap<string, Value> {
  return useSyncExternalStore(map.subscribe, map.getSnapshot);
}
