import { buildHome, buildLinkedHome } from "@/test/factories";
import { refetchHome } from "@/test/linking";
import { renderAppHook } from "@/test/renderAppHook";

import { useUnlinkCleanup } from "./useUnlinkCleanup";

it("dismisses the former couple's notifications", async () => {
  const { services, userData } = await renderAppHook(useUnlinkCleanup, { home: buildLinkedHome() });
  await refetchHome(userData, buildHome());
  expect(services.push.dismissNotifications).toHaveBeenCalledTimes(1);
});

it("keeps the notification of a new link", async () => {
  const { services, userData } = await renderAppHook(useUnlinkCleanup);
  await refetchHome(userData, buildLinkedHome());
  expect(services.push.dismissNotifications).not.toHaveBeenCalled();
});

it("deletes the shared image of the former couple's result", async () => {
  const { services, userData } = await renderAppHook(useUnlinkCleanup, { home: buildLinkedHome() });
  await refetchHome(userData, buildHome());
  expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
});
