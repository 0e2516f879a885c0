import { randomUUID } from "expo-crypto";

import type { NoteCreate } from "@/services/api/generated/types.gen";
import { getNoteDraftKey } from "@/services/quizSessions/localSessions";

import { usePersistentMap } from "./usePersistentMap";
import { useUserData } from "./useUserData";

interface NoteDraftState {
  draft: NoteCreate | undefined;
  saveDraft: (body: string) => void;
  deleteDraft: () => void;
}

/** An unsent note, kept on the device so that leaving the screen loses no text. */
export function useNoteDraft(sessionId: string, questionId: string): NoteDraftState {
  const { noteDrafts } = useUserData();
  const key = getNoteDraftKey(sessionId, questionId);
  return {
    draft: usePersistentMap(noteDrafts).get(key),
    // The id changes with the text: the server stores a repeated send once, and an edited one as new.
    saveDraft: (body) => void noteDrafts.set(key, { id: randomUUID(), questionId, body }),
    deleteDraft: () => void noteDrafts.delete(key),
  };
}
