import { screen } from "@testing-library/react-native";

import { ResultScreen } from "@/app/screens/ResultScreen";
import type { QuizSession } from "@/services/quizSessions/quizSession";

import { buildBank, buildLinkedHome } from "./factories";
import { mockApi } from "./mockApi";
import { flushUpdates, renderScreen } from "./renderScreen";

/** Renders ResultScreen once the server has returned `session`. */
export async function renderResult(session: QuizSession, options = {}) {
  mockApi.onGet("/quizzes").reply(200, buildBank());
  mockApi.onGet(`/sessions/${session.id}`).reply(200, session);
  const result = await renderScreen(ResultScreen, {
    params: { sessionId: session.id },
    home: buildLinkedHome(),
    ...options,
  });
  await screen.findByRole("heading", { name: "Trust" });
  await flushUpdates();
  return result;
}
