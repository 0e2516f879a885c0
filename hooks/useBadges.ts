import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { listBadges, markBadgesSeen } from "@/services/api/generated/sdk.gen";
import type { BadgeProgress, BadgeSummary } from "@/services/api/generated/types.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";

import { useHome } from "./useHome";
import { useRefresh } from "./useRefresh";

export function useBadges(): UseQueryResult<BadgeProgress[]> {
  return useQuery({
    queryKey: QUERY_KEYS.badges,
    queryFn: async () => (await listBadges()).data.items,
    // Refetches on each focus, because progress short of an unlock has no event.
    enabled: useIsFocused(),
  });
}

interface UnseenBadges {
  badges: BadgeSummary[];
  markAllSeen: () => void;
}

export function useUnseenBadges(): UnseenBadges {
  // Also kept in memory, so that a slow or failed request does not show the same badges again.
  const [seenCodes, setSeenCodes] = useState<string[]>([]);
  const badges = useHome().unseenBadges.filter(({ code }) => !seenCodes.includes(code));
  const { mutate: uploadSeenCodes } = useMutation({
    // Waits for a connection, since the user has nothing to retry.
    networkMode: "online",
    mutationFn: (codes: string[]) => markBadgesSeen({ body: { codes } }),
    onSuccess: useRefresh("home"),
  });

  function markAllSeen(): void {
    const codes = badges.map(({ code }) => code);
    setSeenCodes([...seenCodes, ...codes]);
    uploadSeenCodes(codes);
  }

  return { badges, markAllSeen };
}
