import { endOfDay } from "date-fns/endOfDay";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EARLIEST_START_DATE } from "@/constants/limits";
import { useServices } from "@/hooks/useServices";
import { formatCalendarDate, parseCalendarDate } from "@/lib/calendarDate";

/** Dates are calendar dates, "YYYY-MM-DD". */
interface StartDatePickerProps {
  startDate: string | null;
  onSelect: (startDate: string) => void;
  onClose: () => void;
}

export function StartDatePicker({ startDate, onSelect, onClose }: StartDatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [now] = useState(() => new Date());
  return (
    <DatePicker
      mode="date"
      title={t("coupleProfile.startDate.title")}
      initialDate={startDate === null ? now : parseCalendarDate(startDate)}
      minimumDate={parseCalendarDate(EARLIEST_START_DATE)}
      maximumDate={endOfDay(now)}
      onConfirm={(date) => {
        onSelect(formatCalendarDate(date));
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
