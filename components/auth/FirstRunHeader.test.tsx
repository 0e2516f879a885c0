import { screen, waitFor } from "@testing-library/react-native";

import { mockApi } from "@/test/mockApi";
import { pressButton } from "@/test/pressButton";
import { renderScreen } from "@/test/renderScreen";

import { FirstRunHeader } from "./FirstRunHeader";

it("signs out a user who entered the wrong address", async () => {
  mockApi.onPost("/auth/logout").reply(204);
  const { services } = await renderScreen(FirstRunHeader);
  await pressButton("Back");
  await pressButton("Use another address");
  await waitFor(() => expect(services.credentialStorage.deleteCredentials).toHaveBeenCalled());
});

it("deletes the account of a user who cannot confirm their age", async () => {
  mockApi.onDelete("/me").reply(204);
  const { services } = await renderScreen(FirstRunHeader);
  await pressButton("Back");
  await pressButton("Delete this account");
  await waitFor(() => expect(services.credentialStorage.deleteCredentials).toHaveBeenCalled());
  expect(mockApi.history.delete).toHaveLength(1);
});

it("stays signed in when the deletion fails", async () => {
  mockApi.onDelete("/me").networkError();
  const { services } = await renderScreen(FirstRunHeader);
  await pressButton("Back");
  await pressButton("Delete this account");
  await screen.findByText(/We can’t reach Twosay/);
  expect(services.credentialStorage.deleteCredentials).not.toHaveBeenCalled();
});
