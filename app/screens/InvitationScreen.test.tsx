import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { buildHome, buildLinkedHome } from "@/test/factories";
import { buildInvitation, buildWaitingHome, refetchHome } from "@/test/linking";
import { mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { renderScreen } from "@/test/renderScreen";

import { InvitationScreen } from "./InvitationScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

function renderWaitingScreen(invitation?) {
  return renderScreen(InvitationScreen, { home: buildWaitingHome(invitation) });
}

it.each([
  [0, buildHome()],
  [1, buildWaitingHome()],
  [2, buildWaitingHome(buildInvitation("opened"))],
  [3, buildLinkedHome()],
])("shows the progress after %i steps", async (stepCount, home) => {
  await renderScreen(InvitationScreen, { home });
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: stepCount, max: 3 });
});

it("shows the code of a created invitation even if the Home refetch fails", async () => {
  await renderScreen(InvitationScreen);
  mockApi.onPost("/invitations").reply(200, buildInvitation());
  mockApi.onGet("/home").networkError();
  await pressButton("Create invitation");
  expect(await screen.findByText("K7M 4QX")).toBeOnTheScreen();
});

it("shows the cause when creating fails", async () => {
  mockApi.onPost("/invitations").networkError();
  await renderScreen(InvitationScreen);
  await pressButton("Create invitation");
  expect(await screen.findByText(/We can’t reach Twosay/)).toBeOnTheScreen();
});

it.each([
  [2879, "Valid for 47 more hours"],
  [90, "Valid for 1 more hour"],
  [30, "Valid for 30 more minutes"],
  [-1, "No longer valid"],
])("describes %i remaining minutes as %s", async (minutesLeft, expectedText) => {
  await renderWaitingScreen(buildInvitation("created", minutesLeft));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("copies the code", async () => {
  await renderWaitingScreen();
  await pressButton("Copy code");
  expect(setStringAsync).toHaveBeenCalledWith("K7M4QX");
});

it("shares the code and the link as text", async () => {
  const { services } = await renderWaitingScreen();
  await pressButton("Share invitation");
  expect(services.sharing.shareText).toHaveBeenCalledWith(
    "Play Twosay with me! Our code is K7M4QX.\nTap to link up: https://example.com/join/K7M4QX",
  );
});

it("shares a mounted view as an image", async () => {
  const { services } = await renderWaitingScreen();
  await pressButton("Share image");
  expect(services.sharing.shareViewAsImage.mock.lastCall[0].current).not.toBeNull();
});

it("replaces the code after confirmation", async () => {
  await renderWaitingScreen();
  const replacement = { ...buildInvitation(), code: "ABC234" };
  mockApi.onPost("/invitations").reply(200, replacement);
  mockApi.onGet("/home").reply(200, buildWaitingHome(replacement));
  await pressButton("New code");
  await pressButton("Get a new code");
  expect(await screen.findByText("ABC 234")).toBeOnTheScreen();
});

it("cancels the invitation after confirmation", async () => {
  await renderWaitingScreen();
  mockApi.onDelete("/invitations").reply(204);
  mockApi.onGet("/home").reply(200, buildHome());
  await pressButton("Cancel invite");
  await pressButton("Cancel invitation");
  expect(await screen.findByRole("button", { name: "Create invitation" })).toBeOnTheScreen();
});

it("keeps the invitation when the cancel dialog is declined", async () => {
  await renderWaitingScreen();
  await pressButton("Cancel invite");
  await pressButton("Keep this one");
  expect(mockApi.history.delete).toEqual([]);
});

it("offers a new invitation in place of an expired code", async () => {
  await renderWaitingScreen(buildInvitation("expired"));
  expect(screen.queryByText("K7M 4QX")).not.toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create a new invitation" })).toBeOnTheScreen();
});

it("shows the cached code under a banner when offline", async () => {
  onlineManager.setOnline(false);
  await renderWaitingScreen();
  expect(screen.getByText("K7M 4QX")).toBeOnTheScreen();
  expect(screen.getByText("You’re offline. Linking needs a connection.")).toBeOnTheScreen();
});

it("opens the code form", async () => {
  const { onNavigate } = await renderScreen(InvitationScreen);
  await pressButton("I have a code");
  expect(onNavigate).toHaveBeenCalledWith("JoinInvitation");
});

it("leads to Home after the partner accepts", async () => {
  const { userData, onNavigate } = await renderWaitingScreen();
  await refetchHome(userData, buildLinkedHome());
  await pressButton("Start playing");
  expect(onNavigate).toHaveBeenCalledWith("Tabs", { screen: "Home" });
});

it("offers no notifications before linking", async () => {
  await renderWaitingScreen();
  expect(screen.queryByRole("button", { name: "Turn on notifications" })).not.toBeOnTheScreen();
});

it("shows the permission prompt only when the offer is accepted", async () => {
  const { services } = await renderScreen(InvitationScreen, { home: buildLinkedHome() });
  expect(services.push.requestPermission).not.toHaveBeenCalled();
  await pressButton("Turn on notifications");
  expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
});

it("does not repeat the offer when the system could prompt again", async () => {
  await renderScreen(InvitationScreen, { home: buildLinkedHome() });
  await pressButton("Turn on notifications");
  expect(screen.queryByRole("button", { name: "Turn on notifications" })).not.toBeOnTheScreen();
});

it("refers to Inbox when the permission is denied", async () => {
  const { services } = await renderScreen(InvitationScreen, { home: buildLinkedHome() });
  services.push.getPermissionStatus.mockResolvedValue("denied");
  await pressButton("Turn on notifications");
  expect(await screen.findByText("It’s all in your Inbox")).toBeOnTheScreen();
});
