import { screen, waitFor } from "@testing-library/react-native";

import { saveSessionProgress } from "@/services/quizSessions/localSessions";
import { listStoredUserKeys } from "@/test/deviceStorage";
import { buildSession } from "@/test/factories";
import { buildErrorBody, mockApi } from "@/test/mockApi";
import { renderAppHook } from "@/test/renderAppHook";

import { useUploadWorker } from "./useUploadWorker";

describe("after a second device has finished the session", () => {
  async function uploadChoices(choices) {
    mockApi.onPut("/sessions/session/answers").reply(409, buildErrorBody("answers_locked"));
    await renderAppHook(useUploadWorker, {
      prepareUserData: (userData) =>
        saveSessionProgress(userData, buildSession({ mode: "couple" }, choices)),
    });
  }

  it("discards a partial set of answers without a dialog", async () => {
    await uploadChoices("A");
    await waitFor(async () => expect(await listStoredUserKeys()).toEqual([]));
    expect(screen.queryByRole("heading")).toBeNull();
  });

  it("tells the user that a finished set was not saved", async () => {
    await uploadChoices("AAB");
    expect(
      await screen.findByText(/already finished this quiz on another device/),
    ).toBeOnTheScreen();
  });
});
