import * as Linking from "expo-linking";

import { observeInvitationLinks, setInvitationCodeHandler } from "./invitationLinks";

jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function launchApp(url) {
  Linking.getLinkingURL.mockReturnValue(url);
  observeInvitationLinks();
  await flushPromises();
}

async function collectCodes(action = async () => {}) {
  const codes = [];
  const removeHandler = setInvitationCodeHandler((code) => codes.push(code));
  await flushPromises();
  await action();
  await flushPromises();
  removeHandler();
  return codes;
}

it("keeps the code of the launch link until a handler is set", async () => {
  await launchApp("twosay://join/K7M4QX");
  expect(await collectCodes()).toEqual(["K7M4QX"]);
});

it("delivers the code of a link that is followed while the app runs", async () => {
  await launchApp(null);
  const [, listener] = Linking.addEventListener.mock.lastCall;
  expect(await collectCodes(() => listener({ url: "twosay://join/ABC234" }))).toEqual(["ABC234"]);
});

it("does not deliver a code to the next user's handler", async () => {
  await launchApp("twosay://join/K7M4QX");
  await collectCodes();
  expect(await collectCodes()).toEqual([]);
});

it("ignores other links", async () => {
  await launchApp("twosay://oauthredirect?code=K7M4QX");
  expect(await collectCodes()).toEqual([]);
});
