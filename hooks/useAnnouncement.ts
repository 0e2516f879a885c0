import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";

import { announceMessage } from "@/services/screenReader";

/** Has the screen reader speak `message` when it appears or changes, unless its screen is covered. */
export function useAnnouncement(message: string | undefined): void {
  // A toast is outside every screen, and so has no navigation context.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) announceMessage(message);
  }, [message, navigation]);
}
