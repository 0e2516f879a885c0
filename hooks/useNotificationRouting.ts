import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { getSession } from "@/services/api/generated/sdk.gen";
import { invalidateResources, SESSION_RESOURCES } from "@/services/api/invalidateResources";
import { getQuizSessionKey } from "@/services/api/queryKeys";
import type { PushNotification } from "@/services/push/Push";

import { useErrorToast } from "./useErrorToast";
import { useFirstRunStep } from "./useHome";
import { useOpenSession } from "./useOpenSession";
import { useServices } from "./useServices";

/** Opens the subject of a tapped notification, and refetches when a remote one arrives. */
export function useNotificationRouting(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openSession = useOpenSession();
  const showErrorToast = useErrorToast();
  const isFirstRunComplete = useFirstRunStep() === "complete";

  const handleTap = useEffectEvent(({ sessionId, isDailyReminder }: PushNotification) => {
    if (isDailyReminder) return navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
    // The only other notification without a session says that the couple is linked.
    if (!sessionId) return navigation.navigate("Invitation");
    // The session may have been finished or cancelled since the notification was shown.
    getSession({ path: { session_id: sessionId } }).then(
      ({ data: session }) => {
        queryClient.setQueryData(getQuizSessionKey(sessionId), session);
        openSession(session);
      },
      (error: Error) => {
        navigation.navigate("Tabs", { screen: "Inbox" }, { pop: true });
        showErrorToast(error);
      },
    );
  });

  useEffect(() => {
    if (isFirstRunComplete) return push.onTap((notification) => handleTap(notification));
  }, [isFirstRunComplete, push]);

  useEffect(
    () => push.onReceive(() => void invalidateResources(queryClient, SESSION_RESOURCES)),
    [push, queryClient],
  );
}
