import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { useLanguage } from "@/hooks/useLanguage";
import { useModalRegistration } from "@/hooks/useOpenModals";
import { usePalette } from "@/hooks/usePalette";
import { isDarkPalette } from "@/lib/palette";
import type { DatePicker, DatePickerProps } from "@/services/datePicker/DatePicker";

import { DatePickerSheet } from "./DatePickerSheet";

function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  useModalRegistration();

  // The library's component would reset the selection whenever a callback's identity changed.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      is24Hour: true,
      value: props.initialDate,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      positiveButton: { label: t("common.save") },
      negativeButton: { label: t("common.cancel") },
      onValueChange: (_event, date) => props.onConfirm(date),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const language = useLanguage();
  const palette = usePalette();
  return (
    <DatePickerSheet {...props}>
      {(date, setDate) => (
        <DateTimePicker
          mode={props.mode}
          display="spinner"
          value={date}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          locale={language === "en" ? "en-GB" : language}
          textColor={palette.text}
          themeVariant={isDarkPalette(palette) ? "dark" : "light"}
          onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          style={styles.spinner}
        />
      )}
    </DatePickerSheet>
  );
}

/** Android has a system dialog. iOS has only an inline control, which is shown in a sheet. */
export const DeviceDatePicker: DatePicker =
  Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: "center" },
});
