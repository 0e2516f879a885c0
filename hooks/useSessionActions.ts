import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { markResultSeen, sendReminder } from "@/services/api/generated/sdk.gen";
import type { SessionSummary } from "@/services/api/generated/types.gen";
import { deleteServerSession } from "@/services/quizSessions/deleteServerSession";
import { discardLocalSession } from "@/services/quizSessions/localSessions";
import { enqueueUpload } from "@/services/uploads/uploadQueue";

import { useErrorToast } from "./useErrorToast";
import { usePartnerName } from "./useHome";
import { useRefresh } from "./useRefresh";
import { useToast } from "./useToast";
import { useUserData } from "./useUserData";

/** Erases a solo session, also offline; hides a complete shared one; declines or cancels an open one. */
export function useDeleteSession(): UseMutationResult<
  void,
  Error,
  Pick<SessionSummary, "id" | "mode">
> {
  const userData = useUserData();
  return useMutation({
    async mutationFn({ id, mode }) {
      if (mode === "solo") {
        await discardLocalSession(userData, id);
        await enqueueUpload(userData.uploadQueue, { kind: "deletion", sessionId: id });
      } else {
        await deleteServerSession(userData, id);
        await discardLocalSession(userData, id);
      }
    },
    onError: useErrorToast(),
  });
}

export function useSendReminder(): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  const showToast = useToast();
  const partnerName = usePartnerName();
  return useMutation({
    mutationFn: (sessionId: string) => sendReminder({ path: { session_id: sessionId } }),
    onSuccess: () => showToast(t("play.reminderSent", { name: partnerName })),
    onError: useErrorToast(),
    onSettled: useRefresh("inbox", "quizSession"),
  });
}

export function useMarkResultSeen(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (sessionId: string) => markResultSeen({ path: { session_id: sessionId } }),
    onSuccess: useRefresh("inbox", "history"),
  });
}
