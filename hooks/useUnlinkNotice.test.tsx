import { screen } from "@testing-library/react-native";

import { Button } from "@/components/ui/Button";
import { buildHome, buildLinkedHome } from "@/test/factories";
import { refetchHome } from "@/test/linking";
import { mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { renderScreen } from "@/test/renderScreen";

import { useUnlinkNotice } from "./useUnlinkNotice";
import { useUnlinkPartner } from "./useUnlinkPartner";

function UnlinkButton() {
  useUnlinkNotice();
  return <Button label="Unlink" onPress={useUnlinkPartner().mutate} />;
}

function queryNotice() {
  return screen.queryByRole("heading", { name: "You and Deniz are no longer linked" });
}

it("shows the notice when the partner unlinks", async () => {
  const { userData } = await renderScreen(UnlinkButton, { home: buildLinkedHome() });
  await refetchHome(userData, buildHome());
  expect(queryNotice()).toBeOnTheScreen();
});

it("shows no notice when the user unlinks", async () => {
  mockApi.onDelete("/couple").reply(204);
  const { userData } = await renderScreen(UnlinkButton, { home: buildLinkedHome() });
  await pressButton("Unlink");
  await refetchHome(userData, buildHome());
  expect(queryNotice()).not.toBeOnTheScreen();
});

it("shows the notice when the couple ends after the user's request failed", async () => {
  mockApi.onDelete("/couple").networkError();
  const { userData } = await renderScreen(UnlinkButton, { home: buildLinkedHome() });
  await pressButton("Unlink");
  await screen.findByText(/We can’t reach Twosay/);
  await refetchHome(userData, buildHome());
  expect(queryNotice()).toBeOnTheScreen();
});

it("shows no notice on linking", async () => {
  const { userData } = await renderScreen(UnlinkButton);
  await refetchHome(userData, buildLinkedHome());
  expect(queryNotice()).not.toBeOnTheScreen();
});
