import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { describeError } from "@/services/api/describeError";

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => unknown;
}

function QueryFailure({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const title = t(query.isPaused ? "common.offlineTitle" : "common.errorTitle");
  const message = query.isPaused ? t("common.offlineMessage") : describeError(query.error, t);
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScreenScrollView>
      <EmptyState illustration="error" title={title} message={message}>
        {!query.isPaused && (
          <Button label={t("common.retry")} icon="refresh" onPress={query.refetch} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh; without any, its loading, offline or error state. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error || query.isPaused) return <QueryFailure query={query} />;
  return skeleton;
}
