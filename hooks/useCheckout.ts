import { useMutation } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/services/api/ApiError";
import { describeError } from "@/services/api/describeError";
import type { Plan } from "@/services/api/generated/types.gen";
import { type StorePurchase, StoreUnavailableError } from "@/services/billing/Billing";
import { confirmPurchase } from "@/services/billing/confirmPurchase";

import { useServices } from "./useServices";
import { useToast } from "./useToast";
import { useUserData } from "./useUserData";

type CheckoutRequest =
  | { action: "purchase"; plan: Plan }
  | { action: "restore" }
  | { action: "confirm"; purchase: StorePurchase };

type CheckoutOutcome = "activated" | "expired" | "canceled" | "notFound";

export interface CheckoutNotice {
  tone: "info" | "error";
  message: string;
}

export interface Checkout {
  submitRequest: (request: CheckoutRequest) => void;
  pendingAction: CheckoutRequest["action"] | undefined;
  /** Why the latest request did not activate premium. */
  notice: CheckoutNotice | undefined;
}

function describeCheckoutError(error: Error, t: TFunction): string {
  if (error instanceof ApiError) return describeError(error, t);
  return t(`premium.outcomes.${error instanceof StoreUnavailableError ? "unavailable" : "failed"}`);
}

/** Obtains a purchase from the store and has the server verify it. */
export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const { billing } = useServices();
  const userData = useUserData();
  const showToast = useToast();

  async function activatePurchase(purchase: StorePurchase): Promise<CheckoutOutcome> {
    const { isPremium } = await confirmPurchase(userData, purchase);
    return isPremium ? "activated" : "expired";
  }

  async function runRequest(request: CheckoutRequest): Promise<CheckoutOutcome> {
    switch (request.action) {
      case "purchase": {
        const purchase = await billing.purchase(request.plan, userData.userId);
        return purchase ? activatePurchase(purchase) : "canceled";
      }
      case "restore": {
        const purchase = await billing.restore();
        return purchase ? activatePurchase(purchase) : "notFound";
      }
      case "confirm":
        return activatePurchase(request.purchase);
    }
  }

  const {
    mutate,
    data: outcome,
    error,
    isPending,
    variables,
  } = useMutation({
    mutationFn: runRequest,
    // Success is a toast, because it unmounts the paywall.
    onSuccess(result) {
      if (result === "activated") showToast(t("premium.outcomes.activated"));
    },
  });

  function getNotice(): CheckoutNotice | undefined {
    if (error) return { tone: "error", message: describeCheckoutError(error, t) };
    if (outcome === undefined || outcome === "activated") return undefined;
    return { tone: "info", message: t(`premium.outcomes.${outcome}`) };
  }

  return {
    submitRequest: mutate,
    pendingAction: isPending ? variables.action : undefined,
    notice: getNotice(),
  };
}
