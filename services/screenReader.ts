import { AccessibilityInfo, Platform } from "react-native";

export function announceMessage(message: string): void {
  // Without `queue`, VoiceOver cuts off whatever it is reading, such as the previous announcement.
  if (Platform.OS === "ios")
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}
