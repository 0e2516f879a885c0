import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";

import { buildLinkedHome } from "@/test/factories";
import { refetchHome } from "@/test/linking";
import { buildErrorBody, mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { renderScreen } from "@/test/renderScreen";

import { JoinInvitationScreen } from "./JoinInvitationScreen";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const OPEN_PATH = "/invitations/K7M4QX/open";
const ACCEPT_PATH = "/invitations/K7M4QX/accept";
const LINK_OPTIONS = { params: { code: "K7M4QX" } };

async function submitCode(text) {
  await fireEvent.changeText(screen.getByLabelText("Invitation code"), text);
  await pressButton("Continue");
}

beforeEach(() => {
  mockApi.onPost(OPEN_PATH).reply(200, { code: "K7M4QX", inviterName: "Deniz" });
});

it("asks to link with the inviter of a typed code", async () => {
  await renderScreen(JoinInvitationScreen);
  await submitCode("k7m 4qx");
  expect(await screen.findByRole("heading", { name: "Link with Deniz?" })).toBeOnTheScreen();
});

it("opens the code of a link without accepting it", async () => {
  await renderScreen(JoinInvitationScreen, LINK_OPTIONS);
  await screen.findByRole("heading", { name: "Link with Deniz?" });
  expect(mockApi.history.post.map(({ url }) => url)).toEqual([OPEN_PATH]);
});

it("fills in the code of a pasted message", async () => {
  getStringAsync.mockResolvedValue("Kodumuz: K7M4QX\nhttps://example.com/join/K7M4QX");
  await renderScreen(JoinInvitationScreen);
  await pressButton("Paste");
  expect(screen.getByLabelText("Invitation code")).toHaveDisplayValue("K7M 4QX");
});

it("says when the clipboard holds no code", async () => {
  getStringAsync.mockResolvedValue("See you at eight");
  await renderScreen(JoinInvitationScreen);
  await pressButton("Paste");
  expect(screen.getByText("There’s no invitation code in what you copied.")).toBeOnTheScreen();
});

it.each([
  ["K7M", /six letters and numbers/],
  ["K7M4Q0", /never contain I, L, O, 0 or 1/],
])("refuses %s without using an attempt", async (text, expectedMessage) => {
  await renderScreen(JoinInvitationScreen);
  await submitCode(text);
  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(mockApi.history.post).toEqual([]);
});

it.each([
  ["invitation_not_found", { attemptsLeft: 2 }, /No invitation has that code.*2 tries left/],
  ["invitation_expired", {}, /has expired/],
  ["own_invitation", {}, /your own code/],
  ["already_linked", {}, /already linked/],
  ["rate_limited", { retryAfterSeconds: 3600 }, /Try again in 1 hour/],
])("explains %s", async (errorCode, details, expectedMessage) => {
  mockApi.onPost(OPEN_PATH).reply(400, buildErrorBody(errorCode, details));
  await renderScreen(JoinInvitationScreen);
  await submitCode("K7M4QX");
  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

it("opens the linked screen after accepting", async () => {
  const { onNavigate } = await renderScreen(JoinInvitationScreen, LINK_OPTIONS);
  mockApi.onPost(ACCEPT_PATH).reply(200, buildLinkedHome().couple);
  mockApi.onGet("/home").reply(200, buildLinkedHome());
  await pressButton("Yes, link us");
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("Invitation"));
});

it("repeats the accept request on Retry after a lost response", async () => {
  mockApi.onPost(ACCEPT_PATH).timeout();
  await renderScreen(JoinInvitationScreen, LINK_OPTIONS);
  await pressButton("Yes, link us");
  await pressButton("Retry");
  expect(mockApi.history.post.filter(({ url }) => url === ACCEPT_PATH)).toHaveLength(2);
});

it("explains that another user accepted the code first", async () => {
  mockApi.onPost(ACCEPT_PATH).reply(404, buildErrorBody("invitation_not_found"));
  await renderScreen(JoinInvitationScreen, LINK_OPTIONS);
  await pressButton("Yes, link us");
  expect(await screen.findByRole("alert")).toHaveTextContent(/No invitation has that code/);
});

it("opens the linked screen when the partner accepts the user's own code first", async () => {
  const { userData, onNavigate } = await renderScreen(JoinInvitationScreen, LINK_OPTIONS);
  await refetchHome(userData, buildLinkedHome());
  expect(onNavigate).toHaveBeenCalledWith("Invitation");
});

it("goes back on Not now", async () => {
  const { onNavigate } = await renderScreen(JoinInvitationScreen, LINK_OPTIONS);
  await pressButton("Not now");
  expect(onNavigate).toHaveBeenCalledWith("GO_BACK");
});

it.each(["<b>x</b>", "{{count}}"])("shows the inviter name %s as typed", async (inviterName) => {
  mockApi.onPost(OPEN_PATH).reply(200, { code: "K7M4QX", inviterName });
  await renderScreen(JoinInvitationScreen, LINK_OPTIONS);
  expect(await screen.findByText(`Link with ${inviterName}?`)).toBeOnTheScreen();
});
