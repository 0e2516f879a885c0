import { DatePickerSheet } from "@/components/datePicker/DatePickerSheet";
import { FONT_FAMILY, RADIUS, SPACING, TYPOGRAPHY } from "@/constants/tokens";
import { usePalette } from "@/hooks/usePalette";
import type { DatePickerProps } from "@/services/datePicker/DatePicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import type { ReactNode } from "react";

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const palette = usePalette();
  const pattern = props.mode === "date" ? "yyyy-MM-dd" : "HH:mm";
  return (
    <DatePickerSheet {...props}>
      {(_date, setDate) => (
        <input
          type={props.mode}
          aria-label={props.title}
          defaultValue={format(props.initialDate, pattern)}
          min={props.minimumDate && format(props.minimumDate, pattern)}
          max={props.maximumDate && format(props.maximumDate, pattern)}
          onChange={({ target }) =>
            target.value && setDate(parse(target.value, pattern, props.initialDate))
          }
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
