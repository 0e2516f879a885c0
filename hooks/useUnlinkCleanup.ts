import { getRouteSessionId } from "@/lib/routeParams";
import { getQuizSessionKey } from "@/services/api/queryKeys";
import type { QuizSession } from "@/services/quizSessions/quizSession";
import { findUpload } from "@/services/uploads/uploadQueue";
import type { UserData } from "@/services/userData";

import { useCoupleChange } from "./useCoupleChange";
import { useRootNavigation } from "./useRootNavigation";
import { useServices } from "./useServices";
import { useUserData } from "./useUserData";

const COUPLE_ROUTE_NAMES = ["Invitation", "Mismatches", "CustomQuizEditor"];

function isCoupleRoute(route: { name: string; params?: object }, userData: UserData): boolean {
  const sessionId = getRouteSessionId(route);
  if (!sessionId) return COUPLE_ROUTE_NAMES.includes(route.name);
  const session =
    userData.unfinishedSessions.get(sessionId) ??
    findUpload(userData.uploadQueue, "answers", sessionId)?.session ??
    userData.queryClient.getQueryData<QuizSession>(getQuizSessionKey(sessionId));
  return session?.mode !== "solo";
}

/**
 * Closes the former couple's screens and dismisses its notifications. It reads cached sessions, so
 * it must be called before `useCoupleChangeReset`.
 */
export function useUnlinkCleanup(): void {
  const navigation = useRootNavigation();
  const userData = useUserData();
  const { push } = useServices();

  useCoupleChange((_home, previousHome) => {
    const state = navigation.getRootState();
    if (!previousHome.couple || !state) return;
    const routes = state.routes.filter((route) => !isCoupleRoute(route, userData));
    if (routes.length < state.routes.length)
      navigation.resetRoot({ ...state, routes, index: routes.length - 1 });
    void push.dismissNotifications();
  });
}
