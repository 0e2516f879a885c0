import { useNavigation } from "@react-navigation/native";

import type { SessionSummary } from "@/services/api/generated/types.gen";

/** Returns a function that opens a session's cards if it is the user's turn, and otherwise its result. */
export function useOpenSession(): (
  session: Pick<SessionSummary, "id" | "state" | "hasFinished">,
) => void {
  const navigation = useNavigation();
  return ({ id, state, hasFinished }) =>
    navigation.navigate(hasFinished || state === "expired" ? "Result" : "Swipe", { sessionId: id });
}
