import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { signInAsync } from "expo-apple-authentication";

import { appleSignIn } from "@/services/auth/appleSignIn";
import { buildErrorBody, getRequestBodies, mockApi } from "@/test/mockApi";
import { flushUpdates, renderScreen } from "@/test/renderScreen";

import { PlatformSignInButtons } from "./PlatformSignInButtons";

jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}));

async function signInWithApple() {
  const { store } = await renderScreen(PlatformSignInButtons, {
    services: { platformSignIns: [appleSignIn] },
  });
  await fireEvent.press(screen.getByRole("button", { name: "Continue with Apple" }));
  await flushUpdates();
  return store;
}

beforeEach(() => {
  signInAsync.mockReset().mockResolvedValue({ identityToken: "id-token" });
  mockApi.onPost("/auth/platform").reply(200, { accessToken: "access-token", userId: "maya" });
});

it("sends the identity token with the nonce that the provider received", async () => {
  await signInWithApple();
  const [{ nonce }] = signInAsync.mock.lastCall;
  expect(nonce).toEqual(expect.any(String));
  expect(getRequestBodies("post")).toEqual([
    { provider: "apple", identityToken: "id-token", nonce, language: "en" },
  ]);
});

it("signs in as the user that the server returns", async () => {
  const store = await signInWithApple();
  await waitFor(() => expect(store.getState().auth.userId).toBe("maya"));
});

it("shows no error and sends no request after a cancelled prompt", async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_REQUEST_CANCELED" }));
  await signInWithApple();
  expect(screen.queryByRole("alert")).toBeNull();
  expect(mockApi.history.post).toEqual([]);
});

it("suggests e-mail when the provider fails", async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_REQUEST_FAILED" }));
  await signInWithApple();
  expect(await screen.findByRole("alert")).toHaveTextContent(/Try e-mail instead/);
});

it("shows the server's reason for a refusal", async () => {
  mockApi.onPost("/auth/platform").reply(409, buildErrorBody("email_sign_in_required"));
  await signInWithApple();
  expect(await screen.findByRole("alert")).toHaveTextContent(/to confirm this address/);
});
