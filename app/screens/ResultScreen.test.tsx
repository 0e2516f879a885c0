import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildSession } from "@/test/factories";
import { mockApi } from "@/test/mockApi";
import { renderResult } from "@/test/renderResult";
import { buildCompleteSession } from "@/test/resultFactories";

it("shows the tally of a solo session", async () => {
  await renderResult(buildSession({}, "ABB"));
  expect(screen.getByText("1 Not okay")).toBeOnTheScreen();
  expect(screen.getByText("2 Fine by me")).toBeOnTheScreen();
});

it("shows the match count and rate", async () => {
  await renderResult(buildCompleteSession());
  expect(screen.getByLabelText("67% same answers")).toBeOnTheScreen();
  expect(screen.getByText("2 of 3 matched. One thing to talk about.")).toBeOnTheScreen();
});

it.each([
  [{ mode: "couple" }, /Question 1You: Not okayDeniz: Fine by me.*Prompt 1/],
  [{ mode: "guess", isGuesser: true }, /Your guess: Not okayDeniz: Fine by me/],
  [{ mode: "guess", isGuesser: false }, /You: Not okayDeniz guessed: Fine by me/],
])("labels both sides of a mismatch for %j", async (overrides, expectedText) => {
  await renderResult(buildCompleteSession(overrides));
  expect(screen.getByTestId("mismatch")).toHaveTextContent(expectedText);
});

it("points out a former mismatch that now matches", async () => {
  await renderResult(buildCompleteSession());
  expect(screen.getByText("You differed on this card before. Now you agree.")).toBeOnTheScreen();
});

it("marks a new result as seen", async () => {
  await renderResult(buildCompleteSession({ hasSeenResult: false }));
  expect(mockApi.history.post.map(({ url }) => url)).toEqual(["/sessions/session/seen"]);
});

it("sends a reminder from the waiting state", async () => {
  mockApi.onPost("/sessions/session/reminders").reply(204);
  await renderResult(buildSession({ mode: "couple", canRemind: true }, "AAA"));
  await fireEvent.press(screen.getByRole("button", { name: "Remind" }));
  expect(await screen.findByText("Reminder sent to Deniz.")).toBeOnTheScreen();
});

it.each([
  [{}, "AAA", "Waiting for Deniz"],
  [{}, "", "Deniz goes first"],
  [{ partnerHasFinished: true }, "", "It’s your turn"],
  [{ state: "expired" }, "AAA", "Time ran out"],
])(
  "titles a couple session with %j and answers %j as %s",
  async (overrides, choices, expectedTitle) => {
    await renderResult(buildSession({ mode: "couple", ...overrides }, choices));
    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  },
);

it("puts only the title and score on the shared image", async () => {
  await renderResult(buildCompleteSession());
  await fireEvent.press(screen.getByRole("button", { name: "Share the result" }));
  expect(screen.getByTestId("result-image")).toHaveTextContent("Twosay · Trust67%same answers");
});

it("shows the session in new parameters while it is open", async () => {
  mockApi.onGet("/sessions/other").reply(200, buildSession({ id: "other", mode: "couple" }, "AAA"));
  const { navigationRef } = await renderResult(buildSession({}, "ABB"));
  await act(() => navigationRef.navigate("ScreenUnderTest", { sessionId: "other" }));
  expect(await screen.findByRole("heading", { name: "Waiting for Deniz" })).toBeOnTheScreen();
});
