// Expo transpiles only this file; tsx loads the TypeScript that it imports.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";

import { createExpoConfig } from "../app.config";

const config: ExpoConfig = {
  ...createExpoConfig(".."),
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: "../assets/icons/icon.png" },
  extra: { serverPort: process.env.TWOSAY_PORT ?? "8000" },
};

export default config;
