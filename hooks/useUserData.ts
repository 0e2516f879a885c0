import { createContext, useSyncExternalStore } from "react";

import type { PersistentMap } from "@/services/storage/PersistentMap";
import type { UserData } from "@/services/userData";

import { useRequiredContext } from "./useRequiredContext";

export const UserDataContext = createContext<UserData | null>(null);

export function useUserData(): UserData {
  return useRequiredContext(UserDataContext, "UserDataContext");
}

export function usePersistentMap<Value>(map: PersistentMap<Value>): ReadonlyMap<string, Value> {
  return useSyncExternalStore(map.subscribe, map.getSnapshot);
}
