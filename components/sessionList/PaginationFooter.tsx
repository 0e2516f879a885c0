import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorText } from "@/components/ui/ErrorText";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { describeError } from "@/services/api/describeError";

/** The loading, offline or error state of the pages that a list does not have yet. */
export function PaginationFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation();
  const hasFirstPage = query.data !== undefined;
  if (hasFirstPage && !query.hasNextPage) return null;
  if (query.isPaused) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t("sessionList.moreWhenOnline")}
      </Text>
    );
  }
  if (query.isFetching) return <Spinner />;
  // Scrolling loads pages by itself, but a realtime refetch can cancel that request.
  if (!query.error)
    return (
      <Button label={t("sessionList.showMore")} variant="text" onPress={query.fetchNextPage} />
    );
  return (
    <Card>
      <ErrorText message={describeError(query.error, t)} />
      <Button
        label={t("common.retry")}
        icon="refresh"
        variant="tinted"
        size="small"
        onPress={hasFirstPage ? query.fetchNextPage : query.refetch}
      />
    </Card>
  );
}
