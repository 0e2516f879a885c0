import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CoupleProfileContent } from "@/components/coupleProfile/CoupleProfileContent";
import { CoupleProfileSkeleton } from "@/components/coupleProfile/CoupleProfileSkeleton";
import { UnlinkedState } from "@/components/inbox/UnlinkedState";
import { Paywall } from "@/components/paywall/Paywall";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { QueryContent } from "@/components/status/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { useBadges } from "@/hooks/useBadges";
import { useCoupleProfile } from "@/hooks/useCoupleProfile";
import { useHome } from "@/hooks/useHome";
import { useRefresh } from "@/hooks/useRefresh";

function UnlinkedProfile(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.CoupleProfile")} />
      <OfflineBanner />
      <UnlinkedState
        title={t("coupleProfile.notLinked.title")}
        message={t("coupleProfile.notLinked.message")}
      />
    </Screen>
  );
}

function LinkedProfile(): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useCoupleProfile();
  const badgesQuery = useBadges();
  const { data: profile } = profileQuery;
  const { data: badges } = badgesQuery;
  const combinedQuery = {
    data: profile && badges && { profile, badges },
    error: profileQuery.error ?? badgesQuery.error,
    isPaused: profileQuery.isPaused || badgesQuery.isPaused,
    refetch: useRefresh("coupleProfile", "badges"),
  };
  const hasFailed = !combinedQuery.data && (combinedQuery.error !== null || combinedQuery.isPaused);
  return (
    <Screen isFullBleed={!hasFailed}>
      {hasFailed && <TabHeader title={t("common.tabs.CoupleProfile")} />}
      <QueryContent query={combinedQuery} skeleton={<CoupleProfileSkeleton />}>
        {(data) => <CoupleProfileContent {...data} />}
      </QueryContent>
    </Screen>
  );
}

export function CoupleProfileScreen(): ReactNode {
  const { me, couple } = useHome();
  if (!me.isPremium) return <Paywall feature="coupleProfile" />;
  return couple ? <LinkedProfile key={couple.id} /> : <UnlinkedProfile />;
}
