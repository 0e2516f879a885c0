import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { saveDraft } from "@/services/customQuizzes/customQuizDrafts";
import { clearUserData } from "@/services/userData";
import { buildCustomQuizValues, mockCustomQuizEndpoint } from "@/test/customQuizzes";
import { buildLinkedHome } from "@/test/factories";
import { getRequestBodies, mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { flushUpdates, renderScreen } from "@/test/renderScreen";

import { CustomQuizEditorScreen } from "./CustomQuizEditorScreen";

function renderEditor(draftValues?, home = buildLinkedHome()) {
  return renderScreen(CustomQuizEditorScreen, {
    home,
    prepareUserData: ({ customQuizDrafts }) =>
      draftValues && saveDraft(customQuizDrafts, "couple", draftValues),
  });
}

async function restartApp(home?) {
  await screen.unmount();
  await renderEditor(undefined, home);
}

async function enterText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

function listQuestionTexts() {
  return screen.getAllByLabelText(/^Question \d+$/).map((input) => input.props.value);
}

describe("limits", () => {
  it("disables Send when the question count is below 3", async () => {
    await renderEditor(buildCustomQuizValues(2));
    expect(screen.getByRole("button", { name: "Send to Deniz" })).toBeDisabled();
    expect(screen.getByText("Add at least 3 questions to send.")).toBeOnTheScreen();
  });

  it("removes Add at 20 questions", async () => {
    await renderEditor(buildCustomQuizValues(19));
    await pressButton("Add a question");
    expect(listQuestionTexts()).toHaveLength(20);
    expect(screen.queryByText("Add a question")).not.toBeOnTheScreen();
  });

  it.each([
    ["only spaces", "Question 1", "   ", /can’t be empty or only spaces/],
    ["a NUL character", "Question 1", "a\0b", /hidden character/],
    ["141 characters", "Question 1", "x".repeat(141), /at most 140 characters/],
    ["equal labels", "Swipe left", " yes", /need to be different/],
  ])("refuses %s with the cause", async (_, label, text, expectedMessage) => {
    await renderEditor(buildCustomQuizValues());
    await enterText(label, text);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("does not send a question without the author's answer", async () => {
    await renderEditor(buildCustomQuizValues(2));
    await pressButton("Add a question");
    await enterText("Question 3", "Idea 3");
    await pressButton("Send to Deniz");
    expect(await screen.findByText("Pick your own answer.")).toBeOnTheScreen();
    expect(mockApi.history.post).toEqual([]);
  });
});

describe("questions", () => {
  it("moves a question with an accessibility action", async () => {
    await renderEditor(buildCustomQuizValues());
    await fireEvent(screen.getByLabelText("Reorder question 1"), "accessibilityAction", {
      nativeEvent: { actionName: "moveDown" },
    });
    expect(listQuestionTexts()).toEqual(["Idea 2", "Idea 1", "Idea 3"]);
  });

  it("offers no Move up action on the first question", async () => {
    await renderEditor(buildCustomQuizValues());
    expect(screen.getByLabelText("Reorder question 1")).toHaveProp("accessibilityActions", [
      { name: "moveDown", label: "Move down" },
    ]);
  });

  it("deletes a question from the draft after confirmation", async () => {
    await renderEditor(buildCustomQuizValues());
    await pressButton("Delete question 2");
    await pressButton("Delete");
    await restartApp();
    expect(listQuestionTexts()).toEqual(["Idea 1", "Idea 3"]);
  });

  it("deletes an empty question without confirmation", async () => {
    await renderEditor();
    await pressButton("Delete question 1");
    expect(screen.getByText("0 of 20")).toBeOnTheScreen();
  });
});

describe("draft", () => {
  it("survives a restart", async () => {
    await renderEditor();
    await enterText("Question 1", "Half a thou");
    await restartApp();
    expect(listQuestionTexts()).toEqual(["Half a thou"]);
  });

  it("shows an error when it cannot be stored", async () => {
    await renderEditor();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
    await enterText("Title", "Our trip");
    expect(await screen.findByText(/couldn’t store this draft/)).toBeOnTheScreen();
  });

  it("is deleted by Discard", async () => {
    await renderEditor(buildCustomQuizValues());
    await pressButton("Discard draft");
    await pressButton("Discard");
    await restartApp();
    expect(listQuestionTexts()).toEqual([""]);
  });

  it("is deleted with the user's local data", async () => {
    const { userData } = await renderEditor(buildCustomQuizValues());
    await screen.unmount();
    await clearUserData(userData);
    await renderEditor();
    expect(listQuestionTexts()).toEqual([""]);
  });

  it("is not shown in a later couple", async () => {
    await renderEditor(buildCustomQuizValues());
    await restartApp(buildLinkedHome({ couple: { id: "later", partnerName: "Ada" } }));
    expect(listQuestionTexts()).toEqual([""]);
  });
});

describe("sending", () => {
  it("posts the quiz and opens the Inbox", async () => {
    mockCustomQuizEndpoint();
    const { onNavigate } = await renderEditor(buildCustomQuizValues());
    await pressButton("Send to Deniz");
    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("Tabs", { screen: "Inbox" }));
    expect(getRequestBodies("post")).toEqual([
      { id: expect.any(String), ...buildCustomQuizValues() },
    ]);
  });

  it("deletes the draft after a success", async () => {
    mockCustomQuizEndpoint();
    await renderEditor(buildCustomQuizValues());
    await pressButton("Send to Deniz");
    await screen.findByText("Sent to Deniz.");
    await restartApp();
    expect(listQuestionTexts()).toEqual([""]);
  });

  it("keeps the draft after a failure", async () => {
    mockApi.onPost("/custom-quizzes").networkError();
    await renderEditor(buildCustomQuizValues());
    await pressButton("Send to Deniz");
    await screen.findByText(/^We can’t reach Twosay.* Your draft is safe\.$/);
    await restartApp();
    expect(listQuestionTexts()).toEqual(["Idea 1", "Idea 2", "Idea 3"]);
  });

  it("offers to send an edit that was made after a lost response", async () => {
    const endpoint = mockCustomQuizEndpoint();
    endpoint.dropNextResponse();
    await renderEditor(buildCustomQuizValues());
    await pressButton("Send to Deniz");
    await screen.findByText(/Your draft is safe/);
    await enterText("Title", "Our winter trip");
    await pressButton("Send to Deniz");
    await pressButton("Send this version too");
    await screen.findByText("Sent to Deniz.");
    expect(endpoint.listTitles()).toEqual(["Our trip", "Our winter trip"]);
  });
});

it("leads to the invitation when not linked", async () => {
  const { onNavigate } = await renderScreen(CustomQuizEditorScreen);
  await pressButton("Invite your partner");
  expect(onNavigate).toHaveBeenCalledWith("Invitation");
});
