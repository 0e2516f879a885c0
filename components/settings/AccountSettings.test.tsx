import { onlineManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";

import { saveSessionProgress } from "@/services/quizSessions/localSessions";
import { buildLinkedHome, buildSession } from "@/test/factories";
import { getRequestBodies, mockApi } from "@/test/mockApi";
import { buildEntitlement } from "@/test/premiumFactories";
import { pressButton } from "@/test/pressButton";
import { renderScreen } from "@/test/renderScreen";

import { AccountSettings } from "./AccountSettings";

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

describe("sign-out", () => {
  it.each([
    ["Sign out of this device", false],
    ["Sign out of all devices", true],
  ])("%s sends allDevices=%s", async (buttonName, allDevices) => {
    mockApi.onPost("/auth/logout").reply(204);
    const { services } = await renderScreen(AccountSettings);
    await pressButtons("Sign out", buttonName);
    await waitFor(() => expect(services.credentialStorage.deleteCredentials).toHaveBeenCalled());
    expect(getRequestBodies("post")).toEqual([{ allDevices }]);
  });

  it("warns about queued uploads", async () => {
    await renderScreen(AccountSettings, {
      prepareUserData: (userData) => saveSessionProgress(userData, buildSession({}, "ABA")),
    });
    await pressButtons("Sign out");
    expect(screen.getByRole("alert")).toHaveTextContent(/1 quiz haven’t been uploaded/);
  });

  it("signs this device out when the server is unreachable", async () => {
    mockApi.onPost("/auth/logout").networkError();
    const { services } = await renderScreen(AccountSettings);
    await pressButtons("Sign out", "Sign out of this device");
    await waitFor(() => expect(services.credentialStorage.deleteCredentials).toHaveBeenCalled());
  });

  it("stays signed in when the other devices could not be signed out", async () => {
    mockApi.onPost("/auth/logout").networkError();
    const { services } = await renderScreen(AccountSettings);
    await pressButtons("Sign out", "Sign out of all devices");
    await screen.findByText(/We can’t reach Twosay/);
    expect(services.credentialStorage.deleteCredentials).not.toHaveBeenCalled();
  });

  it("disables signing out of all devices when offline", async () => {
    onlineManager.setOnline(false);
    await renderScreen(AccountSettings);
    await pressButtons("Sign out");
    expect(screen.getByRole("button", { name: "Sign out of all devices" })).toBeDisabled();
  });
});

describe("unlink", () => {
  it("lists what is deleted", async () => {
    await renderScreen(AccountSettings, { home: buildLinkedHome() });
    await pressButtons("Unlink from Deniz");
    expect(screen.getAllByText(/feedback and notes|Quizzes you wrote|photo|badges/)).toHaveLength(
      4,
    );
  });

  it("sends no request on Cancel", async () => {
    await renderScreen(AccountSettings, { home: buildLinkedHome() });
    await pressButtons("Unlink from Deniz", "Cancel");
    expect(mockApi.history.delete).toEqual([]);
  });

  it("shows the user as unlinked even if the Home refetch fails", async () => {
    mockApi.onDelete("/couple").reply(204);
    await renderScreen(AccountSettings, { home: buildLinkedHome() });
    mockApi.onGet("/home").networkError();
    await pressButtons("Unlink from Deniz", "Unlink");
    await screen.findByText("You’re no longer linked.");
    expect(screen.queryByRole("button", { name: "Unlink from Deniz" })).toBeNull();
  });

  it("unlinks after confirmation", async () => {
    mockApi.onDelete("/couple").reply(204);
    await renderScreen(AccountSettings, { home: buildLinkedHome() });
    await pressButtons("Unlink from Deniz", "Unlink");
    expect(await screen.findByText("You’re no longer linked.")).toBeOnTheScreen();
  });
});

describe("account deletion", () => {
  it("warns that store billing continues", async () => {
    await renderScreen(AccountSettings);
    await pressButtons("Delete account");
    expect(screen.getByRole("alert")).toHaveTextContent(/The store keeps charging you/);
  });

  it("links a subscriber to the store", async () => {
    mockApi.onGet("/subscriptions/current").reply(200, buildEntitlement());
    await renderScreen(AccountSettings);
    await pressButtons("Delete account");
    expect(await screen.findByRole("button", { name: "Manage subscription" })).toBeOnTheScreen();
  });

  it("signs out after the deletion", async () => {
    mockApi.onDelete("/me").reply(204);
    const { services } = await renderScreen(AccountSettings);
    await pressButtons("Delete account", "Delete my account");
    await waitFor(() => expect(services.credentialStorage.deleteCredentials).toHaveBeenCalled());
  });

  it("stays signed in when the deletion fails", async () => {
    mockApi.onDelete("/me").networkError();
    const { services } = await renderScreen(AccountSettings);
    await pressButtons("Delete account", "Delete my account");
    await screen.findByText(/We can’t reach Twosay/);
    expect(services.credentialStorage.deleteCredentials).not.toHaveBeenCalled();
  });
});
