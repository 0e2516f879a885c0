import { useScrollToTop } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import type { TabScreenProps } from "@/app/navigation/routes";
import { DailyQuizCard } from "@/components/home/DailyQuizCard";
import { HomeSkeleton } from "@/components/home/HomeSkeleton";
import { InvitationCard } from "@/components/home/InvitationCard";
import { PartnerStatusChip } from "@/components/home/PartnerStatusChip";
import { PendingRequestsCard } from "@/components/home/PendingRequestsCard";
import { QuizCatalog } from "@/components/home/QuizCatalog";
import { ResumeSessionCard } from "@/components/home/ResumeSessionCard";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { QueryContent } from "@/components/status/QueryContent";
import { IconButton } from "@/components/ui/IconButton";
import { PullToRefresh } from "@/components/ui/PullToRefresh";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { useHome } from "@/hooks/useHome";
import { useQuestionBank } from "@/hooks/useQuestionBank";
import { useRefresh } from "@/hooks/useRefresh";

export function HomeScreen({ navigation }: TabScreenProps<"Home">): ReactNode {
  const { t } = useTranslation();
  const { me, daily } = useHome();
  const bankQuery = useQuestionBank();
  const refreshHome = useRefresh("home", "questionBank");
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <TabHeader title={t("home.greeting", { name: me.displayName })}>
        <PartnerStatusChip />
        <IconButton
          icon="settings-outline"
          label={t("home.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </TabHeader>
      <OfflineBanner />
      <QueryContent query={bankQuery} skeleton={<HomeSkeleton />}>
        {(bank) => (
          <ScreenScrollView
            ref={scrollViewRef}
            refreshControl={<PullToRefresh onRefresh={refreshHome} />}
          >
            {daily ? <DailyQuizCard daily={daily} /> : <InvitationCard />}
            <PendingRequestsCard />
            <ResumeSessionCard />
            <QuizCatalog quizzes={bank.quizzes} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
