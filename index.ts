import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/app/App";
import { createDeviceServices } from "@/app/createDeviceServices";
import { initializeSentryMonitoring } from "@/services/monitoring/sentryMonitoring";

const monitoring = initializeSentryMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith("https://")) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address at build time, got ${apiUrl}`);
}

const services = { ...createDeviceServices(apiUrl.replace(/\/$/, "")), monitoring };

registerRootComponent(() => createElement(App, { services }));
