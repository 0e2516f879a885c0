import { registerRootComponent } from "expo";
import { createElement, lazy, Suspense } from "react";
import { LogBox, Platform } from "react-native";

// Defined by the CanvasKit script in public/index.html.
declare function CanvasKitInit(): Promise<unknown>;

// Importing gluestack reads React Native's deprecated SafeAreaView, which the app never renders.
LogBox.ignoreLogs(["SafeAreaView has been deprecated"]);

const DevelopmentApp = lazy(async () => {
  // Skia's browser build reads the global `CanvasKit` when it is imported.
  if (Platform.OS === "web") Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
  return { default: (await import("./DevelopmentApp")).DevelopmentApp };
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevelopmentApp)));
