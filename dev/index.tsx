/** The dev entry of the browser preview. */
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";

import { preparePage } from "./preview/prepare-page";

// Skia's web build reads the CanvasKit global when it is evaluated, so the app is evaluated after `preparePage`.
// `import()` would split the bundle, after which Metro serves a stale stylesheet when a class name is added.
const Shell = lazy(async () => {
  await preparePage();
  return require("./preview/preview-shell");
});

registerRootComponent(() => (
  <Suspense>
    <Shell />
  </Suspense>
));
