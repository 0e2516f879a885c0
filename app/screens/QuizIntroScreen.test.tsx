import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildBank, buildLinkedHome, buildQuiz, buildSession } from "@/test/factories";
import { getRequestBodies, mockApi } from "@/test/mockApi";
import { flushUpdates, renderScreen } from "@/test/renderScreen";

import { QuizIntroScreen } from "./QuizIntroScreen";

const QUIZ = buildQuiz({}, 40);

async function renderIntro(options = {}) {
  const result = await renderScreen(QuizIntroScreen, { params: { quizId: "trust" }, ...options });
  await screen.findByText("About trust");
  await flushUpdates();
  return result;
}

/** Starts a solo session, removes it as finishing would, and returns its question ids. */
async function drawSoloQuestionIds({ unfinishedSessions }) {
  await fireEvent.press(screen.getByRole("button", { name: "Play solo" }));
  const [session] = unfinishedSessions.getSnapshot().values();
  await act(() => unfinishedSessions.delete(session.id));
  return session.questionIds;
}

beforeEach(() => {
  mockApi.onGet("/quizzes").reply(200, buildBank([QUIZ]));
  mockApi.onGet("/quizzes/trust/recent-sessions").reply(200, { items: [] });
  mockApi.onPost("/sessions").reply(200, buildSession({ id: "server-id", mode: "couple" }));
});

it("disables the three partner modes until the couple is linked", async () => {
  await renderIntro();
  expect(screen.getAllByRole("radio", { disabled: true })).toHaveLength(3);
});

it("repeats no question in four solo sessions", async () => {
  const { userData } = await renderIntro();
  const questionIds = [];
  for (let sessionCount = 0; sessionCount < 4; sessionCount++)
    questionIds.push(...(await drawSoloQuestionIds(userData)));
  expect(new Set(questionIds).size).toBe(40);
});

it("avoids the questions of the server's recent sessions", async () => {
  const ids = QUIZ.questions.map(({ id }) => id);
  mockApi
    .onGet("/quizzes/trust/recent-sessions")
    .reply(200, { items: [{ createdAt: "2027-01-01T00:00:00Z", questionIds: ids.slice(10) }] });
  const { userData } = await renderIntro();
  expect(new Set(await drawSoloQuestionIds(userData))).toEqual(new Set(ids.slice(0, 10)));
});

it("resumes an interrupted solo session", async () => {
  const { onNavigate } = await renderIntro({
    prepareUserData: ({ unfinishedSessions }) =>
      unfinishedSessions.set("session", buildSession({}, "AB")),
  });
  await fireEvent.press(screen.getByRole("button", { name: "Continue from card 3" }));
  expect(onNavigate).toHaveBeenCalledWith("Swipe", { sessionId: "session" });
});

it.each([
  { option: /^Couple/, action: "Play with Deniz", mode: "couple", route: "Swipe" },
  { option: /^Guess/, action: "Start guessing", mode: "guess", route: "Swipe" },
  { option: /^Send to partner/, action: "Send to Deniz", mode: "couple", route: "Result" },
])("opens $route with the server's session on $action", async ({ option, action, mode, route }) => {
  const { onNavigate } = await renderIntro({ home: buildLinkedHome() });
  await fireEvent.press(screen.getByRole("radio", { name: option }));
  await fireEvent.press(screen.getByRole("button", { name: action }));
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith(route, { sessionId: "server-id" }));
  expect(getRequestBodies("post")).toMatchObject([{ quizId: "trust", mode }]);
});

it("shows the offline banner for a partner mode", async () => {
  await renderIntro({ home: buildLinkedHome() });
  await act(() => onlineManager.setOnline(false));
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Play with Deniz" })).toBeDisabled();
});

it("explains a quiz that left the bank", async () => {
  await renderScreen(QuizIntroScreen, { params: { quizId: "retired" } });
  expect(await screen.findByText("This quiz is no longer available.")).toBeOnTheScreen();
});
