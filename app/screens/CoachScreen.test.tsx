import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildHome, buildMe, buildSession } from "@/test/factories";
import { listAnnouncements } from "@/test/listAnnouncements";
import { buildErrorBody, mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { renderScreen } from "@/test/renderScreen";

import { CoachScreen } from "./CoachScreen";

const QUOTA = { remainingCount: 50, resetsAt: new Date(Date.now() + 3_600_000).toISOString() };
const REPLY_TEXT = "Tell me more.";
const CARD = { quizSlug: "money", title: "Money", caption: "Caption" };

function buildMessage(body, overrides = {}) {
  const blocks = [{ type: "text", text: body }];
  return { id: body, role: "coach", body, blocks, quickReplies: [], ...overrides };
}

function mockThreadPage(overrides = {}) {
  const page = { items: [], nextCursor: null, quota: QUOTA, openers: [], ...overrides };
  mockApi.onGet(/^\/coach\/messages/).reply(200, page);
}

/** `onSend` receives each `coach:send` payload and returns its acknowledgement. */
async function renderCoach(page = {}, params = undefined) {
  mockThreadPage(page);
  let socket;
  function emitReply({ id, text }) {
    const message = buildMessage(text, { id, role: "user" });
    const quota = { ...QUOTA, remainingCount: 49 };
    for (const listener of socket.listeners("coach:reply"))
      listener({ message, reply: buildMessage(REPLY_TEXT), quota });
  }
  const onSend = jest.fn(async (payload) => {
    emitReply(payload);
    return { error: null };
  });
  const { onNavigate } = await renderScreen(CoachScreen, {
    params,
    home: buildHome({ me: buildMe({ isPremium: true }) }),
    prepareUserData(userData) {
      socket = userData.socket;
      socket.emitWithAck = (_event, payload) => onSend(payload);
    },
  });
  await screen.findByLabelText("Write a message");
  return { onSend, emitReply, onNavigate };
}

function getComposer() {
  return screen.getByLabelText("Write a message");
}

async function sendMessage(text) {
  await fireEvent.changeText(getComposer(), text);
  await pressButton("Send");
}

function waitForReply() {
  return screen.findByText(REPLY_TEXT);
}

it("shows the paywall to a free user", async () => {
  await renderScreen(CoachScreen);
  expect(screen.getByRole("heading", { name: "Twosay Premium" })).toBeOnTheScreen();
});

it("opens the helplines from the banner", async () => {
  const { onNavigate } = await renderCoach();
  await pressButton("Get help");
  expect(onNavigate).toHaveBeenCalledWith("SupportResources");
});

describe("thread", () => {
  it.each([
    ["result", "Result", { sessionId: "session" }],
    ["quiz", "QuizIntro", { quizId: "quiz" }],
  ])("opens a %s card", async (type, expectedRoute, params) => {
    const message = buildMessage("Card", { blocks: [{ type, ...CARD, ...params }] });
    const { onNavigate } = await renderCoach({ items: [message] });
    await pressButton("Money. Caption");
    expect(onNavigate).toHaveBeenCalledWith(expectedRoute, params);
  });

  it("quotes a sentence to say", async () => {
    const blocks = [{ type: "script", text: "I miss you." }];
    await renderCoach({ items: [buildMessage("Script", { blocks })] });
    expect(screen.getByText("“I miss you.”")).toBeOnTheScreen();
  });

  it("loads older messages at the end of the list", async () => {
    await renderCoach({ items: [buildMessage("Newer")], nextCursor: "page-2" });
    mockThreadPage({ items: [buildMessage("Older")] });
    await fireEvent(screen.getByTestId("coach-messages"), "endReached");
    expect(await screen.findByText("Older")).toBeOnTheScreen();
    expect(screen.getByText("Newer")).toBeOnTheScreen();
  });

  it("erases deleted messages even if the refetch fails", async () => {
    await renderCoach({ items: [buildMessage("Private")] });
    mockApi.onDelete("/coach/messages").reply(204);
    mockApi.onGet(/^\/coach\/messages/).networkError();
    await pressButton("Delete conversation");
    await pressButton("Delete");
    await screen.findByText("Conversation deleted.");
    expect(screen.queryByText("Private")).toBeNull();
  });

  it("shows a repeated coach:reply once", async () => {
    const { emitReply } = await renderCoach();
    emitReply({ id: "message", text: "Hello" });
    emitReply({ id: "message", text: "Hello" });
    expect(await screen.findAllByText(REPLY_TEXT)).toHaveLength(1);
  });
});

describe("sending", () => {
  it("shows the typing indicator until the reply arrives", async () => {
    const { onSend, emitReply } = await renderCoach();
    let acknowledgeMessage;
    onSend.mockReturnValue(new Promise((resolve) => (acknowledgeMessage = resolve)));
    await sendMessage("Hello");
    const indicator = await screen.findByRole("progressbar", { name: "The coach is typing" });
    emitReply(onSend.mock.lastCall[0]);
    acknowledgeMessage({ error: null });
    await waitForReply();
    expect(indicator).not.toBeOnTheScreen();
  });

  it("updates the remaining count", async () => {
    await renderCoach();
    await sendMessage("Hello");
    await waitForReply();
    expect(screen.getByText("49 messages left today")).toBeOnTheScreen();
  });

  it("announces the reply to screen readers", async () => {
    await renderCoach();
    await sendMessage("Hello");
    await waitForReply();
    expect(listAnnouncements()).toEqual([REPLY_TEXT]);
  });

  it.each([
    ["an opener", { openers: ["Suggestion"] }],
    ["a quick reply", { items: [buildMessage("Question", { quickReplies: ["Suggestion"] })] }],
  ])("sends the text of %s", async (_name, page) => {
    const { onSend } = await renderCoach(page);
    await pressButton("Suggestion");
    await waitForReply();
    expect(onSend).toHaveBeenCalledWith({
      id: expect.any(String),
      text: "Suggestion",
      language: "en",
    });
  });

  it("asks once about the mismatch in the route's parameters", async () => {
    mockApi.onGet("/sessions/session").reply(200, buildSession({ mode: "couple" }, "AAA"));
    const params = { sessionId: "session", questionId: "question-2" };
    const { onSend } = await renderCoach({}, params);
    await waitForReply();
    expect(onSend.mock.calls).toMatchObject([
      [{ ...params, text: "We answered this differently: “Question 2”" }],
    ]);
  });

  it("accepts 1,000 emoji", async () => {
    await renderCoach();
    await fireEvent.changeText(getComposer(), "😀".repeat(1000));
    expect(screen.getByText("1000/1000")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();
  });

  it("refuses 1,001 characters with the cause", async () => {
    await renderCoach();
    await fireEvent.changeText(getComposer(), "a".repeat(1001));
    expect(screen.getByRole("alert")).toHaveTextContent("Use at most 1000 characters.");
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("keeps the text under a banner when offline", async () => {
    await renderCoach();
    await act(() => onlineManager.setOnline(false));
    await sendMessage("Hello");
    await screen.findByRole("alert");
    expect(screen.getByText("You’re offline. The coach needs a connection.")).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue("Hello");
  });
});

describe("at the daily limit", () => {
  const quota = { ...QUOTA, remainingCount: 0 };

  it("shows the reply to a message that the server still answers", async () => {
    await renderCoach({ quota });
    await sendMessage("I am not safe");
    expect(await waitForReply()).toBeOnTheScreen();
  });

  it("keeps the text of a refused message", async () => {
    const { onSend } = await renderCoach({ quota });
    onSend.mockResolvedValue({ error: buildErrorBody("coach_limit_reached") });
    await sendMessage("Hello");
    expect(await screen.findByRole("alert")).toHaveTextContent(/^Not sent/);
    expect(getComposer()).toHaveDisplayValue("Hello");
  });
});

describe("after a timeout", () => {
  async function renderTimedOutMessage() {
    const coach = await renderCoach();
    coach.onSend.mockRejectedValueOnce(new Error("operation has timed out"));
    await sendMessage("Hello");
    await screen.findByRole("alert");
    return { ...coach, payload: coach.onSend.mock.lastCall[0] };
  }

  it("retries with the same id", async () => {
    const { onSend, payload } = await renderTimedOutMessage();
    await pressButton("Try again");
    await waitForReply();
    expect(onSend.mock.calls).toEqual([[payload], [payload]]);
  });

  it("uses a new id for edited text", async () => {
    const { onSend, payload } = await renderTimedOutMessage();
    await sendMessage("Hello again");
    await waitForReply();
    expect(onSend.mock.lastCall[0].id).not.toBe(payload.id);
  });

  it("clears the error and the draft when the reply arrives late", async () => {
    const { emitReply, payload } = await renderTimedOutMessage();
    emitReply(payload);
    await waitForReply();
    expect(screen.queryByRole("alert")).toBeNull();
    expect(getComposer()).toHaveDisplayValue("");
  });
});
