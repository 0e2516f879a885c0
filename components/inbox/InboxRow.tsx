import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SessionRow } from "@/components/sessionList/SessionRow";
import { formatSessionTitle } from "@/components/sessionList/sessionText";
import { ChipButton } from "@/components/ui/Chip";
import { usePartnerName } from "@/hooks/useHome";
import { useLanguage } from "@/hooks/useLanguage";
import { useSendReminder } from "@/hooks/useSessionActions";
import type { InboxEntry } from "@/services/quizSessions/inboxSections";

import { formatInboxDetail, getInboxStatus } from "./inboxEntryText";

function RemindButton({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const partnerName = usePartnerName();
  const sendReminder = useSendReminder();
  const title = formatSessionTitle(entry, useLanguage(), t);
  return (
    <ChipButton
      label={entry.group === "yourTurn" ? t("inbox.remindPartner") : t("inbox.remind")}
      aria-label={t("inbox.remindLabel", { name: partnerName, title })}
      tone={sendReminder.isPending ? "outline" : "tinted"}
      onPress={() => {
        if (!sendReminder.isPending) sendReminder.mutate(entry.id);
      }}
    />
  );
}

export const InboxRow = memo(function InboxRow({ entry }: { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const partnerName = usePartnerName();
  return (
    <SessionRow
      session={entry}
      detail={formatInboxDetail(entry, partnerName, language, t)}
      status={getInboxStatus(entry, t)}
      action={entry.canRemind && <RemindButton entry={entry} />}
    />
  );
});
