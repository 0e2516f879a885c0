import * as Sentry from "@sentry/react-native";
import { onlineManager } from "@tanstack/react-query";
import { NativeModules, Platform } from "react-native";

import { configureApiClient, httpClient, setAccessToken } from "@/services/api/apiClient";
import { getHome, openInvitation } from "@/services/api/generated/sdk.gen";
import { buildErrorBody, mockApi } from "@/test/mockApi";

import { initializeSentryMonitoring } from "./sentryMonitoring";

// The JavaScript SDK is real. Only its native module, which uploads the envelopes, is replaced.
jest.mock("@sentry/react-native", () => {
  jest.requireActual("react-native").NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeDeviceContexts: jest.fn(),
    fetchNativeRelease: async () => ({ id: "app.twosay", version: "1.0.0", build: "1" }),
    fetchNativeSdkInfo: async () => null,
    fetchModules: async () => null,
    addBreadcrumb: jest.fn(),
    disableNativeFramesTracking: jest.fn(),
  };
  return jest.requireActual("@sentry/react-native");
});

const PRIVATE_VALUES = {
  answer: "Checking my phone is not okay",
  note: "I felt hurt on Sunday",
  coachText: "We keep arguing about money",
  email: "maya@example.com",
  invitationCode: "K7M4QX",
  accessToken: "header.claims.signature",
  deviceName: "Phone of Maya",
};
const PRIVATE_TEXT = Object.values(PRIVATE_VALUES).join(" ");

const nativeModule = NativeModules.RNSentry;
let monitoring;

async function readEnvelopes() {
  await Sentry.flush();
  return nativeModule.captureEnvelope.mock.calls.map(([base64]) => atob(base64));
}

/** An envelope's lines are its header, the item's header and the item. */
async function readEvents() {
  return (await readEnvelopes()).map((envelope) => JSON.parse(envelope.split("\n")[2]));
}

async function expectFailure(request) {
  await expect(request).rejects.toThrow();
}

beforeAll(() => {
  // In development the SDK would ask Metro to symbolicate each stack trace.
  global.__DEV__ = false;
  global.fetch = jest.fn();
  jest.spyOn(console, "log").mockImplementation(() => {});
  ErrorUtils.setGlobalHandler(jest.fn());
  nativeModule.fetchNativeDeviceContexts.mockResolvedValue({
    user: { email: PRIVATE_VALUES.email },
    tags: PRIVATE_VALUES,
    extra: PRIVATE_VALUES,
    contexts: { device: { name: PRIVATE_VALUES.deviceName, model: "Pixel 9" } },
    breadcrumbs: [{ type: "http", data: { url: "https://example.com/invitations/K7M4QX/open" } }],
  });
  monitoring = initializeSentryMonitoring("https://key@sentry.invalid/1");
});

beforeEach(() => {
  nativeModule.captureEnvelope.mockClear();
  setAccessToken(PRIVATE_VALUES.accessToken);
  configureApiClient({
    apiUrl: "https://example.com",
    onUnauthorized: jest.fn(),
    onFailedRequest: monitoring.reportFailedRequest,
  });
  mockApi.onAny().reply(500, { ...buildErrorBody("internal_error"), message: PRIVATE_TEXT });
});

it.each([
  ["an unhandled error", () => ErrorUtils.getGlobalHandler()(new Error(PRIVATE_TEXT), false)],
  [
    "an error with a cause",
    () => monitoring.reportError(new TypeError(PRIVATE_TEXT, { cause: new Error(PRIVATE_TEXT) })),
  ],
  [
    "an error whose message resembles a stack trace",
    () =>
      monitoring.reportError(new Error(`Invalid note:\n    at ${PRIVATE_TEXT} (/notes.js:1:2)`)),
  ],
  ["a thrown object", () => monitoring.reportError(PRIVATE_VALUES)],
  ["a thrown string", () => monitoring.reportError(PRIVATE_TEXT)],
  [
    "a failed request",
    () =>
      expectFailure(
        httpClient.post("/invitations/K7M4QX/accept?email=maya@example.com", PRIVATE_VALUES, {
          headers: { Authorization: `Bearer ${PRIVATE_VALUES.accessToken}` },
        }),
      ),
  ],
])("sends %s without private values", async (_description, causeReport) => {
  console.log(PRIVATE_TEXT);
  await causeReport();
  const envelopes = await readEnvelopes();
  expect(envelopes).toHaveLength(1);
  for (const value of Object.values(PRIVATE_VALUES)) expect(envelopes[0]).not.toContain(value);
});

it("sends the type, stack trace, release and device model of a fatal error", async () => {
  await ErrorUtils.getGlobalHandler()(new RangeError("index=3"), true);
  const [event] = await readEvents();
  expect(event).toMatchObject({
    level: "fatal",
    release: "app.twosay@1.0.0+1",
    contexts: { device: { model: "Pixel 9" } },
    exception: { values: [{ type: "RangeError", mechanism: { handled: false } }] },
  });
  expect(event.exception.values[0].stacktrace.frames.at(-1).lineno).toBeGreaterThan(0);
});

it("describes a failed request by its route, status and error code", async () => {
  await expectFailure(openInvitation({ path: { code: "abcdef" } }));
  const [event] = await readEvents();
  const message = "POST /invitations/{parameter}/open 500 internal_error";
  // The SDK wraps the message in an object for Android's native SDK.
  expect(event.message).toEqual(Platform.OS === "android" ? { message } : message);
});

it("reports a repeated failure once", async () => {
  await expectFailure(getHome());
  await expectFailure(getHome());
  expect(await readEnvelopes()).toHaveLength(1);
});

it("reports no failed request while the device is offline", async () => {
  onlineManager.setOnline(false);
  await expectFailure(httpClient.get("/inbox"));
  expect(await readEnvelopes()).toEqual([]);
});

it("passes no breadcrumb to the native SDK", () => {
  console.log(PRIVATE_TEXT);
  expect(nativeModule.addBreadcrumb).not.toHaveBeenCalled();
});

it("turns off the native SDK's own breadcrumbs and crash reports", () => {
  expect(nativeModule.initNativeSdk.mock.lastCall[0]).toMatchObject({
    maxBreadcrumbs: 0,
    enableNativeCrashHandling: false,
  });
});
