import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Sheet } from "@/components/ui/Sheet";
import { QUERY_KEYS } from "@/services/api/queryKeys";
import { buildLinkedHome } from "@/test/factories";
import { getRequestBodies, mockApi } from "@/test/mockApi";
import { buildBadge } from "@/test/premiumFactories";
import { renderScreen } from "@/test/renderScreen";

import { BadgeUnlockPresenter } from "./BadgeUnlockPresenter";

const Stack = createNativeStackNavigator();

function setKeyboardVisibility(isVisible) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
}

function advanceTime(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

function queryUnlockSheet() {
  return screen.queryByRole("heading", { name: /^You unlocked/ });
}

async function unlockBadges({ routeName = "Home", names = ["Telepathy"], content = null } = {}) {
  const { userData, navigationRef } = await renderScreen(
    () => (
      <>
        <Stack.Navigator>
          <Stack.Screen name={routeName}>{() => content}</Stack.Screen>
          <Stack.Screen name="Inbox">{() => null}</Stack.Screen>
        </Stack.Navigator>
        <BadgeUnlockPresenter />
      </>
    ),
    { home: buildLinkedHome() },
  );
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  const unseenBadges = names.map((name) => buildBadge(name));
  userData.queryClient.setQueryData(QUERY_KEYS.home, buildLinkedHome({ unseenBadges }));
  await advanceTime(1);
  return navigationRef;
}

async function closeUnlockSheet() {
  await advanceTime(1000);
  await fireEvent.press(screen.getByRole("button", { name: "Lovely" }));
  await advanceTime(100);
}

function OtherSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <Sheet title="Other" onClose={() => setIsOpen(false)} />;
}

beforeEach(() => setKeyboardVisibility(false));
afterEach(() => jest.useRealTimers());

it("shows several badges in one sheet", async () => {
  await unlockBadges({ names: ["Telepathy", "Spark"] });
  await advanceTime(1000);
  expect(queryUnlockSheet()).toHaveTextContent("You unlocked 2 badges!");
  expect(screen.getByText("About Spark")).toBeOnTheScreen();
});

it("marks the badges as seen when the sheet is closed", async () => {
  mockApi.onPost("/badges/seen").reply(204);
  await unlockBadges({ names: ["Telepathy", "Spark"] });
  await closeUnlockSheet();
  expect(getRequestBodies("post")).toEqual([{ codes: ["telepathy", "spark"] }]);
});

it("stays closed when marking the badges fails", async () => {
  mockApi.onPost("/badges/seen").networkError();
  await unlockBadges();
  await closeUnlockSheet();
  await advanceTime(5000);
  expect(queryUnlockSheet()).toBeNull();
});

it.each(["Disclaimer", "Swipe", "CustomQuizEditor", "Coach"])(
  "waits until the user leaves %s",
  async (routeName) => {
    const navigationRef = await unlockBadges({ routeName });
    await advanceTime(5000);
    expect(queryUnlockSheet()).toBeNull();
    await act(() => navigationRef.navigate("Inbox"));
    await advanceTime(1000);
    expect(queryUnlockSheet()).toBeOnTheScreen();
  },
);

it("waits for a result's count-up", async () => {
  await unlockBadges({ routeName: "Result" });
  await advanceTime(2000);
  expect(queryUnlockSheet()).toBeNull();
  await advanceTime(1500);
  expect(queryUnlockSheet()).toBeOnTheScreen();
});

it("waits until another sheet is closed", async () => {
  await unlockBadges({ content: <OtherSheet /> });
  await advanceTime(5000);
  expect(queryUnlockSheet()).toBeNull();
  await fireEvent.press(screen.getByRole("button", { name: "Close" }));
  await advanceTime(1000);
  expect(queryUnlockSheet()).toBeOnTheScreen();
});

it("stays closed while the keyboard is open", async () => {
  setKeyboardVisibility(true);
  await unlockBadges();
  await advanceTime(5000);
  expect(queryUnlockSheet()).toBeNull();
});
