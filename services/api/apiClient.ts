import { create as createAxios, isAxiosError, isCancel } from "axios";

import type { FailedRequest } from "@/services/monitoring/Monitoring";

import { convertAxiosError } from "./ApiError";
import { client } from "./generated/client.gen";

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

let accessToken: string | null = null;

export function getAccessToken(): string | null {
  return accessToken;
}

export function setAccessToken(token: string | null): void {
  accessToken = token;
}

interface ApiClientOptions {
  apiUrl: string;
  /** Called when the server refuses the current access token. */
  onUnauthorized: () => void;
  onFailedRequest: (request: FailedRequest) => void;
}

/** Points the generated client at the server, and makes its requests reject with `ApiError`. */
export function configureApiClient({
  apiUrl,
  onUnauthorized,
  onFailedRequest,
}: ApiClientOptions): void {
  client.setConfig({ axios: httpClient, baseURL: apiUrl, auth: () => accessToken ?? undefined });

  httpClient.interceptors.response.clear();
  httpClient.interceptors.response.use(null, (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    // A late 401 for a previous token must not end the current sign-in.
    const usedCurrentToken = error.config?.headers.get("Authorization") === `Bearer ${accessToken}`;
    if (error.response?.status === 401 && usedCurrentToken) onUnauthorized();

    const apiError = convertAxiosError(error);
    const { method = "", url = "" } = error.config ?? {};
    onFailedRequest({ method, url, status: error.response?.status, errorCode: apiError.code });
    throw apiError;
  });
}
