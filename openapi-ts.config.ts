import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: { path: "services/api/generated", entryFile: false },
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true, baseUrl: false },
    "@hey-api/typescript",
    "@hey-api/sdk",
  ],
});
