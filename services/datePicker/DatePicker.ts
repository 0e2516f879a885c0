import type { ComponentType } from "react";

export interface DatePickerProps {
  title: string;
  initialDate: Date;
  minimumDate: Date;
  maximumDate: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** A modal date picker that is open while it is mounted. Its dates are in the device's time zone. */
export type DatePicker = ComponentType<DatePickerProps>;
