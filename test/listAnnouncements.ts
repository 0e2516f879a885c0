import { AccessibilityInfo } from "react-native";

const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
const ANNOUNCEMENT_MOCKS = [announceForAccessibility, announceForAccessibilityWithOptions];

beforeEach(() => ANNOUNCEMENT_MOCKS.forEach((mock) => mock.mockClear()));

/** The messages that the current test has sent to the screen reader. */
export function listAnnouncements(): string[] {
  return ANNOUNCEMENT_MOCKS.flatMap(({ mock }) => mock.calls.map(([message]) => message));
}
