import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Headline } from "@/components/ui/Headline";
import { Illustration } from "@/components/ui/Illustration";
import { usePartnerName } from "@/hooks/useHome";
import { usePersistentMap } from "@/hooks/usePersistentMap";
import { useSendReminder } from "@/hooks/useSessionActions";
import { useUserData } from "@/hooks/useUserData";
import type { QuizSession } from "@/services/quizSessions/quizSession";
import { findUpload } from "@/services/uploads/uploadQueue";

function getWaitingRole({
  mode,
  isGuesser,
}: QuizSession): "couple" | "guesser" | "guessed" | "author" {
  if (mode === "guess") return isGuesser ? "guesser" : "guessed";
  return mode === "custom" ? "author" : "couple";
}

export function WaitingSummary({ session }: { session: QuizSession }): ReactNode {
  const { t } = useTranslation();
  const name = usePartnerName();
  const sendReminder = useSendReminder();
  const uploads = usePersistentMap(useUserData().uploadQueue);
  const isUploadQueued = findUpload(uploads, "answers", session.id) !== undefined;
  return (
    <>
      <Illustration name="waiting" />
      {isUploadQueued ? (
        <Headline title={t("result.uploading.title")} message={t("result.uploading.message")} />
      ) : (
        <Headline
          title={t("result.waiting.title", { name })}
          message={t(`result.waiting.${getWaitingRole(session)}`, { name })}
        />
      )}
      {session.canRemind && !isUploadQueued && (
        <Button
          variant="tinted"
          size="small"
          icon="notifications"
          label={t("result.waiting.remind")}
          isLoading={sendReminder.isPending}
          onPress={() => sendReminder.mutate(session.id)}
          style={styles.reminder}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reminder: { alignSelf: "center" },
});
