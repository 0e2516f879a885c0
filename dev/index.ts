import { registerRootComponent } from "expo";
import { createElement, lazy, Suspense } from "react";
import { Platform } from "react-native";

// Defined by the CanvasKit script in public/index.html.
declare function CanvasKitInit(): Promise<unknown>;

const DevelopmentApp = lazy(async () => {
  // Skia's browser build reads the global `CanvasKit` when it is imported.
  if (Platform.OS === "web") Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
  return { default: (await import("./DevelopmentApp")).DevelopmentApp };
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevelopmentApp)));
