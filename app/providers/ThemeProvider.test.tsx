import { buildHome, buildMe } from "@/test/factories";
import { renderScreen } from "@/test/renderScreen";

function EmptyScreen() {
  return null;
}

it.each([
  ["rose", "light"],
  ["midnight", "dark"],
])("gives the %s theme %s system UI", async (themeId, expectedScheme) => {
  const home = buildHome({ me: buildMe({ themeId, isPremium: true }) });
  const { services } = await renderScreen(EmptyScreen, { home });
  expect(services.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
