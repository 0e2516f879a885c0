import { NavigationContext } from "@react-navigation/native";
import { renderHook } from "@testing-library/react-native";

import { listAnnouncements } from "@/test/listAnnouncements";

import { useAnnouncement } from "./useAnnouncement";

it.each([
  ["announces on the focused screen", { isFocused: () => true }, ["Offline"]],
  ["announces outside every screen", undefined, ["Offline"]],
  ["announces nothing on a covered screen", { isFocused: () => false }, []],
])("%s", async (_name, navigation, expectedMessages) => {
  await renderHook(() => useAnnouncement("Offline"), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  expect(listAnnouncements()).toEqual(expectedMessages);
});
