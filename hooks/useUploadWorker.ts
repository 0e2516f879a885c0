import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import type { ApiError } from "@/services/api/ApiError";
import { describeError } from "@/services/api/describeError";
import { invalidateResources, SESSION_RESOURCES } from "@/services/api/invalidateResources";
import { sendUpload } from "@/services/uploads/sendUpload";
import type { Upload } from "@/services/uploads/uploadQueue";
import { startUploadWorker } from "@/services/uploads/uploadWorker";

import { useConfirmation } from "./useConfirmation";
import { useLanguage } from "./useLanguage";
import { useUserData } from "./useUserData";

/** Sends queued uploads, and tells the user when the server rejects a finished set of answers. */
export function useUploadWorker(): void {
  const { t } = useTranslation();
  const language = useLanguage();
  const userData = useUserData();
  const requestConfirmation = useConfirmation();

  const handleRejection = useEffectEvent((upload: Upload, error: ApiError) => {
    if (upload.kind !== "answers") return;
    void userData.unfinishedSessions.delete(upload.sessionId);
    void invalidateResources(userData.queryClient, SESSION_RESOURCES);
    if (!upload.session.hasFinished) return;
    void requestConfirmation({
      icon: "cloud-offline",
      title: t("play.uploadRejected", { title: upload.session.quiz.title[language] }),
      message: describeError(error, t),
      confirmLabel: t("common.ok"),
      cancelLabel: null,
    });
  });

  useEffect(
    () =>
      startUploadWorker(userData.uploadQueue, {
        sendUpload: (upload, signal) => sendUpload(userData, upload, signal),
        onRejected: (upload, error) => handleRejection(upload, error),
      }),
    [userData],
  );
}
