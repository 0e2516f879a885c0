import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import type { DatePickerProps } from "@/services/datePicker/DatePicker";

interface DatePickerSheetProps extends DatePickerProps {
  /** Renders the control that edits the date. */
  children: (date: Date, setDate: (date: Date) => void) => ReactNode;
}

export function DatePickerSheet({
  title,
  initialDate,
  onConfirm,
  onCancel,
  children,
}: DatePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={title} hasDraggableContent onClose={onCancel}>
      {children(date, setDate)}
      <Button label={t("common.save")} onPress={() => onConfirm(date)} />
    </Sheet>
  );
}
