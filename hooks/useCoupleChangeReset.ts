import { useEffect, useRef } from "react";

import { QUERY_KEYS } from "@/services/api/queryKeys";
import { discardSharedSessions } from "@/services/quizSessions/localSessions";

import { useHome } from "./useHome";
import { useUserData } from "./useUserData";

const RETAINED_ROOT_KEYS: unknown[] = [...QUERY_KEYS.home, ...QUERY_KEYS.questionBank];

/** Drops everything cached about the former couple when the user links or unlinks. */
export function useCoupleChangeReset(): void {
  const userData = useUserData();
  const coupleId = useHome().couple?.id;
  const previousCoupleId = useRef(coupleId);

  useEffect(() => {
    if (previousCoupleId.current === coupleId) return;
    if (previousCoupleId.current) void userData.customQuizDrafts.delete(previousCoupleId.current);
    previousCoupleId.current = coupleId;
    void userData.queryClient.resetQueries({
      predicate: (query) => !RETAINED_ROOT_KEYS.includes(query.queryKey[0]),
    });
    void discardSharedSessions(userData);
  }, [coupleId, userData]);
}
