import { fireEvent, render, screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";

import { App } from "@/app/App";
import { createTestServices } from "@/test/createTestServices";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

const renderError = new Error("FailingComponent was rendered");

function FailingComponent() {
  throw renderError;
}

async function renderCrashedApp() {
  const services = createTestServices();
  await render(<App services={services} overlay={<FailingComponent />} />);
  await screen.findByRole("heading", { name: "Something went wrong" }, { timeout: 10_000 });
  return services;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
});

it("reports the error that the boundary caught", async () => {
  const { monitoring } = await renderCrashedApp();
  expect(monitoring.reportError).toHaveBeenCalledWith(renderError);
});

it("reloads the app on Restart", async () => {
  await renderCrashedApp();
  await fireEvent.press(screen.getByRole("button", { name: "Restart" }));
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
