import MockAdapter from "axios-mock-adapter";

import { configureApiClient, httpClient } from "@/services/api/apiClient";
import type { ErrorCode, ErrorDetails } from "@/services/api/generated/types.gen";

/** Answers the app's HTTP requests, as in `mockApi.onGet("/inbox").reply(200, page)`. */
export const mockApi = new MockAdapter(httpClient);

beforeEach(() => {
  mockApi.reset();
  configureApiClient({ apiUrl: "", onUnauthorized: jest.fn(), onFailedRequest: jest.fn() });
});

export function buildErrorBody(code: ErrorCode, details: Partial<ErrorDetails> = {}) {
  return {
    code,
    message: code,
    details: { retryAfterSeconds: null, attemptsLeft: null, fields: [], ...details },
  };
}

/** The JSON bodies of the requests sent so far with `method`. */
export function getRequestBodies(method: "post" | "put" | "patch") {
  return mockApi.history[method].map((request) => JSON.parse(request.data ?? "null"));
}

/** A `reply` callback that withholds its response until `sendResponse(status, body)` is called. */
export function createDeferredReply() {
  let sendResponse: (status: number, body?: unknown) => void;
  const response = new Promise<[number, unknown]>((resolve) => {
    sendResponse = (status, body) => resolve([status, body]);
  });
  return { reply: () => response, sendResponse };
}
