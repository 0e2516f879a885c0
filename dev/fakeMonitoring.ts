import type { Monitoring } from "@/services/monitoring/Monitoring";

export const fakeMonitoring: Monitoring = {
  reportError: (error) => console.info("[fakeMonitoring]", error),
  reportFailedRequest: ({ method, url, errorCode }) =>
    console.info(`[fakeMonitoring] ${method} ${url} failed with ${errorCode}`),
};
