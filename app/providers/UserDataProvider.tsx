import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";

import { useLoadedValue } from "@/hooks/useLoadedValue";
import { useServices } from "@/hooks/useServices";
import { UserDataContext } from "@/hooks/useUserData";
import { persistQueryCache } from "@/services/storage/queryCacheStorage";
import { loadUserData } from "@/services/userData";

interface UserDataProviderProps {
  userId: string;
  children: ReactNode;
}

export function UserDataProvider({ userId, children }: UserDataProviderProps): ReactNode {
  const { apiUrl } = useServices();
  const userData = useLoadedValue(() => loadUserData(userId, apiUrl));

  useEffect(() => {
    if (userData) return persistQueryCache(userData.queryClient, userId);
  }, [userData, userId]);

  if (!userData) return null;
  return (
    <UserDataContext value={userData}>
      <QueryClientProvider client={userData.queryClient}>{children}</QueryClientProvider>
    </UserDataContext>
  );
}
