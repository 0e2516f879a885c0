import { useQuery } from "@tanstack/react-query";

import { QUERY_KEYS } from "@/services/api/queryKeys";
import type { NotificationPermissionStatus } from "@/services/push/Push";

import { useErrorToast } from "./useErrorToast";
import { useRefresh } from "./useRefresh";
import { useServices } from "./useServices";

interface NotificationPermission {
  /** `undefined` until it has been read. It is read again when the app returns to the foreground. */
  status: NotificationPermissionStatus | undefined;
  /** Shows the system prompt, or opens the system settings if the system would show none. */
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { push } = useServices();
  const refreshStatus = useRefresh("notificationPermission");
  const showErrorToast = useErrorToast();
  const { data: status } = useQuery({
    queryKey: QUERY_KEYS.notificationPermission,
    queryFn: () => push.getPermissionStatus(),
    networkMode: "always",
  });

  function requestPermission(): void {
    const request =
      status === "undetermined" ? push.requestPermission() : push.openSystemSettings();
    request.then(refreshStatus, showErrorToast);
  }

  return { status, requestPermission };
}
