import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { StackScreenProps } from "@/app/navigation/routes";
import { CategoryRates } from "@/components/insights/CategoryRates";
import { GuessRatesCard } from "@/components/insights/GuessRatesCard";
import { InsightsCardSkeleton } from "@/components/insights/InsightsCardSkeleton";
import { MatchRateCard } from "@/components/insights/MatchRateCard";
import { MismatchesLink } from "@/components/insights/MismatchesLink";
import { SuggestedQuizCard } from "@/components/insights/SuggestedQuizCard";
import { TraitAxesCard } from "@/components/insights/TraitAxesCard";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { QueryContent } from "@/components/status/QueryContent";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { PullToRefresh } from "@/components/ui/PullToRefresh";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useHome } from "@/hooks/useHome";
import { useInsights } from "@/hooks/useInsights";
import { useRefresh } from "@/hooks/useRefresh";

export function InsightsScreen({ navigation }: StackScreenProps<"Insights">): ReactNode {
  const { t } = useTranslation();
  const { couple } = useHome();
  const insightsQuery = useInsights();
  const refreshInsights = useRefresh("insights");

  const skeleton = (
    <Skeleton>
      <InsightsCardSkeleton hasChart />
      <InsightsCardSkeleton />
      <InsightsCardSkeleton />
    </Skeleton>
  );
  return (
    <Screen>
      <ScreenHeader title={t("insights.title")} onLeave={navigation.goBack} />
      <OfflineBanner />
      <QueryContent query={insightsQuery} skeleton={skeleton}>
        {(insights) => (
          <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refreshInsights} />}>
            {insights.matchPercent === null && insights.traitAxes.length === 0 && (
              <EmptyState
                illustration="emptyHistory"
                title={t("insights.empty.title")}
                message={t("insights.empty.message")}
              />
            )}
            {insights.matchPercent !== null && (
              <>
                <MatchRateCard insights={insights}>
                  <Text variant="caption" color="textSecondary">
                    {t("insights.matchRate.explanation")}
                  </Text>
                </MatchRateCard>
                <Card>
                  <Text role="heading" variant="heading">
                    {t("insights.categories")}
                  </Text>
                  <CategoryRates categories={insights.categories} />
                </Card>
              </>
            )}
            {insights.undiscussedCount > 0 && (
              <Card>
                <MismatchesLink count={insights.undiscussedCount} />
              </Card>
            )}
            <SuggestedQuizCard insights={insights} />
            {couple && <GuessRatesCard insights={insights} />}
            <TraitAxesCard axes={insights.traitAxes} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
