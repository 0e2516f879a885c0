import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PlainIconButton } from "@/components/ui/PlainIconButton";
import { useConfirmation } from "@/hooks/useConfirmation";
import { usePartnerName } from "@/hooks/useHome";
import { useDeleteSession } from "@/hooks/useSessionActions";
import { useToast } from "@/hooks/useToast";
import type { SessionSummary } from "@/services/api/generated/types.gen";

const DELETION_ICONS = {
  erase: "trash",
  hide: "trash",
  removeExpired: "trash",
  decline: "close-circle",
  cancel: "close-circle",
} as const;

function getDeletionKind(session: SessionSummary): keyof typeof DELETION_ICONS {
  if (session.mode === "solo") return "erase";
  if (session.state === "complete") return "hide";
  if (session.state === "expired") return "removeExpired";
  return session.isInitiator ? "cancel" : "decline";
}

interface DeleteSessionButtonProps {
  session: SessionSummary;
  title: string;
}

/** Deletes a session after a dialog that states the effect on each partner. */
export function DeleteSessionButton({ session, title }: DeleteSessionButtonProps): ReactNode {
  const { t } = useTranslation();
  const partnerName = usePartnerName();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const deleteSession = useDeleteSession();
  const kind = getDeletionKind(session);

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: DELETION_ICONS[kind],
      title: t(`sessionList.deletion.${kind}.title`, { title }),
      message: t(`sessionList.deletion.${kind}.message`, { name: partnerName }),
      confirmLabel: t(`sessionList.deletion.${kind}.confirm`),
      cancelLabel: t("sessionList.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      // The row unmounts before the mutation settles, which would cancel an `onSuccess` callback.
      await deleteSession.mutateAsync(session);
      showToast(t(`sessionList.deletion.${kind}.done`));
    } catch {
      // `useDeleteSession` shows the error.
    }
  }

  return (
    <PlainIconButton
      icon={`${DELETION_ICONS[kind]}-outline`}
      aria-label={t(`sessionList.deletion.${kind}.label`, { title })}
      isLoading={deleteSession.isPending}
      onPress={handlePress}
    />
  );
}
