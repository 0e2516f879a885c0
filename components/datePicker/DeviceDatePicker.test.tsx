import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderScreen } from "@/test/renderScreen";

import { DeviceDatePicker } from "./DeviceDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const pickerDriver = Platform.select({
  android: {
    confirmDate: (date) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
    cancelPicker: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
  },
  ios: {
    async confirmDate(date) {
      await act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, date));
      await fireEvent.press(screen.getByRole("button", { name: "Save" }));
    },
    cancelPicker: () => fireEvent.press(screen.getByRole("button", { name: "Close" })),
  },
});

async function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderScreen(() => (
    <DeviceDatePicker mode="date" title="Date" initialDate={new Date()} {...callbacks} />
  ));
  return callbacks;
}

it("passes the selected date to onConfirm", async () => {
  const { onConfirm } = await renderPicker();
  await pickerDriver.confirmDate(new Date(2024, 1, 29));
  expect(onConfirm.mock.calls).toEqual([[new Date(2024, 1, 29)]]);
});

it("calls only onCancel when dismissed", async () => {
  const { onConfirm, onCancel } = await renderPicker();
  await pickerDriver.cancelPicker();
  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
