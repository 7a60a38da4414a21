import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";
import { Platform } from "react-native";

// Each shell is evaluated on demand: the phone's modules cannot run in a browser, and the reverse. `import()` would
// split the bundle, after which Metro serves a stale stylesheet when a class name is added.
const Shell = lazy(async () => {
  if (Platform.OS !== "web") {
    return require("./phone-shell");
  }
  // Skia's web build reads the CanvasKit global when it is evaluated.
  await require("./preview/prepare-page").preparePage();
  return require("./preview/preview-shell");
});

registerRootComponent(() => (
  <Suspense>
    <Shell />
  </Suspense>
));
