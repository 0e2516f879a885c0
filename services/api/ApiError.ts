import { AxiosError } from "axios";

import type { ErrorCode, ErrorDetails, ErrorResponse } from "./generated/types.gen";

/** The server's codes, and two for requests that got no response from it. */
export type ApiErrorCode = ErrorCode | "unreachable" | "timeout";

const TRANSIENT_ERROR_CODES: ApiErrorCode[] = [
  "unreachable",
  "timeout",
  "internal_error",
  "service_unavailable",
];

export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export function convertAxiosError(error: AxiosError<Partial<ErrorResponse> | null>): ApiError {
  const body = error.response?.data;
  if (body?.code && body.details)
    return new ApiError(body.code, body.message ?? body.code, body.details);
  // A response without the API's error body came from a proxy or a captive portal.
  return new ApiError(
    error.code === AxiosError.ECONNABORTED ? "timeout" : "unreachable",
    error.message,
  );
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request can succeed when it is sent again. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, ...TRANSIENT_ERROR_CODES);
}

/** Returns `null` if `error` is not a rate limit. */
export function getRateLimitWaitSeconds(error: unknown): number | null {
  if (!(error instanceof ApiError) || error.code !== "rate_limited") return null;
  return error.details?.retryAfterSeconds ?? 0;
}
