import { useEffect, useEffectEvent, useRef } from "react";

import type { Home } from "@/services/api/generated/types.gen";

import { useHome } from "./useHome";

/** Calls `onChange` when the user links or unlinks, also if that happened while the app was closed. */
export function useCoupleChange(onChange: (home: Home, previousHome: Home) => void): void {
  const home = useHome();
  const previousHomeRef = useRef(home);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const previousHome = previousHomeRef.current;
    previousHomeRef.current = home;
    if (previousHome.couple?.id !== home.couple?.id) handleChange(home, previousHome);
  }, [home]);
}
