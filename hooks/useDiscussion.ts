import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { createNote, setDiscussed } from "@/services/api/generated/sdk.gen";
import type { NoteCreate } from "@/services/api/generated/types.gen";

import { useErrorToast } from "./useErrorToast";
import { useRefresh } from "./useRefresh";

export function useCreateNote(
  sessionId: string,
  onCreated: () => void,
): UseMutationResult<unknown, Error, NoteCreate> {
  const refreshSession = useRefresh("quizSession");
  return useMutation({
    mutationFn: (body: NoteCreate) => createNote({ path: { session_id: sessionId }, body }),
    onSuccess: () => refreshSession().then(onCreated),
  });
}

export function useSetDiscussed(
  sessionId: string,
  questionId: string,
): UseMutationResult<unknown, Error, boolean> {
  return useMutation({
    mutationFn: (isDiscussed: boolean) =>
      setDiscussed({
        path: { session_id: sessionId, question_id: questionId },
        body: { isDiscussed },
      }),
    onSuccess: useRefresh("quizSession", "insights", "badges"),
    onError: useErrorToast(),
  });
}
