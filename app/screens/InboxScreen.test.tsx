import { onlineManager } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";

import { saveSessionProgress } from "@/services/quizSessions/localSessions";
import { buildLinkedHome, buildSession } from "@/test/factories";
import { buildInboxItem, buildPage, buildTitledQuiz } from "@/test/listFactories";
import { mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { renderScreen } from "@/test/renderScreen";

import { InboxScreen } from "./InboxScreen";

const WAITING = { group: "waiting", state: "waitingPartner", isInitiator: true, hasFinished: true };
const COMPLETE = { group: "results", state: "complete", hasFinished: true, matchPercent: 70 };
const EXPIRED = { group: "results", state: "expired" };

function renderInbox(items, options = {}) {
  mockApi.onGet("/inbox").reply(200, buildPage(items));
  return renderScreen(InboxScreen, { home: buildLinkedHome(), ...options });
}

it("orders the groups by whose turn it is", async () => {
  await renderInbox([
    buildInboxItem({ id: "1", ...WAITING }),
    buildInboxItem({ id: "2" }),
    buildInboxItem({ id: "3", ...COMPLETE }),
  ]);
  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
  expect(headings).toEqual(["Inbox", "Your turn", "Waiting for Deniz", "Results"]);
});

it.each([
  ["Trust. Couple · 7 days left. Play", "Swipe", {}],
  ["Trust. Written by Deniz · 3 cards. Play", "Swipe", { mode: "custom" }],
  ["Today’s three. Trust · 7 days left. Play", "Swipe", { mode: "daily" }],
  ["Trust. Couple · sent today. Reminded", "Result", WAITING],
  ["Trust. Couple · today. Reveal", "Result", COMPLETE],
  ["Trust. Couple · today. 70%", "Result", { ...COMPLETE, hasSeenResult: true }],
  ["Trust. Couple · not finished in time. Expired", "Result", EXPIRED],
])("opens the row “%s” on %s", async (name, expectedRoute, overrides) => {
  const { onNavigate } = await renderInbox([buildInboxItem(overrides)]);
  await pressButton(name);
  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, { sessionId: "session" });
});

it("counts the last day in hours", async () => {
  const expiresAt = new Date(Date.now() + 5 * 60 * 60 * 1000).toISOString();
  await renderInbox([buildInboxItem({ expiresAt })]);
  expect(await screen.findByText("Couple · 5 hours left")).toBeOnTheScreen();
});

it.each(["<b>x</b>", "{{count}}"])("shows the title %s as typed", async (title) => {
  await renderInbox([buildInboxItem({ quiz: buildTitledQuiz(title) })]);
  await pressButton(`Decline ${title}`);
  expect(screen.getByText(`Decline “${title}”?`)).toBeOnTheScreen();
});

it.each([
  ["that the user has finished", WAITING],
  ["that the user sent without answering", { isInitiator: true }],
])("sends a reminder for a request %s", async (_, overrides) => {
  mockApi.onPost("/sessions/session/reminders").reply(204);
  await renderInbox([buildInboxItem({ ...overrides, canRemind: true })]);
  await pressButton("Remind Deniz about Trust");
  expect(await screen.findByText("Reminder sent to Deniz.")).toBeOnTheScreen();
});

it.each([
  ["Decline Trust", "Decline", "Quiz declined.", {}],
  ["Cancel Trust", "Cancel the quiz", "Quiz cancelled.", WAITING],
  ["Remove Trust", "Remove", "Quiz removed.", EXPIRED],
])(
  "deletes the session when “%s” is confirmed",
  async (name, confirmLabel, expectedToast, overrides) => {
    mockApi.onDelete("/sessions/session").reply(204);
    await renderInbox([buildInboxItem(overrides)]);
    await pressButton(name);
    await pressButton(confirmLabel);
    expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
  },
);

it("keeps the session when the dialog is dismissed", async () => {
  await renderInbox([buildInboxItem()]);
  await pressButton("Decline Trust");
  await pressButton("Keep it");
  expect(mockApi.history.delete).toEqual([]);
});

it("shows the cause when declining fails", async () => {
  mockApi.onDelete("/sessions/session").networkError();
  await renderInbox([buildInboxItem()]);
  await pressButton("Decline Trust");
  await pressButton("Decline");
  expect(await screen.findByText(/^We can’t reach Twosay/)).toBeOnTheScreen();
});

it("lists a session whose finished answers are queued as waiting", async () => {
  await renderInbox([buildInboxItem()], {
    prepareUserData: (userData) =>
      saveSessionProgress(userData, buildSession({ mode: "couple" }, "AAB")),
  });
  expect(await screen.findByText("Not sent yet")).toBeOnTheScreen();
  expect(screen.queryByText("Your turn")).not.toBeOnTheScreen();
});

it("loads the next page at the end of the list", async () => {
  const secondPage = buildPage([buildInboxItem({ id: "older", quiz: buildTitledQuiz("Money") })]);
  mockApi.onGet("/inbox").reply(200, buildPage([buildInboxItem()], "next"));
  mockApi.onGet("/inbox?cursor=next").reply(200, secondPage);
  await renderScreen(InboxScreen, { home: buildLinkedHome() });
  await fireEvent(await screen.findByText("Trust"), "endReached");
  expect(await screen.findByText("Money")).toBeOnTheScreen();
});

it("opens the editor", async () => {
  const { onNavigate } = await renderInbox([]);
  await pressButton("Write a quiz");
  expect(onNavigate).toHaveBeenCalledWith("CustomQuizEditor");
});

it("leads to Home when empty", async () => {
  const { onNavigate } = await renderInbox([]);
  await pressButton("Pick a quiz");
  expect(onNavigate).toHaveBeenCalledWith("Tabs", { screen: "Home" });
});

it("leads to the invitation when not linked", async () => {
  const { onNavigate } = await renderScreen(InboxScreen);
  await pressButton("Invite your partner");
  expect(onNavigate).toHaveBeenCalledWith("Invitation");
});

it("shows the offline state when nothing is cached", async () => {
  onlineManager.setOnline(false);
  await renderInbox([]);
  expect(screen.getByRole("heading", { name: "You’re offline" })).toBeOnTheScreen();
});
