import { getRouteSessionId } from "@/lib/routeParams";
import { getQuizSessionKey } from "@/services/api/queryKeys";
import { findLocalSession } from "@/services/quizSessions/localSessions";
import type { QuizSession } from "@/services/quizSessions/quizSession";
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
    findLocalSession(userData, sessionId) ??
    userData.queryClient.getQueryData<QuizSession>(getQuizSessionKey(sessionId));
  return session?.mode !== "solo";
}

/** Closes the former couple's screens, and removes its notifications and shared images. */
export function useUnlinkCleanup(): void {
  const navigation = useRootNavigation();
  const userData = useUserData();
  const { push, sharing } = useServices();

  useCoupleChange((_home, previousHome) => {
    const state = navigation.getRootState();
    if (!previousHome.couple || !state) return;
    const routes = state.routes.filter((route) => !isCoupleRoute(route, userData));
    if (routes.length < state.routes.length)
      navigation.resetRoot({ ...state, routes, index: routes.length - 1 });
    void push.dismissNotifications();
    sharing.deleteSharedFiles();
  });
}
