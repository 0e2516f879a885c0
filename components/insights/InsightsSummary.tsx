import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ShortcutCard } from "@/components/home/ShortcutCard";
import { Divider } from "@/components/ui/Divider";
import { Text } from "@/components/ui/Text";
import { useInsights } from "@/hooks/useInsights";
import { useIsCompactWindow } from "@/hooks/useIsCompactWindow";
import type { Insights } from "@/services/api/generated/types.gen";

import { CategoryRates } from "./CategoryRates";
import { InsightsCardSkeleton } from "./InsightsCardSkeleton";
import { MatchRateCard } from "./MatchRateCard";
import { MismatchesLink } from "./MismatchesLink";
import { SuggestedQuizCard } from "./SuggestedQuizCard";
import { TraitAxesCard } from "./TraitAxesCard";

const MAX_CATEGORY_COUNT = 3;
/** A rate below this is never shown without the explanation that it is not a grade. */
const LOW_MATCH_PERCENT = 60;

function SummaryCards({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation();
  const axisCount = useIsCompactWindow() ? 1 : 2;
  const { matchPercent, categories, traitAxes, undiscussedCount } = insights;
  if (matchPercent === null) {
    return (
      <>
        {traitAxes.length > 0 && <TraitAxesCard axes={traitAxes.slice(0, axisCount)} />}
        <SuggestedQuizCard insights={insights} />
      </>
    );
  }
  return (
    <MatchRateCard insights={insights}>
      <CategoryRates categories={categories.slice(0, MAX_CATEGORY_COUNT)} />
      {matchPercent < LOW_MATCH_PERCENT && (
        <Text variant="caption" color="textSecondary">
          {t("insights.matchRate.explanation")}
        </Text>
      )}
      {undiscussedCount > 0 && (
        <>
          <Divider />
          <MismatchesLink count={undiscussedCount} />
        </>
      )}
    </MatchRateCard>
  );
}

/** The part of the insights that fits above the History list. */
export function InsightsSummary(): ReactNode {
  const { t } = useTranslation();
  const { data: insights, error, isPaused, refetch } = useInsights();
  if (insights) return <SummaryCards insights={insights} />;
  if (isPaused) return null;
  if (!error) return <InsightsCardSkeleton hasChart />;
  return (
    <ShortcutCard
      icon="refresh"
      title={t("insights.unavailable")}
      detail={t("common.retry")}
      onPress={() => refetch()}
    />
  );
}
