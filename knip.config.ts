import type { KnipConfig } from "knip";

export default {
  ignore: ["src/services/api/generated/**", "benchmarks/**", "server/**"],
  workspaces: {
    ".": {
      entry: ["src/app/**/*.{ts,tsx}", "e2e/**/*.spec.ts", "tests/support/*.js"],
      project: ["*.{js,ts,tsx}", "{src,e2e,tests,scripts}/**/*.{js,ts,tsx,mts,css}"],
    },
    dev: { entry: ["index.tsx", "app.config.ts"] },
  },
} satisfies KnipConfig;
