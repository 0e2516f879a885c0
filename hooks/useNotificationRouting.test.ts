import { waitFor } from "@testing-library/react-native";

import { buildLinkedHome, buildSession } from "@/test/factories";
import { buildErrorBody, mockApi } from "@/test/mockApi";
import { renderAppHook } from "@/test/renderAppHook";
import { flushUpdates } from "@/test/renderScreen";

import { useNotificationRouting } from "./useNotificationRouting";

async function getRouteAfterTap(sessionId?) {
  const { services, onNavigate } = await renderAppHook(useNotificationRouting, {
    home: buildLinkedHome(),
  });
  services.push.onTap.mock.lastCall[0]({ body: "", sessionId });
  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  return onNavigate.mock.lastCall;
}

it("opens the cards of a session that the user has not finished", async () => {
  mockApi.onGet("/sessions/session").reply(200, buildSession({ mode: "couple" }));
  expect(await getRouteAfterTap("session")).toEqual(["Swipe", { sessionId: "session" }]);
});

it("opens the result of a session that the user has finished", async () => {
  mockApi.onGet("/sessions/session").reply(200, buildSession({ mode: "couple" }, "AAA"));
  expect(await getRouteAfterTap("session")).toEqual(["Result", { sessionId: "session" }]);
});

it("opens Inbox if the session was cancelled", async () => {
  mockApi.onGet("/sessions/session").reply(404, buildErrorBody("session_not_found"));
  expect(await getRouteAfterTap("session")).toEqual(["Tabs", { screen: "Inbox" }]);
});

it("opens the linked screen for a notification without a session", async () => {
  expect(await getRouteAfterTap()).toEqual(["Invitation"]);
});

it("refetches Home when a remote notification arrives", async () => {
  const { services } = await renderAppHook(useNotificationRouting);
  mockApi.resetHistory();
  services.push.onReceive.mock.lastCall[0]({ body: "" });
  await flushUpdates();
  expect(mockApi.history.get.map(({ url }) => url)).toEqual(["/home"]);
});
