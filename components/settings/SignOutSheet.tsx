import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { SignOutScope } from "@/hooks/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePersistentMap } from "@/hooks/usePersistentMap";
import { useUserData } from "@/hooks/useUserData";

interface SignOutSheetProps {
  onConfirm: (scope: SignOutScope) => void;
  onClose: () => void;
}

export function SignOutSheet({ onConfirm, onClose }: SignOutSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const uploads = usePersistentMap(useUserData().uploadQueue);
  const queuedSessionIds = new Set(Array.from(uploads.values(), ({ sessionId }) => sessionId));
  const hasQueuedUploads = queuedSessionIds.size > 0;
  return (
    <Sheet title={t("settings.signOut.title")} onClose={onClose}>
      <Text color="textSecondary">{t("settings.signOut.message")}</Text>
      {hasQueuedUploads && (
        <Notice
          tone="warning"
          message={t("settings.signOut.queued", { count: queuedSessionIds.size })}
        />
      )}
      {!isOnline && <Notice tone="info" message={t("settings.signOut.offline")} />}
      <Button
        variant={hasQueuedUploads ? "danger" : "primary"}
        label={t("settings.signOut.thisDevice")}
        onPress={() => onConfirm("thisDevice")}
      />
      <Button
        variant="secondary"
        label={t("settings.signOut.allDevices")}
        isDisabled={!isOnline}
        onPress={() => onConfirm("allDevices")}
      />
    </Sheet>
  );
}
