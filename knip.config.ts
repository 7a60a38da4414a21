import type { KnipConfig } from "knip";

export default {
  ignore: ["src/services/api/generated/**"],
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    ".": {
      entry: ["src/app/**/*.{ts,tsx}", "e2e/**/*.spec.ts", "tests/support/*.js", "scripts/check-worklets.ts"],
      project: ["*.{js,ts,tsx}", "{src,e2e,tests,scripts}/**/*.{js,ts,tsx,mts,css}"],
      ignoreDependencies: [
        // The dev server reads the model files in these packages.
        /^@mediapipe\//,
        // Run by scripts/check.sh.
        /^oxlint/,
        // Installed by Expo and by Skia, in the versions that they need.
        "babel-preset-expo",
        "canvaskit-wasm",
      ],
    },
    dev: { entry: ["index{,.native}.tsx"], ignoreDependencies: ["canvaskit-wasm"] },
  },
} satisfies KnipConfig;
