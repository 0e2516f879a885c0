// Skia's browser build loads CanvasKit from the preview's public directory.
import { cpSync } from "node:fs";

cpSync("node_modules/canvaskit-wasm/bin/full", "dev/public/canvaskit", { recursive: true });
