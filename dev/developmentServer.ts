import { getAccessToken, httpClient } from "@/services/api/apiClient";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { BROWSER_API_URL_KEY } from "./browser/browserStorageKeys";

/** The development server runs on the machine that serves the bundle. */
export function getDevelopmentApiUrl(): string {
  const port = Constants.expoConfig?.extra?.serverPort;
  if (Platform.OS === "web")
    return localStorage.getItem(BROWSER_API_URL_KEY) ?? `http://${location.hostname}:${port}`;
  return `http://${new URL(`http://${Constants.expoConfig?.hostUri}`).hostname}:${port}`;
}

export async function postDevelopmentRoute<Response>(
  path: string,
  body?: object,
): Promise<Response> {
  const headers = { Authorization: `Bearer ${getAccessToken()}` };
  return (await httpClient.post(`${getDevelopmentApiUrl()}/dev${path}`, body, { headers })).data;
}
