import { act, waitFor } from "@testing-library/react-native";

import { buildSession } from "@/test/factories";
import { createDeferredReply, mockApi } from "@/test/mockApi";
import { renderAppHook } from "@/test/renderAppHook";
import { flushUpdates } from "@/test/renderScreen";

import { useFeedback } from "./useFeedback";

const FEEDBACK_URL = "/sessions/session/feedback";
const FEEDBACK = { headline: "Headline", source: "model" };
const SESSION = buildSession({}, "ABB");

async function loadFeedback() {
  const hook = await renderAppHook(() => useFeedback(SESSION));
  await act(() => hook.getResult().loadFeedback());
  await waitFor(() => expect(hook.getResult().body).toBeDefined());
  await flushUpdates();
  return hook;
}

describe("while the first fetch is in flight", () => {
  let firstFetch;

  beforeEach(() => {
    firstFetch = createDeferredReply();
    mockApi.onGet(FEEDBACK_URL).replyOnce(firstFetch.reply);
    mockApi.onAny(/feedback$/).reply(200, { isUnlocked: true, en: FEEDBACK, tr: FEEDBACK });
  });

  it("shows no ad for feedback that was unlocked earlier", async () => {
    const { services } = await loadFeedback();
    expect(services.rewardedAd.show).not.toHaveBeenCalled();
  });

  it("ignores its outdated response", async () => {
    const { getResult } = await loadFeedback();
    firstFetch.sendResponse(200, { isUnlocked: false, en: null, tr: null });
    await flushUpdates();
    expect(getResult().body).toEqual(FEEDBACK);
  });
});

it("shows no ad before the fallback when an earlier unlock cannot be ruled out", async () => {
  mockApi.onGet(FEEDBACK_URL).networkError();
  const { services } = await loadFeedback();
  expect(services.rewardedAd.show).not.toHaveBeenCalled();
});
