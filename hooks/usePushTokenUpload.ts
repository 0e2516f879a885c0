import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { uploadPushToken } from "@/services/push/uploadPushToken";

import { useIsOnline } from "./useIsOnline";
import { useNotificationPermission } from "./useNotificationPermission";
import { useServices } from "./useServices";

/** Keeps the server's copy of the device token current. A failure is retried at the next launch or reconnect. */
export function usePushTokenUpload(): void {
  const { push, credentialStorage } = useServices();
  const { status } = useNotificationPermission();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({ mutationFn: () => uploadPushToken(push, credentialStorage) });

  useEffect(() => {
    if (isOnline && status) mutate();
  }, [isOnline, status, mutate]);
}
