import { act, screen } from "@testing-library/react-native";

import { getHome } from "@/services/api/generated/sdk.gen";
import { saveSessionProgress } from "@/services/quizSessions/localSessions";
import { listStoredUserKeys, loadTestUserData } from "@/test/deviceStorage";
import { buildBank, buildLinkedHome, buildSession } from "@/test/factories";
import { buildErrorBody, mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { renderApp } from "@/test/renderApp";

async function signOut() {
  await pressButton("Settings");
  await pressButton("Sign out");
  await pressButton("Sign out of this device");
  await screen.findByRole("button", { name: "Continue with e-mail" });
}

beforeEach(async () => {
  const request = buildSession({ mode: "couple" });
  mockApi
    .onGet("/home")
    .reply(200, buildLinkedHome({ yourTurnCount: 1, yourTurnSessions: [request] }));
  mockApi.onGet("/quizzes").reply(200, buildBank());
  mockApi.onPut("/sessions/session/answers").networkError();
  await saveSessionProgress(await loadTestUserData(), buildSession({ mode: "couple" }, "AAB"));
});

it("leaves a session whose finished answers are queued out of the Inbox tab's count", async () => {
  await renderApp();
  expect(screen.getByLabelText(/^Inbox/)).toHaveAccessibleName("Inbox");
});

it("removes the user's stored data on sign-out", async () => {
  await renderApp();
  await signOut();
  expect(await listStoredUserKeys()).toEqual([]);
});

it("deletes shared files on sign-out", async () => {
  const { services } = await renderApp();
  await signOut();
  expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
});

it("keeps the upload queue but not the query cache after a 401", async () => {
  await renderApp();
  mockApi.onGet("/home").reply(401, buildErrorBody("unauthenticated"));
  await act(() => expect(getHome()).rejects.toThrow());
  await screen.findByText(/^You’ve been signed out/);
  expect(await listStoredUserKeys()).toEqual(["coupleId", "uploads.session.answers"]);
});
