import { screen } from "@testing-library/react-native";

import { buildLinkedHome } from "@/test/factories";
import { buildEmptyInsights, buildInsights } from "@/test/listFactories";
import { mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { renderScreen } from "@/test/renderScreen";

import { MismatchesScreen } from "./MismatchesScreen";

function renderMismatches(insights) {
  mockApi.onGet("/insights").reply(200, insights);
  return renderScreen(MismatchesScreen, { home: buildLinkedHome() });
}

it("opens the result of a mismatch", async () => {
  const { onNavigate } = await renderMismatches(buildInsights());
  await pressButton("Question 1. Trust · today");
  expect(onNavigate).toHaveBeenCalledWith("Result", {
    sessionId: "session",
    questionId: "question-1",
  });
});

it("counts the mismatches that the server did not list", async () => {
  await renderMismatches(buildInsights({ undiscussedCount: 5 }));
  expect(await screen.findByText(/^4 older differences/)).toBeOnTheScreen();
});

it("shows the empty state when every mismatch is discussed", async () => {
  await renderMismatches(buildEmptyInsights());
  expect(await screen.findByRole("heading", { name: "All talked over" })).toBeOnTheScreen();
});
