// Checks each platform's production export in dist/ for its size and for development code.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

const MAX_EXPORT_BYTES = 12_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|test)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readExportJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(`dist/${path}`, "utf8"));
}

const { fileMetadata } = readExportJson<ExportMetadata>("metadata.json");

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const paths = [bundle, ...assets.map((asset) => asset.path)];
  const byteCount = paths.reduce((sum, path) => sum + statSync(`dist/${path}`).size, 0);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(1)} MB of bytecode and assets`);
  assert.ok(byteCount <= MAX_EXPORT_BYTES, `${platform} export exceeds ${MAX_EXPORT_BYTES} bytes`);

  const { sources } = readExportJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(sources.includes("/app/App.tsx"), `${bundle}.map has unexpected source paths`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `${platform} export contains ${developmentSources}`);
}
