import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";

import { secureCredentialStorage } from "@/services/auth/credentialStorage";
import { loadTestUserData } from "@/test/deviceStorage";
import { mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { renderApp } from "@/test/renderApp";
import storageVersion1 from "@/test/storageVersion1.json";

// The fixture is what version 1 left on users' devices, so it never changes. A new format migrates it.

jest.mock("expo-secure-store", () => ({ getItemAsync: jest.fn() }));

function launchApp() {
  return renderApp({ credentialStorage: secureCredentialStorage });
}

/** The stored invitation link opens over Home. */
async function launchToHome() {
  await launchApp();
  await pressButton("Back");
}

async function openHistoryRow(name) {
  await launchToHome();
  await userEvent.press(screen.getByLabelText("History"));
  await pressButton(name);
}

beforeEach(async () => {
  SecureStore.getItemAsync.mockImplementation(
    async (key) => storageVersion1.secureStore[key] ?? null,
  );
  await AsyncStorage.multiSet(Object.entries(storageVersion1.asyncStorage));
});

describe("offline, version 1 storage", () => {
  beforeEach(() => onlineManager.setOnline(false));

  it("opens the pending invitation", async () => {
    await launchApp();
    expect(await screen.findByDisplayValue("K7M 4QX")).toBeOnTheScreen();
  });

  it("shows the question bank", async () => {
    await launchToHome();
    await pressButton("Trust");
    expect(screen.getByText("About trust")).toBeOnTheScreen();
  });

  it("resumes the unfinished session", async () => {
    await launchToHome();
    await pressButton(/^Pick up where you left off/);
    expect(screen.getByRole("heading", { name: /Question 2/ })).toBeOnTheScreen();
  });

  it("applies the theme", async () => {
    await launchToHome();
    await pressButton("Settings");
    expect(screen.getByRole("radio", { name: "Ocean" })).toBeChecked();
  });

  it("shows the custom quiz draft", async () => {
    await launchToHome();
    await userEvent.press(screen.getByLabelText("Inbox"));
    await pressButton("Write a quiz");
    expect(screen.getByDisplayValue("Idea 3")).toBeOnTheScreen();
  });

  it("shows the note draft on the cached result", async () => {
    await openHistoryRow(/^Trust\. Couple.*67%$/);
    expect(screen.getByDisplayValue("Tonight?")).toBeOnTheScreen();
  });

  it("shows the queued fallback feedback on the queued result", async () => {
    await openHistoryRow(/^Trust\. Solo/);
    expect(screen.getByText("Your answers at a glance")).toBeOnTheScreen();
  });

  it("loads the recent draws", async () => {
    const { recentDraws } = await loadTestUserData();
    expect(recentDraws.get("trust")).toMatchObject([
      { questionIds: ["question-1", "question-2", "question-3"] },
    ]);
  });
});

describe("online, version 1 storage", () => {
  it.each([
    [
      "/sessions/finished/answers",
      { answers: [{ choice: "A" }, { choice: "B" }, { choice: "B" }] },
    ],
    ["/sessions/finished/feedback/fallback", { en: { headline: "Your answers at a glance" } }],
    ["/sessions/deleted", {}],
    ["/subscriptions", { store: "app_store", purchaseToken: "paid" }],
  ])("sends the pending request to %s with the stored token", async (url, expectedBody) => {
    mockApi.onAny(/^\/sessions/).reply(200, {});
    await launchApp();
    const request = await waitFor(() => {
      expect(mockApi.history.map((sent) => sent.url)).toContain(url);
      return mockApi.history.find((sent) => sent.url === url);
    });
    expect(request.headers.Authorization).toBe("Bearer stored-token");
    expect(JSON.parse(request.data ?? "{}")).toMatchObject(expectedBody);
  });
});
