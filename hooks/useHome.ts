import { createContext } from "react";
import { useTranslation } from "react-i18next";

import type { Home } from "@/services/api/generated/types.gen";

import { useRequiredContext } from "./useRequiredContext";

export const HomeContext = createContext<Home | null>(null);

/** The account, couple and pending requests. It is loaded before any signed-in screen renders. */
export function useHome(): Home {
  return useRequiredContext(HomeContext, "HomeContext");
}

export function usePartnerName(): string {
  const { t } = useTranslation();
  return useHome().couple?.partnerName ?? t("common.partner");
}

export function useFirstRunStep(): "disclaimer" | "displayName" | "complete" {
  const { me } = useHome();
  if (me.disclaimerAcceptedAt === null) return "disclaimer";
  return me.displayName === null ? "displayName" : "complete";
}
