import { useTranslation } from "react-i18next";

import { describeError } from "@/services/api/describeError";

import { useToast } from "./useToast";

export function useErrorToast(): (error: Error) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (error) => showToast(describeError(error, t), "error");
}
