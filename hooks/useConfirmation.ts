import { createContext } from "react";

import type { IconName } from "@/constants/icons";

import { useRequiredContext } from "./useRequiredContext";

export interface ConfirmationOptions {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". `null` makes the dialog a notice with one button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Shows the in-app dialog, and resolves to whether the user confirmed. */
export type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, "ConfirmationContext");
}
