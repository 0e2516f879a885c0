import type { ApiErrorCode } from "@/services/api/ApiError";

export interface FailedRequest {
  method: string;
  url: string;
  /** `undefined` if there was no response. */
  status: number | undefined;
  errorCode: ApiErrorCode;
}

export interface Monitoring {
  reportError(error: unknown): void;
  reportFailedRequest(request: FailedRequest): void;
}
