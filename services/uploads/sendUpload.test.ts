import { getFeedbackKey, getQuizSessionKey, QUERY_KEYS } from "@/services/api/queryKeys";
import { discardLocalSession } from "@/services/quizSessions/localSessions";
import { loadTestUserData } from "@/test/deviceStorage";
import { buildSession } from "@/test/factories";
import { buildErrorBody, mockApi } from "@/test/mockApi";
import { buildCompleteSession } from "@/test/resultFactories";

import { sendUpload } from "./sendUpload";
import { enqueueUpload } from "./uploadQueue";

const SESSION_KEY = getQuizSessionKey("session");
const SOLO_ANSWERS = { kind: "answers", sessionId: "session", session: buildSession({}, "AAB") };

let userData;

async function enqueueAndSend(upload, signal = new AbortController().signal) {
  await enqueueUpload(userData.uploadQueue, upload);
  await sendUpload(userData, upload, signal);
}

beforeEach(async () => {
  userData = await loadTestUserData();
  mockApi.onPost("/sessions").reply(200);
});

it("does not cache a session that was deleted during its upload", async () => {
  mockApi.onPut("/sessions/session/answers").reply(async () => {
    await discardLocalSession(userData, "session");
    return [200, SOLO_ANSWERS.session];
  });
  await enqueueAndSend(SOLO_ANSWERS);
  expect(userData.queryClient.getQueryData(SESSION_KEY)).toBeUndefined();
});

it("sends no answers after a sign-out during the preceding request", async () => {
  const controller = new AbortController();
  mockApi.onPost("/sessions").reply(() => {
    controller.abort();
    return [200];
  });
  await expect(enqueueAndSend(SOLO_ANSWERS, controller.signal)).rejects.toThrow();
  expect(mockApi.history.put).toEqual([]);
});

it("ignores a fetch that started before the upload of an Undo", async () => {
  let resolveFetch;
  const queryFn = () => new Promise((resolve) => (resolveFetch = resolve));
  const staleFetch = userData.queryClient.prefetchQuery({ queryKey: SESSION_KEY, queryFn });
  const session = buildSession({ mode: "couple" }, "A");
  mockApi.onPut("/sessions/session/answers").reply(200, session);

  await enqueueAndSend({ kind: "answers", sessionId: "session", session });
  resolveFetch(buildSession({ mode: "couple" }, "AB"));
  await staleFetch;

  expect(userData.queryClient.getQueryData(SESSION_KEY).myAnswers).toHaveLength(1);
});

it("keeps a result that arrived before the upload's response", async () => {
  const session = buildSession({ mode: "couple" }, "AAA");
  userData.queryClient.setQueryData(SESSION_KEY, buildCompleteSession());
  mockApi.onPut("/sessions/session/answers").reply(200, session);
  await enqueueAndSend({ kind: "answers", sessionId: "session", session });
  expect(userData.queryClient.getQueryData(SESSION_KEY).state).toBe("complete");
});

it("keeps server feedback that arrived before the fallback's response", async () => {
  const queryKey = getFeedbackKey("session");
  userData.queryClient.setQueryData(queryKey, { en: { source: "model" } });
  mockApi.onAny(/feedback/).reply(200, { en: { source: "fallback" } });
  await enqueueAndSend({ kind: "fallbackFeedback", sessionId: "session", feedback: {} });
  expect(userData.queryClient.getQueryData(queryKey).en.source).toBe("model");
});

it("invalidates History when a repeated deletion finds no session", async () => {
  userData.queryClient.setQueryData(QUERY_KEYS.history, "cached");
  mockApi.onDelete("/sessions/session").reply(404, buildErrorBody("session_not_found"));
  await enqueueAndSend({ kind: "deletion", sessionId: "session" });
  expect(userData.queryClient.getQueryState(QUERY_KEYS.history).isInvalidated).toBe(true);
});
