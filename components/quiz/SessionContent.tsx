import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryContent } from "@/components/status/QueryContent";
import type { QuizSessionQuery } from "@/hooks/useQuizSession";
import type { QuizSession } from "@/services/quizSessions/quizSession";

import { UnavailableState } from "./UnavailableState";

interface SessionContentProps {
  query: QuizSessionQuery;
  skeleton: ReactNode;
  children?: (session: QuizSession) => ReactNode;
}

/** Shows a session, or why it cannot be shown: loading, failed, deleted or expired. */
export function SessionContent({ query, skeleton, children }: SessionContentProps): ReactNode {
  const { t } = useTranslation();
  if (query.isDeleted)
    return (
      <UnavailableState
        title={t("play.deletedTitle")}
        message={t("errors.codes.session_not_found")}
      />
    );
  if (query.data?.state === "expired")
    return (
      <UnavailableState title={t("result.expired.title")} message={t("result.expired.message")} />
    );
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {(session) => children?.(session)}
    </QueryContent>
  );
}
