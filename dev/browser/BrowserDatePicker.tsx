import { DatePickerSheet } from "@/components/datePicker/DatePickerSheet";
import { FONT_FAMILY, RADIUS, SPACING, TYPOGRAPHY } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import { formatCalendarDate, parseCalendarDate } from "@/lib/calendarDate";
import type { DatePickerProps } from "@/services/datePicker/DatePicker";
import type { ReactNode } from "react";

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const palette = usePalette();
  return (
    <DatePickerSheet {...props}>
      {(_date, setDate) => (
        <input
          type="date"
          aria-label={props.title}
          defaultValue={formatCalendarDate(props.initialDate)}
          min={formatCalendarDate(props.minimumDate)}
          max={formatCalendarDate(props.maximumDate)}
          onChange={({ target }) => target.value && setDate(parseCalendarDate(target.value))}
          style={{
            padding: SPACING.lg,
            border: `1px solid ${palette.border}`,
            borderRadius: RADIUS.field,
            background: palette.surface,
            color: palette.text,
            fontFamily: FONT_FAMILY.bold,
            fontSize: TYPOGRAPHY.label.fontSize,
          }}
        />
      )}
    </DatePickerSheet>
  );
}
