import { act, fireEvent, screen } from "@testing-library/react-native";

import { useDailyReminderSchedule } from "@/hooks/useDailyReminderSchedule";
import { languageSelected } from "@/store/preferencesSlice";
import { createTestServices } from "@/test/createTestServices";
import { buildHome, buildLinkedHome } from "@/test/factories";
import { flushUpdates, renderScreen } from "@/test/renderScreen";

import { DailyReminderScreen } from "./DailyReminderScreen";

function ScreenWithSchedule(props) {
  useDailyReminderSchedule();
  return <DailyReminderScreen {...props} />;
}

async function setReminderEnabled(isEnabled) {
  await fireEvent(screen.getByRole("switch"), "valueChange", isEnabled);
  await flushUpdates();
}

async function enableReminder(permissionStatus, home = buildLinkedHome()) {
  const { push } = createTestServices();
  push.getPermissionStatus.mockResolvedValue(permissionStatus);
  const result = await renderScreen(ScreenWithSchedule, { home, services: { push } });
  await setReminderEnabled(true);
  return { ...result, push };
}

it("schedules the reminder at the picked time", async () => {
  const { push, services } = await enableReminder("granted");
  await fireEvent.press(screen.getByRole("button", { name: "Time: 20:00" }));
  await act(() => services.DatePicker.mock.lastCall[0].onConfirm(new Date(2027, 0, 9, 8, 5)));
  expect(push.scheduleDailyReminder.mock.lastCall[0]).toEqual({ hour: 8, minute: 5 });
});

it("reschedules the reminder in a new language", async () => {
  const { push, store } = await enableReminder("granted");
  await act(() => store.dispatch(languageSelected("tr")));
  expect(push.scheduleDailyReminder.mock.lastCall[1]).toContain("Günün üçlüsü");
});

it("cancels the reminder when it is switched off", async () => {
  const { push } = await enableReminder("granted");
  push.cancelDailyReminder.mockClear();
  await setReminderEnabled(false);
  expect(push.cancelDailyReminder).toHaveBeenCalled();
});

it("schedules nothing without a partner", async () => {
  const { push } = await enableReminder("granted", buildHome());
  expect(push.scheduleDailyReminder).not.toHaveBeenCalled();
});

it("requests the permission when the reminder is switched on", async () => {
  const { push } = await enableReminder("undetermined");
  expect(push.requestPermission).toHaveBeenCalled();
});

it("explains a denied permission", async () => {
  await enableReminder("denied");
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});
