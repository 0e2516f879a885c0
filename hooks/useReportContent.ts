import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { createReport } from "@/services/api/generated/sdk.gen";
import type { ReportCreate } from "@/services/api/generated/types.gen";

import { useConfirmation } from "./useConfirmation";
import { useErrorToast } from "./useErrorToast";
import { useToast } from "./useToast";

/** Returns a function that asks for confirmation, then reports a note or custom quiz to the operator. */
export function useReportContent(): (report: ReportCreate) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { mutate: sendReport } = useMutation({
    mutationFn: (body: ReportCreate) => createReport({ body }),
    onSuccess: () => showToast(t("result.report.sent")),
    onError: useErrorToast(),
  });

  return async (report) => {
    const isConfirmed = await requestConfirmation({
      icon: "flag",
      title: t(`result.report.${report.kind}.action`),
      message: t("result.report.message"),
      confirmLabel: t("result.report.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) sendReport(report);
  };
}
