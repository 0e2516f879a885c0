import { focusManager } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { useIsPast } from "./useIsPast";

const DEADLINE = "2027-01-01T00:01:00Z";

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-01-01T00:00:00Z") });
});

it("becomes true while the app stays open", async () => {
  const { result } = await renderHook(() => useIsPast(DEADLINE));
  expect(result.current).toBe(false);
  await act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe(true);
});

it("reads the clock on a return to the foreground", async () => {
  const { result } = await renderHook(() => useIsPast(DEADLINE));
  jest.setSystemTime(Date.parse(DEADLINE));
  await act(() => focusManager.setFocused(true));
  expect(result.current).toBe(true);
});
