import { useScrollToTop } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import type { ScrollView } from "react-native";

import { DailyQuizCard } from "@/components/home/DailyQuizCard";
import { HomeHeader } from "@/components/home/HomeHeader";
import { HomeSkeleton } from "@/components/home/HomeSkeleton";
import { InvitationCard } from "@/components/home/InvitationCard";
import { PendingRequestsCard } from "@/components/home/PendingRequestsCard";
import { QuizCatalog } from "@/components/home/QuizCatalog";
import { ResumeSessionCard } from "@/components/home/ResumeSessionCard";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { QueryContent } from "@/components/status/QueryContent";
import { PullToRefresh } from "@/components/ui/PullToRefresh";
import { Screen } from "@/components/ui/Screen";
import { ScreenScrollView } from "@/components/ui/ScreenScrollView";
import { useHome } from "@/hooks/useHome";
import { useQuestionBank } from "@/hooks/useQuestionBank";
import { useRefresh } from "@/hooks/useRefresh";

export function HomeScreen(): ReactNode {
  const { daily } = useHome();
  const bankQuery = useQuestionBank();
  const refreshHome = useRefresh("home", "questionBank");
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <HomeHeader />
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
