import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode, isTransientError } from "@/services/api/ApiError";
import { describeError } from "@/services/api/describeError";

import { CoachBanner } from "./CoachBanner";

function describeSendError(error: Error, t: TFunction): string {
  if (hasErrorCode(error, "timeout")) return t("coach.noReply");
  if (hasErrorCode(error, "coach_limit_reached")) return t("coach.limit.notSent");
  return describeError(error, t);
}

interface ComposerStatusProps {
  error: Error | undefined;
  hasLimitNotice: boolean;
  /** Absent while the draft cannot be sent. */
  onRetry: (() => void) | undefined;
}

export function ComposerStatus({ error, hasLimitNotice, onRetry }: ComposerStatusProps): ReactNode {
  const { t } = useTranslation();
  if (!error)
    return hasLimitNotice && <CoachBanner icon="moon" message={t("coach.limit.message")} />;
  const canRetry = onRetry && isTransientError(error);
  return (
    <CoachBanner
      isError
      icon="alert-circle"
      message={describeSendError(error, t)}
      action={canRetry ? { label: t("coach.tryAgain"), onPress: onRetry } : undefined}
    />
  );
}
