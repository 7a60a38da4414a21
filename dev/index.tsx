import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";
import { Platform } from "react-native";

// Each shell is loaded on demand: the phone's modules cannot run in a browser, and the reverse.
const Shell = lazy(async () => {
  if (Platform.OS !== "web") {
    return import("./phone-shell");
  }
  // Skia's web build reads the CanvasKit global when it is imported.
  await (await import("./preview/prepare-page")).preparePage();
  return import("./preview/preview-shell");
});

registerRootComponent(() => (
  <Suspense>
    <Shell />
  </Suspense>
));
