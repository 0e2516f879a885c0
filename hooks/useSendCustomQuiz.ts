import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { ValidCustomQuiz } from "@/lib/customQuizSchema";
import { sendDraft, type SendOutcome } from "@/services/customQuizzes/sendDraft";

import { useRefresh } from "./useRefresh";
import { useUserData } from "./useUserData";

export function useSendCustomQuiz(
  coupleId: string,
): UseMutationResult<SendOutcome, Error, ValidCustomQuiz> {
  const { customQuizDrafts } = useUserData();
  const refreshInbox = useRefresh("inbox");
  return useMutation({
    mutationFn: (quiz) => sendDraft(customQuizDrafts, coupleId, quiz),
    // A request whose response was lost has changed the Inbox too.
    onSettled: () => void refreshInbox(),
  });
}
