import { onlineManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";

import { saveSessionProgress } from "@/services/quizSessions/localSessions";
import { buildLinkedHome, buildMe, buildSession } from "@/test/factories";
import { mockApi } from "@/test/mockApi";
import { renderAppHook } from "@/test/renderAppHook";
import { flushUpdates } from "@/test/renderScreen";

import { useHomeQuery } from "./useHomeQuery";

const PAST_TIMESTAMP = "2020-01-01T00:00:00Z";

function buildPremiumHome(premiumUntil) {
  return buildLinkedHome({ me: buildMe({ isPremium: true, premiumUntil }) });
}

function buildDailyHome(overrides) {
  return buildLinkedHome({
    daily: { ...buildLinkedHome().daily, sessionId: "session", ...overrides },
  });
}

async function getOfflineHome(home, localSession?) {
  onlineManager.setOnline(false);
  const { getResult } = await renderAppHook(useHomeQuery, {
    home,
    prepareUserData: (userData) => localSession && saveSessionProgress(userData, localSession),
  });
  return getResult().data;
}

describe("premium", () => {
  it("lapses offline after premiumUntil", async () => {
    expect((await getOfflineHome(buildPremiumHome(PAST_TIMESTAMP))).me.isPremium).toBe(false);
  });

  it("lapses after premiumUntil when the server is unreachable", async () => {
    const { getResult } = await renderAppHook(useHomeQuery, {
      home: buildPremiumHome(PAST_TIMESTAMP),
    });
    mockApi.onGet("/home").networkError();
    await act(() => getResult().refetch());
    await flushUpdates();
    expect(getResult().data.me.isPremium).toBe(false);
  });

  it("follows a reachable server although the device's clock is past premiumUntil", async () => {
    const { getResult } = await renderAppHook(useHomeQuery, {
      home: buildPremiumHome(PAST_TIMESTAMP),
    });
    expect(getResult().data.me.isPremium).toBe(true);
  });

  it("continues offline before premiumUntil", async () => {
    expect((await getOfflineHome(buildPremiumHome("2100-01-01T00:00:00Z"))).me.isPremium).toBe(
      true,
    );
  });
});

describe("daily session", () => {
  it("is not shown as today's after its day has ended offline", async () => {
    const { daily } = await getOfflineHome(
      buildDailyHome({ status: "complete", dayEndsAt: PAST_TIMESTAMP }),
    );
    expect(daily).toMatchObject({ status: "yourTurn", sessionId: null });
  });

  it("is waiting once its finished answers are queued", async () => {
    const { daily } = await getOfflineHome(
      buildDailyHome(),
      buildSession({ mode: "daily" }, "AAB"),
    );
    expect(daily.status).toBe("waiting");
  });
});

it.each([
  ["a listed session that is finished", { id: "session", mode: "couple" }, "AAB", 2],
  ["an unlisted session that is finished", { id: "unlisted", mode: "couple" }, "AAB", 2],
  ["a partial set of answers", { id: "session", mode: "couple" }, "A", 3],
  ["a solo session", { id: "solo" }, "AAB", 3],
])(
  "counts the user's turns with %s in the queue",
  async (_name, overrides, choices, expectedCount) => {
    const home = buildLinkedHome({
      yourTurnCount: 3,
      yourTurnSessions: [buildSession({ mode: "couple" })],
    });
    expect((await getOfflineHome(home, buildSession(overrides, choices))).yourTurnCount).toBe(
      expectedCount,
    );
  },
);
