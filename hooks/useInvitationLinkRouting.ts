import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { setInvitationCodeHandler } from "@/services/invitations/invitationLinks";

import { useFirstRunStep } from "./useHome";

/** Opens invitation links once first run is complete, including one that was followed before it. */
export function useInvitationLinkRouting(): void {
  const navigation = useNavigation();
  const isFirstRunComplete = useFirstRunStep() === "complete";
  useEffect(() => {
    if (!isFirstRunComplete) return;
    return setInvitationCodeHandler((code) => navigation.navigate("JoinInvitation", { code }));
  }, [isFirstRunComplete, navigation]);
}
