import { createContext } from "react";

import { useRequiredContext } from "./useRequiredContext";

export type ToastTone = "success" | "error" | "info";
export type ShowToast = (message: string, tone?: ToastTone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastContext");
}
