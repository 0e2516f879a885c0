import { fireEvent, screen } from "@testing-library/react-native";

import { findUpload } from "@/services/uploads/uploadQueue";
import { buildHome, buildMe, buildSession } from "@/test/factories";
import { mockApi } from "@/test/mockApi";
import { renderResult } from "@/test/renderResult";

const FEEDBACK_URL = "/sessions/session/feedback";

const buildFeedback = (headline) => ({
  headline,
  axes: [],
  sections: [],
  answers: [],
  source: "model",
});
const createAd = (outcome) => ({ load: jest.fn(), show: jest.fn(async () => outcome) });

async function requestFeedback(rewardedAd, isPremium = false) {
  const result = await renderResult(buildSession({}, "ABB"), {
    home: buildHome({ me: buildMe({ isPremium }) }),
    services: { rewardedAd },
  });
  mockApi
    .onGet(FEEDBACK_URL)
    .reply(200, { isUnlocked: true, en: buildFeedback("Headline"), tr: buildFeedback("Başlık") });
  await fireEvent.press(screen.getByRole("button", { name: "Get feedback" }));
  return result;
}

beforeEach(() => {
  mockApi.onGet(FEEDBACK_URL).reply(200, { isUnlocked: false, en: null, tr: null });
  mockApi.onPost(FEEDBACK_URL).reply(200, buildFeedback("Headline"));
});

it.each(["earned", "failed"])("grants feedback when the ad outcome is %s", async (outcome) => {
  await requestFeedback(createAd(outcome));
  expect(await screen.findByText("Headline")).toBeOnTheScreen();
});

it("grants feedback when the ad fails to load", async () => {
  await requestFeedback({
    ...createAd("closed"),
    load: jest.fn().mockRejectedValue(new Error("no fill")),
  });
  expect(await screen.findByText("Headline")).toBeOnTheScreen();
});

it("withholds feedback when the ad is closed, and says so", async () => {
  await requestFeedback(createAd("closed"));
  expect(await screen.findByText(/The ad was closed early/)).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(0);
});

it("shows no ad to a premium user", async () => {
  const rewardedAd = createAd("closed");
  await requestFeedback(rewardedAd, true);
  await screen.findByText("Headline");
  expect(rewardedAd.show).not.toHaveBeenCalled();
});

it("switches language without a second ad", async () => {
  const rewardedAd = createAd("earned");
  await requestFeedback(rewardedAd);
  await screen.findByText("Headline");
  await fireEvent.press(screen.getByRole("button", { name: "Switch to Turkish" }));
  expect(screen.getByText("Başlık")).toBeOnTheScreen();
  expect(rewardedAd.show).toHaveBeenCalledTimes(1);
});

it("shows and queues the fallback after a server error", async () => {
  mockApi.onPost(FEEDBACK_URL).networkError();
  const { userData } = await requestFeedback(createAd("earned"));
  expect(await screen.findByText("Your answers at a glance")).toBeOnTheScreen();
  expect(findUpload(userData.uploadQueue, "fallbackFeedback", "session")).toBeDefined();
});

it("replaces the fallback on Retry without a second ad", async () => {
  const rewardedAd = createAd("earned");
  mockApi.onPost(FEEDBACK_URL).networkError();
  await requestFeedback(rewardedAd);
  const retryButton = await screen.findByRole("button", { name: "Retry", disabled: false });
  mockApi.onPost(FEEDBACK_URL).reply(200, buildFeedback("Headline"));
  await fireEvent.press(retryButton);
  expect(await screen.findByText("Headline")).toBeOnTheScreen();
  expect(rewardedAd.show).toHaveBeenCalledTimes(1);
});
