import { screen } from "@testing-library/react-native";

import { buildHome, buildLinkedHome } from "@/test/factories";
import { buildEmptyInsights, buildInsights } from "@/test/listFactories";
import { mockApi } from "@/test/mockApi";
import { renderScreen } from "@/test/renderScreen";

import { InsightsScreen } from "./InsightsScreen";

async function renderInsights(insights, home = buildLinkedHome()) {
  mockApi.onGet("/insights").reply(200, insights);
  await renderScreen(InsightsScreen, { home });
  await screen.findByRole("heading", { name: "About you" });
}

it("describes the chart to screen readers", async () => {
  await renderInsights(buildInsights());
  expect(
    screen.getByLabelText("Chart of same answers. 1 Mar 2020: 60%. 9 Mar 2020: 80%."),
  ).toBeOnTheScreen();
});

it("asks for a second day instead of charting one", async () => {
  await renderInsights(buildInsights({ series: [{ date: "2020-03-01", matchPercent: 60 }] }));
  expect(screen.getByText(/^Play together on another day/)).toBeOnTheScreen();
});

it("shows the rate of each category", async () => {
  await renderInsights(buildInsights());
  expect(screen.getByRole("progressbar", { name: "Romance" })).toHaveAccessibilityValue({
    now: 90,
  });
});

it("shows how well each partner guesses", async () => {
  await renderInsights(buildInsights());
  expect(screen.getByLabelText("Your guesses: 85% right, in 2 quizzes")).toBeOnTheScreen();
  expect(screen.getByLabelText("Guesses by Deniz: No guesses yet")).toBeOnTheScreen();
});

it("shows the trait axes without a partner", async () => {
  await renderInsights(buildEmptyInsights({ traitAxes: buildInsights().traitAxes }), buildHome());
  expect(
    screen.getByLabelText("Shares everything: 20%. Keeps some privacy: 80%."),
  ).toBeOnTheScreen();
  expect(screen.queryByText("How well you guess")).not.toBeOnTheScreen();
});

it("says what to play next when there is no data", async () => {
  await renderInsights(buildEmptyInsights());
  expect(
    screen.getByRole("button", { name: /^Play next: Money\. Play it as a couple/ }),
  ).toBeOnTheScreen();
});
