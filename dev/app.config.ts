import type { ExpoConfig } from "expo/config";

import { createAppConfig } from "../app.config.ts";

const releaseConfig = createAppConfig("../assets/images");

export default {
  ...releaseConfig,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
  // The root project generates the route types.
  experiments: { ...releaseConfig.experiments, typedRoutes: false },
} satisfies ExpoConfig;
