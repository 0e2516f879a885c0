import { buildErrorBody, mockApi } from "@/test/mockApi";

import { configureApiClient, setAccessToken } from "./apiClient";
import { getHome } from "./generated/sdk.gen";

const onUnauthorized = jest.fn();

beforeEach(() => {
  onUnauthorized.mockClear();
  setAccessToken("token");
  configureApiClient({ apiUrl: "", onUnauthorized, onFailedRequest: jest.fn() });
});

it("reports a 401 for the current token", async () => {
  mockApi.onGet("/home").reply(401, buildErrorBody("unauthenticated"));
  await expect(getHome()).rejects.toMatchObject({ code: "unauthenticated" });
  expect(onUnauthorized).toHaveBeenCalled();
});

it("ignores a 401 for a token that was replaced meanwhile", async () => {
  mockApi.onGet("/home").reply(() => {
    setAccessToken("newer-token");
    return [401, buildErrorBody("unauthenticated")];
  });
  await expect(getHome()).rejects.toThrow();
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it("keeps the sign-in after a 503", async () => {
  mockApi.onGet("/home").reply(503, buildErrorBody("service_unavailable"));
  await expect(getHome()).rejects.toMatchObject({ code: "service_unavailable" });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it("treats a proxy's error page as an unreachable server", async () => {
  mockApi.onGet("/home").reply(404, "<html>Not Found</html>");
  await expect(getHome()).rejects.toMatchObject({ code: "unreachable" });
});

it("names a timeout", async () => {
  mockApi.onGet("/home").timeout();
  await expect(getHome()).rejects.toMatchObject({ code: "timeout" });
});
