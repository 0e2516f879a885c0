import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { playRewardedAd } from "@/services/ads/RewardedAd";
import { getFeedback } from "@/services/api/generated/sdk.gen";
import type { FeedbackBody, FeedbackState } from "@/services/api/generated/types.gen";
import { getFeedbackKey } from "@/services/api/queryKeys";
import { composeFallbackFeedback } from "@/services/feedback/fallbackFeedback";
import { requestFeedback } from "@/services/feedback/requestFeedback";
import type { QuizSession } from "@/services/quizSessions/quizSession";
import { enqueueUpload, findUpload } from "@/services/uploads/uploadQueue";

import { useErrorToast } from "./useErrorToast";
import { useHome } from "./useHome";
import { useLanguage } from "./useLanguage";
import { usePersistentMap } from "./usePersistentMap";
import { useQuestionBank } from "./useQuestionBank";
import { useServices } from "./useServices";
import { useToast } from "./useToast";
import { useUserData } from "./useUserData";

interface SessionFeedbackState {
  /** In the current language; `undefined` while locked. */
  body: FeedbackBody | undefined;
  isFallback: boolean;
  isLoading: boolean;
  /** Unlocks the feedback, after an ad for a free user. After a fallback it retries, with no ad. */
  loadFeedback: () => void;
}

export function useFeedback(session: QuizSession): SessionFeedbackState {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const { rewardedAd } = useServices();
  const { isPremium } = useHome().me;
  const { queryClient, uploadQueue } = useUserData();
  const uploads = usePersistentMap(uploadQueue);
  const traits = useQuestionBank().data?.traits ?? [];
  const queryKey = getFeedbackKey(session.id);

  const hasQueuedAnswers = findUpload(uploads, "answers", session.id) !== undefined;
  const fetchState = async (): Promise<FeedbackState> =>
    (await getFeedback({ path: { session_id: session.id } })).data;

  const { data: serverState } = useQuery({
    queryKey,
    queryFn: fetchState,
    enabled: !hasQueuedAnswers,
  });
  const serverBody = serverState?.[language];
  const body =
    serverBody ?? findUpload(uploads, "fallbackFeedback", session.id)?.feedback[language];

  /** Asks the server if the device does not know of an earlier unlock, and rejects if that fails. */
  async function checkRequiresAd(): Promise<boolean> {
    if (isPremium || body) return false;
    if (hasQueuedAnswers) return true;
    return !(serverState ?? (await fetchState())).isUnlocked;
  }

  const mutation = useMutation({
    async mutationFn() {
      try {
        if ((await checkRequiresAd()) && (await playRewardedAd(rewardedAd)) === "closed")
          return showToast(t("feedback.adClosed"), "info");
        const unlockedState = await requestFeedback(uploadQueue, session.id, language);
        // A fetch that started before the unlock would lock the feedback again.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, unlockedState);
      } catch (error) {
        if (body) throw error;
        const feedback = composeFallbackFeedback(session, traits);
        await enqueueUpload(uploadQueue, {
          kind: "fallbackFeedback",
          sessionId: session.id,
          feedback,
        });
      }
    },
    onError: useErrorToast(),
  });

  return {
    body,
    isFallback: serverBody?.source !== "model",
    isLoading: mutation.isPending,
    loadFeedback: mutation.mutate,
  };
}
