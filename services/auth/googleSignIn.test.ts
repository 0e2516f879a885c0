import { AuthError, AuthRequest, exchangeCodeAsync } from "expo-auth-session";

import { createGoogleSignIn } from "./googleSignIn";

jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "id-token" })),
}));

const promptAsync = jest.spyOn(AuthRequest.prototype, "promptAsync");
const { requestIdentityToken } = createGoogleSignIn("client-id", "app.twosay");

beforeEach(() => {
  promptAsync.mockReset().mockImplementation(async function () {
    this.codeVerifier = "verifier";
    return { type: "success", params: { code: "code" } };
  });
});

it("passes the nonce to the authorization request", async () => {
  await requestIdentityToken("nonce");
  expect(promptAsync.mock.contexts[0].extraParams).toEqual({ nonce: "nonce" });
});

it("exchanges the code and its PKCE verifier for the ID token", async () => {
  expect(await requestIdentityToken("nonce")).toBe("id-token");
  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    clientId: "client-id",
    redirectUri: "app.twosay:/oauthredirect",
    code: "code",
    extraParams: { code_verifier: "verifier" },
  });
});

it.each([
  { type: "cancel" },
  { type: "dismiss" },
  { type: "error", error: new AuthError({ error: "access_denied" }) },
])("resolves to null when the user declines with result type $type", async (result) => {
  promptAsync.mockResolvedValue(result);
  expect(await requestIdentityToken("nonce")).toBeNull();
});

it("rejects a response with another request's state", async () => {
  promptAsync.mockResolvedValue({
    type: "error",
    error: new AuthError({ error: "state_mismatch" }),
  });
  await expect(requestIdentityToken("nonce")).rejects.toThrow("code=state_mismatch");
});
