import { StackActions } from "@react-navigation/native";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Profiler } from "react";

import { saveSessionProgress } from "@/services/quizSessions/localSessions";
import { findUpload } from "@/services/uploads/uploadQueue";
import { buildLinkedHome, buildSession } from "@/test/factories";
import { listAnnouncements } from "@/test/listAnnouncements";
import { buildErrorBody, mockApi } from "@/test/mockApi";
import { renderScreen } from "@/test/renderScreen";
import { dragCard, swipeCards } from "@/test/swipeCard";

import { SwipeScreen } from "./SwipeScreen";

const PARAMS = { sessionId: "session" };

function renderSoloSession(choices = "", Screen = SwipeScreen) {
  return renderScreen(Screen, {
    params: PARAMS,
    prepareUserData: ({ unfinishedSessions }) =>
      unfinishedSessions.set("session", buildSession({}, choices)),
  });
}

function renderServerSession(status, body) {
  mockApi.onGet("/sessions/session").reply(status, body);
  return renderScreen(SwipeScreen, { params: PARAMS, home: buildLinkedHome() });
}

const getCurrentQuestion = () => within(screen.getByTestId("current-card")).getByRole("heading");

it("queues each swipe for the card that was shown", async () => {
  const { userData } = await renderSoloSession();
  await swipeCards("ABA");
  expect(findUpload(userData.uploadQueue, "answers", "session").session.myAnswers).toMatchObject([
    { questionId: "question-1", choice: "A" },
    { questionId: "question-2", choice: "B" },
    { questionId: "question-3", choice: "A" },
  ]);
});

it("opens the result after the last card", async () => {
  const { onNavigate } = await renderSoloSession("AB");
  await swipeCards("A");
  expect(onNavigate).toHaveBeenCalledWith("Result", PARAMS);
});

it("answers one card on a double tap", async () => {
  await renderSoloSession();
  await fireEvent.press(screen.getByRole("button", { name: "Fine by me" }));
  await fireEvent.press(screen.getByRole("button", { name: "Fine by me" }));
  expect(getCurrentQuestion()).toHaveTextContent("Question 2");
});

it("does not render while a card is dragged and released short of the threshold", async () => {
  const onRender = jest.fn();
  await renderSoloSession("", (props) => (
    <Profiler id="swipe" onRender={onRender}>
      <SwipeScreen {...props} />
    </Profiler>
  ));
  onRender.mockClear();
  await dragCard(60);
  expect(onRender).not.toHaveBeenCalled();
});

it("goes one card back on Undo during the exit animation", async () => {
  await renderSoloSession("A");
  await swipeCards("B");
  await fireEvent.press(screen.getByRole("button", { name: "Undo" }));
  expect(getCurrentQuestion()).toHaveTextContent("Question 2");
});

it("disables Undo on the first card", async () => {
  await renderSoloSession();
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

it.each(["GO_BACK", "POP"])("undoes one answer on the system's %s action", async (type) => {
  const { navigationRef } = await renderSoloSession("AB");
  await act(() =>
    navigationRef.dispatch({ type: "PUSH", payload: { name: "ScreenUnderTest", params: PARAMS } }),
  );
  await act(() => navigationRef.dispatch({ type, payload: { count: 1 } }));
  expect(getCurrentQuestion()).toHaveTextContent("Question 2");
  expect(navigationRef.getRootState().routes).toHaveLength(2);
});

it("announces the next card to screen readers", async () => {
  await renderSoloSession();
  await fireEvent.press(screen.getByRole("button", { name: "Not okay" }));
  expect(listAnnouncements().at(-1)).toContain("Card 2 of 3. Question 2");
});

it("resumes a shared session at the server's next card", async () => {
  await renderServerSession(200, buildSession({ mode: "couple" }, "AB"));
  expect(await screen.findByRole("heading", { name: "Question 3" })).toBeOnTheScreen();
});

it("reminds the guesser whose answer to predict", async () => {
  await renderServerSession(200, buildSession({ mode: "guess", isGuesser: true }, "A"));
  expect(await screen.findByText("What would Deniz say?")).toBeOnTheScreen();
});

it("explains a cancelled session", async () => {
  await renderServerSession(404, buildErrorBody("session_not_found"));
  expect(await screen.findByText("This quiz was cancelled or deleted.")).toBeOnTheScreen();
});

describe("when another session opens", () => {
  async function renderWithOtherSession() {
    const result = await renderSoloSession("AB");
    await act(() => saveSessionProgress(result.userData, buildSession({ id: "other" })));
    return result;
  }

  it("gives the next answer to the session in the new parameters", async () => {
    const { navigationRef, userData } = await renderWithOtherSession();
    await act(() => navigationRef.navigate("ScreenUnderTest", { sessionId: "other" }));
    await swipeCards("B");
    const sessions = [...userData.unfinishedSessions.getSnapshot().values()];
    expect(sessions.map(({ id, myAnswers }) => [id, myAnswers.length])).toEqual([
      ["session", 2],
      ["other", 1],
    ]);
  });

  it("does not replace it when the covered session finishes", async () => {
    const { navigationRef, userData, onNavigate } = await renderWithOtherSession();
    await act(() =>
      navigationRef.dispatch(StackActions.push("ScreenUnderTest", { sessionId: "other" })),
    );
    await act(() => saveSessionProgress(userData, buildSession({}, "ABA")));
    expect(onNavigate).not.toHaveBeenCalled();
  });
});
