import { useTranslation } from "react-i18next";

import { getRouteSessionId } from "@/lib/routeParams";
import { getQuizSessionKey } from "@/services/api/queryKeys";
import type { QuizSession } from "@/services/quizSessions/quizSession";
import { findUpload } from "@/services/uploads/uploadQueue";
import type { UserData } from "@/services/userData";

import { useConfirmation } from "./useConfirmation";
import { useCoupleChange } from "./useCoupleChange";
import { useRootNavigation } from "./useRootNavigation";
import { useUserData } from "./useUserData";

function isCoupleRoute(route: { name: string; params?: object }, userData: UserData): boolean {
  const sessionId = getRouteSessionId(route);
  if (!sessionId) return route.name === "Invitation";
  const session =
    userData.unfinishedSessions.get(sessionId) ??
    findUpload(userData.uploadQueue, "answers", sessionId)?.session ??
    userData.queryClient.getQueryData<QuizSession>(getQuizSessionKey(sessionId));
  return session?.mode !== "solo";
}

/**
 * Closes the former couple's screens, and says why unless the user unlinked on this device. It reads
 * cached sessions, so it must be called before `useCoupleChangeReset`.
 */
export function useUnlinkNotice(): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const userData = useUserData();
  const requestConfirmation = useConfirmation();

  function closeCoupleScreens(): void {
    const state = navigation.getRootState();
    if (!state) return;
    const routes = state.routes.filter((route) => !isCoupleRoute(route, userData));
    if (routes.length < state.routes.length)
      navigation.resetRoot({ ...state, routes, index: routes.length - 1 });
  }

  useCoupleChange((_home, { couple: formerCouple }) => {
    if (!formerCouple) return;
    closeCoupleScreens();
    if (userData.locallyUnlinkedCoupleIds.has(formerCouple.id)) return;
    void requestConfirmation({
      icon: "leaf",
      title: t("invitation.unlinked.title", { name: formerCouple.partnerName }),
      message: t("invitation.unlinked.message"),
      confirmLabel: t("common.ok"),
      cancelLabel: null,
    });
  });
}
