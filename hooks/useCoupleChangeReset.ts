import { useEffect } from "react";

import { discardFormerCoupleData } from "@/services/couples/formerCoupleData";

import { useHome } from "./useHome";
import { useUserData } from "./useUserData";

/** Drops everything stored about the former couple when the user links or unlinks. */
export function useCoupleChangeReset(): void {
  const userData = useUserData();
  const coupleId = useHome().couple?.id ?? null;
  useEffect(() => {
    void discardFormerCoupleData(userData, coupleId);
  }, [coupleId, userData]);
}
