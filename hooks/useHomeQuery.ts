import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { getHome } from "@/services/api/generated/sdk.gen";
import type { Home } from "@/services/api/generated/types.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";
import { applyDayChange, applyPremiumLapse, applyUploadsToHome } from "@/services/home/localHome";

import { useIsOnline } from "./useIsOnline";
import { useIsPast } from "./useIsPast";
import { usePersistentMap } from "./usePersistentMap";
import { useUserData } from "./useUserData";

type HomeQuery = Pick<UseQueryResult<Home>, "data" | "error" | "isPaused" | "refetch">;

/** The server's last Home, with queued answers applied, and with what has expired since if it cannot be refetched. */
export function useHomeQuery(): HomeQuery {
  const {
    data: serverHome,
    error,
    isPaused,
    refetch,
  } = useQuery({ queryKey: QUERY_KEYS.home, queryFn: async () => (await getHome()).data });
  const uploads = usePersistentMap(useUserData().uploadQueue);

  // While polling succeeds the server's clock decides, because the device's may be wrong.
  const isServerUnreachable = !useIsOnline() || error !== null;
  const hasPremiumLapsed = useIsPast(serverHome?.me.premiumUntil) && isServerUnreachable;
  const hasDayChanged = useIsPast(serverHome?.daily?.dayEndsAt) && isServerUnreachable;

  const data = useMemo(() => {
    if (!serverHome) return undefined;
    let home = applyUploadsToHome(serverHome, uploads);
    if (hasPremiumLapsed) home = applyPremiumLapse(home);
    if (hasDayChanged) home = applyDayChange(home);
    return home;
  }, [serverHome, uploads, hasPremiumLapsed, hasDayChanged]);

  return { data, error, isPaused, refetch };
}
