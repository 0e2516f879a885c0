import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { saveSessionProgress } from "@/services/quizSessions/localSessions";
import { buildLinkedHome, buildSession } from "@/test/factories";
import {
  buildEmptyInsights,
  buildHistoryItem,
  buildInsights,
  buildPage,
  buildTitledQuiz,
} from "@/test/listFactories";
import { mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { renderScreen } from "@/test/renderScreen";

import { HistoryScreen } from "./HistoryScreen";

const SOLO_SESSION = buildSession({ id: "solo" }, "ABB");
const SOLO_ROW_NAME = "Trust. Solo · today. Not okay: 1, Fine by me: 2";
const COUPLE_SESSION = buildHistoryItem({ id: "couple", quiz: buildTitledQuiz("Family") });

function renderHistory(items, { nextCursor = null, ...options } = {}) {
  mockApi.onGet("/history").reply(200, buildPage(items, nextCursor));
  return renderScreen(HistoryScreen, { home: buildLinkedHome(), ...options });
}

function queueSoloSession(userData) {
  return saveSessionProgress(userData, SOLO_SESSION);
}

async function selectFilter(name) {
  await fireEvent.press(await screen.findByRole("radio", { name }));
}

beforeEach(() => {
  mockApi.onGet("/insights").reply(200, buildInsights());
});

describe("list", () => {
  it("reopens a result", async () => {
    const { onNavigate } = await renderHistory([COUPLE_SESSION]);
    await pressButton("Family. Couple · today. 67%");
    expect(onNavigate).toHaveBeenCalledWith("Result", { sessionId: "couple" });
  });

  it("leads to Home when empty", async () => {
    const { onNavigate } = await renderHistory([]);
    await pressButton("Pick a quiz");
    expect(onNavigate).toHaveBeenCalledWith("Tabs", { screen: "Home" });
  });

  it("loads a failed next page on Retry", async () => {
    mockApi.onGet("/history?cursor=next").networkErrorOnce();
    mockApi.onGet("/history?cursor=next").replyOnce(200, buildPage([COUPLE_SESSION]));
    await renderHistory([SOLO_SESSION], { nextCursor: "next" });
    await fireEvent(await screen.findByText("Trust"), "endReached");
    await pressButton("Retry");
    expect(await screen.findByText("Family")).toBeOnTheScreen();
  });

  it("requests the sessions of the selected mode", async () => {
    mockApi.onGet("/history?mode=couple").reply(200, buildPage([COUPLE_SESSION]));
    await renderHistory([SOLO_SESSION]);
    await selectFilter("Couple");
    expect(await screen.findByText("Family")).toBeOnTheScreen();
    expect(screen.queryByText("Trust")).not.toBeOnTheScreen();
  });

  it("keeps the filters when the selected mode has no session", async () => {
    mockApi.onGet("/history?mode=guess").reply(200, buildPage([]));
    await renderHistory([SOLO_SESSION]);
    await selectFilter("Guess");
    expect(await screen.findByText("No results yet")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "All" })).toBeOnTheScreen();
  });

  it("says that the partner keeps a deleted shared result", async () => {
    await renderHistory([COUPLE_SESSION]);
    await pressButton("Delete Family");
    expect(screen.getByText(/for you only\. Deniz can still see it/)).toBeOnTheScreen();
  });

  it("lists a session once when it is both queued and on the server", async () => {
    await renderHistory([SOLO_SESSION, COUPLE_SESSION], { prepareUserData: queueSoloSession });
    await screen.findByText("Family");
    expect(screen.getAllByRole("button", { name: SOLO_ROW_NAME })).toHaveLength(1);
  });
});

describe("offline", () => {
  async function renderCachedHistory() {
    await renderHistory([SOLO_SESSION, COUPLE_SESSION]);
    await screen.findByText("Trust");
    await act(() => onlineManager.setOnline(false));
  }

  it("lists a queued session when nothing is cached", async () => {
    onlineManager.setOnline(false);
    await renderHistory([], { prepareUserData: queueSoloSession });
    expect(screen.getByRole("button", { name: SOLO_ROW_NAME })).toBeOnTheScreen();
    expect(screen.getByText("The rest will load when you’re back online.")).toBeOnTheScreen();
  });

  it("hides a session whose deletion is queued", async () => {
    await renderCachedHistory();
    await pressButton("Delete Trust");
    await pressButton("Delete");
    await screen.findByText("Result deleted.");
    expect(screen.queryByText("Trust")).not.toBeOnTheScreen();
  });

  it("filters the cached sessions", async () => {
    await renderCachedHistory();
    await selectFilter("Solo");
    expect(screen.getByText("Trust")).toBeOnTheScreen();
    expect(screen.queryByText("Family")).not.toBeOnTheScreen();
  });
});

describe("insights", () => {
  it("shows the same-answer rate", async () => {
    await renderHistory([COUPLE_SESSION]);
    expect(await screen.findByText("74%")).toBeOnTheScreen();
  });

  it("opens the differences to talk about", async () => {
    const { onNavigate } = await renderHistory([COUPLE_SESSION]);
    await pressButton("1 difference to talk about");
    expect(onNavigate).toHaveBeenCalledWith("Mismatches");
  });

  it("explains that a low rate is not a grade", async () => {
    mockApi.onGet("/insights").reply(200, buildInsights({ matchPercent: 0 }));
    await renderHistory([COUPLE_SESSION]);
    expect(await screen.findByText(/^This isn’t a grade/)).toBeOnTheScreen();
  });

  it("suggests a quiz when there is no rate", async () => {
    mockApi.onGet("/insights").reply(200, buildEmptyInsights());
    const { onNavigate } = await renderHistory([SOLO_SESSION]);
    await pressButton(/^Play next: Money/);
    expect(onNavigate).toHaveBeenCalledWith("QuizIntro", { quizId: "money" });
  });

  it("keeps the list when the insights fail to load", async () => {
    mockApi.onGet("/insights").networkError();
    await renderHistory([COUPLE_SESSION]);
    expect(await screen.findByText("Your insights didn’t load.")).toBeOnTheScreen();
    expect(screen.getByText("Family")).toBeOnTheScreen();
  });
});
