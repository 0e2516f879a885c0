import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { TabScreenProps } from "@/app/navigation/routes";
import { CoachDisclaimer } from "@/components/coach/CoachDisclaimer";
import { CoachHeader } from "@/components/coach/CoachHeader";
import { Conversation } from "@/components/coach/Conversation";
import { ConversationSkeleton } from "@/components/coach/ConversationSkeleton";
import { Paywall } from "@/components/paywall/Paywall";
import { OfflineBanner } from "@/components/status/OfflineBanner";
import { QueryContent } from "@/components/status/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { useCoachComposer } from "@/hooks/useCoachComposer";
import { useCoachThread } from "@/hooks/useCoachThread";
import { useHome } from "@/hooks/useHome";

function UnlockedCoachScreen({ navigation, route }: TabScreenProps<"Coach">): ReactNode {
  const { t } = useTranslation();
  const threadQuery = useCoachThread();
  // Held here, so that the draft survives a reset of the thread.
  const composer = useCoachComposer(threadQuery.data?.messages ?? []);
  return (
    <Screen>
      <CoachHeader thread={threadQuery.data} />
      <OfflineBanner message={t("coach.offline")} />
      <CoachDisclaimer />
      <QueryContent query={threadQuery} skeleton={<ConversationSkeleton />}>
        {(thread) => (
          <Conversation
            query={threadQuery}
            thread={thread}
            composer={composer}
            mismatch={route.params}
            onMismatchSent={() => navigation.replaceParams(undefined)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

export function CoachScreen(props: TabScreenProps<"Coach">): ReactNode {
  const { me } = useHome();
  return me.isPremium ? <UnlockedCoachScreen {...props} /> : <Paywall feature="coach" />;
}
