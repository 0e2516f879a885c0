import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildBank, buildQuiz } from "@/test/factories";
import { mockApi } from "@/test/mockApi";
import { renderScreen } from "@/test/renderScreen";
import { swipeCards } from "@/test/swipeCard";

import { SharedDeviceScreen } from "./SharedDeviceScreen";

async function playFirstTurn() {
  mockApi.onGet("/quizzes").reply(200, buildBank());
  const result = await renderScreen(SharedDeviceScreen, {
    params: { quizId: "trust", questions: buildQuiz().questions },
  });
  await screen.findByText("Answering: Maya");
  await swipeCards("AAB");
  return result;
}

async function playSecondTurn() {
  await fireEvent.press(screen.getByRole("button", { name: "I’m ready" }));
  await swipeCards("ABB");
}

it("hides the answers at the handover", async () => {
  await playFirstTurn();
  expect(screen.getByRole("heading", { name: "Pass the phone" })).toBeOnTheScreen();
  expect(screen.queryByText(/Not okay|Fine by me/, { includeHiddenElements: true })).toBeNull();
});

it("does not let the second player undo the first player's answers", async () => {
  await playFirstTurn();
  await fireEvent.press(screen.getByRole("button", { name: "I’m ready" }));
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

it("compares the two turns", async () => {
  await playFirstTurn();
  await playSecondTurn();
  expect(screen.getByLabelText("67% same answers")).toBeOnTheScreen();
  expect(screen.getByTestId("mismatch")).toHaveTextContent(
    /Question 2Maya: Not okayPlayer 2: Fine by me/,
  );
});

it("offers an unlinked user the invitation", async () => {
  const { onNavigate } = await playFirstTurn();
  await playSecondTurn();
  await fireEvent.press(screen.getByRole("button", { name: "Invite your partner" }));
  expect(onNavigate).toHaveBeenCalledWith("Invitation");
});

it("asks before discarding answers", async () => {
  const { onNavigate } = await playFirstTurn();
  await userEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(await screen.findByRole("heading", { name: "Leave this game?" })).toBeOnTheScreen();
  expect(onNavigate).not.toHaveBeenCalled();
});
