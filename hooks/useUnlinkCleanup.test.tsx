import { buildHome, buildLinkedHome } from "@/test/factories";
import { refetchHome } from "@/test/linking";
import { renderScreen } from "@/test/renderScreen";

import { useUnlinkCleanup } from "./useUnlinkCleanup";

function UnlinkCleanup() {
  useUnlinkCleanup();
  return null;
}

it("dismisses the former couple's notifications", async () => {
  const { services, userData } = await renderScreen(UnlinkCleanup, { home: buildLinkedHome() });
  await refetchHome(userData, buildHome());
  expect(services.push.dismissNotifications).toHaveBeenCalledTimes(1);
});

it("keeps the notification of a new link", async () => {
  const { services, userData } = await renderScreen(UnlinkCleanup);
  await refetchHome(userData, buildLinkedHome());
  expect(services.push.dismissNotifications).not.toHaveBeenCalled();
});
