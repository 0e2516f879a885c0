import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { useStore } from "react-redux";

import { useLoadedValue } from "@/hooks/useLoadedValue";
import { useServices } from "@/hooks/useServices";
import { UserDataContext } from "@/hooks/useUserData";
import { persistQueryCache } from "@/services/storage/queryCacheStorage";
import { clearCachedUserData, loadUserData } from "@/services/userData";
import type { AppState } from "@/store/appStore";

interface UserDataProviderProps {
  userId: string;
  children: ReactNode;
}

export function UserDataProvider({ userId, children }: UserDataProviderProps): ReactNode {
  const { apiUrl } = useServices();
  const store = useStore<AppState>();
  const userData = useLoadedValue(() => loadUserData(userId, apiUrl));

  useEffect(() => {
    if (userData) return persistQueryCache(userData.queryClient, userData.storage);
  }, [userData]);

  // A selector would not see the revocation, because the same action unmounts this provider.
  useEffect(
    () =>
      store.subscribe(() => {
        if (userData && store.getState().auth.wasRevoked) void clearCachedUserData(userData);
      }),
    [store, userData],
  );

  if (!userData) return null;
  return (
    <UserDataContext value={userData}>
      <QueryClientProvider client={userData.queryClient}>{children}</QueryClientProvider>
    </UserDataContext>
  );
}
