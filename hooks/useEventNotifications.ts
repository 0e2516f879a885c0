import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { getRouteSessionId } from "@/lib/routeParams";
import type { Home } from "@/services/api/generated/types.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";
import {
  getNotificationMessageKey,
  SESSION_EVENTS,
  type SessionEvent,
  type SessionEventPayload,
} from "@/services/push/sessionNotifications";

import { usePartnerName } from "./useHome";
import { ACCEPT_INVITATION_MUTATION_KEY } from "./useInvitation";
import { useRootNavigation } from "./useRootNavigation";
import { useServices } from "./useServices";
import { useUserData } from "./useUserData";

/** Shows a local notification for each action of the partner, unless its screen is in view. */
export function useEventNotifications(): void {
  const { t } = useTranslation();
  const { push } = useServices();
  const { socket, userId, queryClient } = useUserData();
  const navigation = useRootNavigation();
  const partnerName = usePartnerName();

  function getVisibleRoute(): { name: string; params?: object } | undefined {
    return focusManager.isFocused() ? navigation.getCurrentRoute() : undefined;
  }

  const handleSessionEvent = useEffectEvent((event: SessionEvent, payload: SessionEventPayload) => {
    const messageKey = getNotificationMessageKey(event, payload, userId);
    if (!messageKey || getRouteSessionId(getVisibleRoute()) === payload.sessionId) return;
    void push.showNotification({
      body: t(`notifications.messages.${messageKey}`, { name: partnerName }),
      sessionId: payload.sessionId,
    });
  });

  // Both partners receive `couple:linked`, and only the inviter is notified.
  const handleCoupleLinked = useEffectEvent(() => {
    const hasInvitation = !!queryClient.getQueryData<Home>(QUERY_KEYS.home)?.invitation;
    const isAccepting = queryClient.isMutating({ mutationKey: ACCEPT_INVITATION_MUTATION_KEY }) > 0;
    if (!hasInvitation || isAccepting || getVisibleRoute()?.name === "Invitation") return;
    void push.showNotification({ body: t("notifications.messages.coupleLinked") });
  });

  useEffect(() => {
    const listeners = new Map<string, (payload: SessionEventPayload) => void>(
      SESSION_EVENTS.map((event) => [event, (payload) => handleSessionEvent(event, payload)]),
    );
    listeners.set("couple:linked", () => handleCoupleLinked());
    listeners.forEach((listener, event) => socket.on(event, listener));
    return () => listeners.forEach((listener, event) => socket.off(event, listener));
  }, [socket]);
}
