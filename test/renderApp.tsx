import { render, screen } from "@testing-library/react-native";
import { Socket } from "socket.io-client";

import { App } from "@/app/App";
import type { AppServices } from "@/services/AppServices";

import { createTestServices } from "./createTestServices";
import { flushUpdates } from "./renderScreen";

/** Launches the whole app with Maya signed in and no socket connection, and waits for the tab bar. */
export async function renderApp(overrides: Partial<AppServices> = {}) {
  jest.spyOn(Socket.prototype, "connect").mockReturnThis();
  const services = createTestServices();
  services.credentialStorage.readCredentials.mockResolvedValue({
    accessToken: "token",
    userId: "maya",
  });
  await render(<App services={{ ...services, ...overrides }} />);
  await screen.findByLabelText("History", { includeHiddenElements: true });
  await flushUpdates();
  return { services };
}
