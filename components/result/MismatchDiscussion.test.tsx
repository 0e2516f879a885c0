import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { getRequestBodies, mockApi } from "@/test/mockApi";
import { renderResult } from "@/test/renderResult";
import { flushUpdates } from "@/test/renderScreen";
import { buildCompleteSession } from "@/test/resultFactories";

async function typeNote(text) {
  await renderResult(buildCompleteSession());
  await fireEvent.press(screen.getByRole("button", { name: "Add a note" }));
  await fireEvent.changeText(screen.getByLabelText("Note to Deniz"), text);
}

async function pressSend() {
  await fireEvent.press(screen.getByRole("button", { name: "Send" }));
  await flushUpdates();
}

it("accepts a note of 280 emoji", async () => {
  await typeNote("😀".repeat(280));
  expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();
});

it("refuses a note of 281 characters with the limit", async () => {
  await typeNote("x".repeat(281));
  expect(screen.getByRole("alert")).toHaveTextContent("Use at most 280 characters.");
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("repeats a failed send with the same id", async () => {
  mockApi.onPost("/sessions/session/notes").networkError();
  await typeNote("Tonight?");
  await pressSend();
  await screen.findByRole("alert");
  await pressSend();
  const [firstBody, secondBody] = getRequestBodies("post");
  expect(secondBody).toEqual({ id: firstBody.id, questionId: "question-1", body: "Tonight?" });
});

it("restores an unsent note after a restart", async () => {
  await typeNote("Tonight?");
  await screen.unmount();
  await renderResult(buildCompleteSession());
  expect(screen.getByDisplayValue("Tonight?")).toBeOnTheScreen();
});

it.each(["<b>x</b>", "{{count}}"])("shows the note %s as typed", async (body) => {
  await renderResult(buildCompleteSession({}, { notes: [{ id: "note", isMine: false, body }] }));
  expect(screen.getByText(body)).toBeOnTheScreen();
});

it("reports the partner's note after confirmation", async () => {
  mockApi.onPost("/reports").reply(204);
  await renderResult(
    buildCompleteSession({}, { notes: [{ id: "note", isMine: false, body: "Text" }] }),
  );
  await userEvent.press(screen.getByRole("button", { name: "Report this note" }));
  await userEvent.press(screen.getByRole("button", { name: "Report" }));
  await screen.findByText("Thank you. Your report was sent.");
  expect(getRequestBodies("post")).toEqual([{ kind: "note", subjectId: "note" }]);
});

it("opens the coach on the mismatch", async () => {
  const { onNavigate } = await renderResult(buildCompleteSession());
  await fireEvent.press(screen.getByRole("button", { name: "Ask the coach" }));
  expect(onNavigate).toHaveBeenCalledWith("Tabs", {
    screen: "Coach",
    params: { sessionId: "session", questionId: "question-1" },
  });
});
