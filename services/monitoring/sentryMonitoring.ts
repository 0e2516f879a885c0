import * as Sentry from "@sentry/react-native";
import { onlineManager } from "@tanstack/react-query";

import type { Monitoring } from "./Monitoring";
import { getRouteTemplate } from "./routeTemplate";
import { type RequestTags, sanitizeEvent } from "./sanitizeEvent";

/** Starts Sentry, which then captures unhandled errors by itself. Without `dsn` it sends nothing. */
export function initializeSentryMonitoring(dsn: string | undefined): Monitoring {
  if (dsn) {
    Sentry.init({
      dsn,
      beforeSend: sanitizeEvent,
      // Breadcrumbs hold console output and request URLs. The native SDKs read this option too.
      maxBreadcrumbs: 0,
      // The native SDKs would send these reports directly, without `beforeSend`.
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoSessionTracking: false,
    });
  }

  const reportedFailureKeys = new Set<string>();
  return {
    reportError: (error) => void Sentry.captureException(error),

    reportFailedRequest({ method, url, status, errorCode }) {
      if (!onlineManager.isOnline()) return;
      const tags: RequestTags = {
        "api.method": method.toUpperCase(),
        "api.route": getRouteTemplate(url),
        "api.status": String(status ?? "none"),
        "api.error_code": errorCode,
      };
      // Polling repeats a failing request every few seconds, so each is reported once per launch.
      const failureKey = JSON.stringify(tags);
      if (reportedFailureKeys.has(failureKey)) return;
      reportedFailureKeys.add(failureKey);
      Sentry.captureEvent({ level: status && status >= 500 ? "error" : "warning", tags });
    },
  };
}
