import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext } from "react";
import { useTranslation } from "react-i18next";

import { getHome } from "@/services/api/generated/sdk.gen";
import type { Home } from "@/services/api/generated/types.gen";
import { QUERY_KEYS } from "@/services/api/queryKeys";

import { useRequiredContext } from "./useRequiredContext";

export const HomeContext = createContext<Home | null>(null);

export function useHomeQuery(): UseQueryResult<Home> {
  return useQuery({ queryKey: QUERY_KEYS.home, queryFn: async () => (await getHome()).data });
}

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
