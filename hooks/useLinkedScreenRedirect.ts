import { useEffect, useState } from "react";

import { useCoupleChange } from "./useCoupleChange";
import { useRootNavigation } from "./useRootNavigation";

/**
 * Opens the linked screen for an inviter who was elsewhere when the partner accepted. It waits
 * until Home is the current screen, so that it interrupts no quiz or form.
 */
export function useLinkedScreenRedirect(): void {
  const navigation = useRootNavigation();
  const [isPending, setIsPending] = useState(false);

  useCoupleChange((home, previousHome) =>
    setIsPending(home.couple !== null && previousHome.invitation !== null),
  );

  useEffect(() => {
    if (!isPending) return;

    function handleRouteChange(): void {
      const routeName = navigation.getCurrentRoute()?.name;
      if (routeName === "Home") navigation.navigate("Invitation");
      if (routeName === "Home" || routeName === "Invitation") setIsPending(false);
    }

    handleRouteChange();
    return navigation.addListener("state", handleRouteChange);
  }, [isPending, navigation]);
}
