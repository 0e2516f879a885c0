import { setAccessToken } from "@/services/api/apiClient";
import { getRequestBodies, mockApi } from "@/test/mockApi";

import { uploadPushToken } from "./uploadPushToken";

let storedCredentials;

const credentialStorage = {
  readCredentials: async () => storedCredentials,
  writeCredentials: async (credentials) => void (storedCredentials = credentials),
};

function uploadToken(pushToken) {
  return uploadPushToken({ register: async () => pushToken }, credentialStorage);
}

beforeEach(() => {
  storedCredentials = { accessToken: "access-token", userId: "maya" };
  setAccessToken("access-token");
  mockApi.onPatch("/me").reply(200, {});
});

it("uploads an unchanged token once", async () => {
  await uploadToken("first");
  await uploadToken("first");
  expect(getRequestBodies("patch")).toEqual([{ pushToken: "first" }]);
});

it.each(["second", null])("uploads a change to %s", async (pushToken) => {
  await uploadToken("first");
  await uploadToken(pushToken);
  expect(getRequestBodies("patch")[1]).toEqual({ pushToken });
});

it("sends no request if the permission was never granted", async () => {
  await uploadToken(null);
  expect(getRequestBodies("patch")).toEqual([]);
});

it("repeats an upload that failed", async () => {
  mockApi.onPatch("/me").networkError();
  await expect(uploadToken("first")).rejects.toThrow();
  mockApi.onPatch("/me").reply(200, {});
  await uploadToken("first");
  expect(getRequestBodies("patch")).toHaveLength(2);
});

it("does not restore credentials after a sign-out during the upload", async () => {
  mockApi.onPatch("/me").reply(() => {
    setAccessToken(null);
    storedCredentials = null;
    return [200, {}];
  });
  await uploadToken("first");
  expect(storedCredentials).toBeNull();
});
