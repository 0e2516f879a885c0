import { focusManager } from "@tanstack/react-query";

import { buildHome, buildLinkedHome } from "@/test/factories";
import { buildWaitingHome } from "@/test/linking";
import { renderAppHook } from "@/test/renderAppHook";

import { useEventNotifications } from "./useEventNotifications";

async function collectNotifications(event, payload = {}, options = {}) {
  const { services, userData } = await renderAppHook(useEventNotifications, {
    home: buildLinkedHome(),
    ...options,
  });
  for (const listener of userData.socket.listeners(event))
    listener({ sessionId: "session", ...payload });
  return services.push.showNotification.mock.calls.flat();
}

beforeEach(() => focusManager.setFocused(true));

it.each([
  ["inbox:new", {}, "Deniz sent you a quiz."],
  ["session:partnerFinished", {}, "Deniz has answered. Your turn!"],
  ["session:complete", { finisherId: "deniz" }, "Deniz has answered. Your result is ready."],
  ["session:updated", { noteId: "note" }, "Deniz left you a note."],
  ["session:updated", { remindedUserId: "maya" }, "Deniz is waiting for your answers."],
])("notifies of %s %j", async (event, payload, body) => {
  expect(await collectNotifications(event, payload)).toEqual([{ body, sessionId: "session" }]);
});

it("writes the notification in the user's language", async () => {
  const [{ body }] = await collectNotifications("inbox:new", {}, { language: "tr" });
  expect(body).toBe("Deniz sana bir test gönderdi.");
});

it("does not notify of a session that the user completed", async () => {
  expect(await collectNotifications("session:complete", { finisherId: "maya" })).toEqual([]);
});

it("does not notify of an update that is neither a note nor a reminder", async () => {
  expect(await collectNotifications("session:updated")).toEqual([]);
});

it("does not notify of the session that is in view", async () => {
  const options = { params: { sessionId: "session" } };
  expect(await collectNotifications("session:complete", {}, options)).toEqual([]);
});

it("notifies of the open session while the app is in the background", async () => {
  focusManager.setFocused(false);
  const options = { params: { sessionId: "session" } };
  expect(await collectNotifications("session:complete", {}, options)).toHaveLength(1);
});

it("notifies the inviter of the link", async () => {
  expect(await collectNotifications("couple:linked", {}, { home: buildWaitingHome() })).toEqual([
    { body: "You and your partner are linked." },
  ]);
});

it("does not notify the joiner of the link", async () => {
  expect(await collectNotifications("couple:linked", {}, { home: buildHome() })).toEqual([]);
});
