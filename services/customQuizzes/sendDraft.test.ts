import { PersistentMap } from "@/services/storage/PersistentMap";
import { UserStorage } from "@/services/storage/UserStorage";
import { buildCustomQuizValues, mockCustomQuizEndpoint } from "@/test/customQuizzes";
import { buildErrorBody, mockApi } from "@/test/mockApi";

import { saveDraft } from "./customQuizDrafts";
import { sendDraft } from "./sendDraft";

const QUIZ = buildCustomQuizValues();
const EDITED_QUIZ = { ...QUIZ, title: "Our winter trip" };

let drafts;
let endpoint;

async function saveAndSend(values) {
  await saveDraft(drafts, "couple", values);
  return sendDraft(drafts, "couple", values);
}

async function sendWithLostResponse(values) {
  endpoint.dropNextResponse();
  await expect(saveAndSend(values)).rejects.toMatchObject({ code: "unreachable" });
}

beforeEach(async () => {
  drafts = await PersistentMap.load(new UserStorage("maya"), "drafts.");
  endpoint = mockCustomQuizEndpoint();
});

it("creates one quiz when a send is repeated after a lost response and a restart", async () => {
  await sendWithLostResponse(QUIZ);
  drafts = await PersistentMap.load(new UserStorage("maya"), "drafts.");
  expect(await saveAndSend(QUIZ)).toBe("sent");
  expect(endpoint.listTitles()).toEqual(["Our trip"]);
});

it.each([
  ["title", EDITED_QUIZ],
  ["order", { ...QUIZ, questions: [...QUIZ.questions].reverse() }],
  ["answers", { ...QUIZ, questions: QUIZ.questions.map(({ text }) => ({ text, choice: "B" })) }],
])("keeps a draft whose %s changed after a lost response", async (_, editedQuiz) => {
  await sendWithLostResponse(QUIZ);
  expect(await saveAndSend(editedQuiz)).toBe("outdated");
  expect(drafts.get("couple").values).toEqual(editedQuiz);
});

it("keeps an edit that was made during the request", async () => {
  await saveDraft(drafts, "couple", QUIZ);
  const outcome = sendDraft(drafts, "couple", QUIZ);
  await saveDraft(drafts, "couple", EDITED_QUIZ);
  expect(await outcome).toBe("outdated");
  expect(drafts.get("couple").values).toEqual(EDITED_QUIZ);
});

it("does not treat the server's trimming as an edit", async () => {
  expect(await saveAndSend({ ...QUIZ, title: "  Our trip " })).toBe("sent");
});

it("replaces a draft id whose session the user has deleted", async () => {
  await drafts.set("couple", { id: "deleted", values: QUIZ });
  mockApi.onPost("/custom-quizzes").reply(404, buildErrorBody("session_not_found"));
  expect(await sendDraft(drafts, "couple", QUIZ)).toBe("outdated");
  expect(drafts.get("couple").id).not.toBe("deleted");
});
