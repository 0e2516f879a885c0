import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "@/test/renderScreen";

import { ColorSliders } from "./ColorSliders";

async function renderSliders(options = {}) {
  const onChange = jest.fn();
  await renderScreen(function RedSliders() {
    return <ColorSliders color="#CC0000" onChange={onChange} />;
  }, options);
  return onChange;
}

it("gives screen readers each value in the app's language", async () => {
  await renderSliders({ language: "tr" });
  const values = screen.getAllByRole("adjustable").map(({ props }) => props["aria-valuetext"]);
  expect(values).toEqual(["0°", "%100", "%80"]);
});

it.each([
  ["increment", "#E60000"],
  ["decrement", "#B30000"],
])("applies a screen reader's %s action", async (actionName, expectedColor) => {
  const onChange = await renderSliders();
  await fireEvent(screen.getByRole("adjustable", { name: "Brightness" }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  expect(onChange).toHaveBeenCalledWith(expectedColor);
});
