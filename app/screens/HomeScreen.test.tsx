import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { writeJson } from "@/services/storage/jsonStorage";
import { QUESTION_BANK_KEY } from "@/services/storage/storageKeys";
import { buildBank, buildHome, buildLinkedHome, buildMe, buildSession } from "@/test/factories";
import { mockApi } from "@/test/mockApi";
import { renderScreen } from "@/test/renderScreen";

import { HomeScreen } from "./HomeScreen";

beforeEach(() => {
  mockApi.onGet("/quizzes").reply(200, buildBank());
});

it("opens the intro of a tapped quiz", async () => {
  const { onNavigate } = await renderScreen(HomeScreen);
  await fireEvent.press(await screen.findByRole("button", { name: "Trust" }));
  expect(onNavigate).toHaveBeenCalledWith("QuizIntro", { quizId: "trust" });
});

it("opens the invitation from the partner chip when not linked", async () => {
  const { onNavigate } = await renderScreen(HomeScreen);
  await fireEvent.press(screen.getByRole("button", { name: "Partner: Not linked" }));
  expect(onNavigate).toHaveBeenCalledWith("Invitation");
});

it("shows the count of pending requests", async () => {
  await renderScreen(HomeScreen, {
    home: buildLinkedHome({ yourTurnCount: 3, yourTurnSessions: [buildSession()] }),
  });
  expect(
    await screen.findByRole("button", { name: "3 quizzes are waiting for you. Trust · +2" }),
  ).toBeOnTheScreen();
});

it("opens the cards of the daily session", async () => {
  mockApi.onPost("/daily-session").reply(200, buildSession({ id: "daily", mode: "daily" }));
  const { onNavigate } = await renderScreen(HomeScreen, { home: buildLinkedHome() });
  await fireEvent.press(await screen.findByRole("button", { name: /^Today’s three/ }));
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("Swipe", { sessionId: "daily" }));
});

it("offers to resume an interrupted solo session", async () => {
  await renderScreen(HomeScreen, {
    prepareUserData: ({ unfinishedSessions }) =>
      unfinishedSessions.set("session", buildSession({}, "A")),
  });
  expect(await screen.findByText("Trust · card 2 of 3")).toBeOnTheScreen();
});

it.each(["<b>x</b>", "{{count}}", "$t(common.ok)"])(
  "shows the display name %s as typed",
  async (displayName) => {
    await renderScreen(HomeScreen, { home: buildHome({ me: buildMe({ displayName }) }) });
    expect(screen.getByRole("heading", { name: `Hi, ${displayName}` })).toBeOnTheScreen();
  },
);

it("shows the stored bank under a banner when offline", async () => {
  await writeJson(QUESTION_BANK_KEY, buildBank());
  onlineManager.setOnline(false);
  await renderScreen(HomeScreen);
  expect(screen.getByRole("button", { name: "Trust" })).toBeOnTheScreen();
  expect(screen.getByText("You’re offline. Solo quizzes still work.")).toBeOnTheScreen();
});

it("keeps the stored bank when its ETag is current", async () => {
  await writeJson(QUESTION_BANK_KEY, { ...buildBank(), etag: "stored" });
  mockApi.onGet("/quizzes").reply(304);
  await renderScreen(HomeScreen);
  expect(mockApi.history.get.find(({ url }) => url === "/quizzes").headers["if-none-match"]).toBe(
    "stored",
  );
  expect(screen.getByRole("button", { name: "Trust" })).toBeOnTheScreen();
});

it("loads the bank on Retry after a failure", async () => {
  mockApi.onGet("/quizzes").networkError();
  await renderScreen(HomeScreen);
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  mockApi.onGet("/quizzes").reply(200, buildBank());
  await fireEvent.press(retryButton);
  expect(await screen.findByRole("button", { name: "Trust" })).toBeOnTheScreen();
});
