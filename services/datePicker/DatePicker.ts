import type { ComponentType } from "react";

export interface DatePickerProps {
  mode: "date" | "time";
  title: string;
  initialDate: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** A modal date or time picker that is open while it is mounted. Its dates are in the device's time zone. */
export type DatePicker = ComponentType<DatePickerProps>;
