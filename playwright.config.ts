import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "./scripts/chromium.ts";

export default defineConfig<object, { isSeeded: boolean }>({
  globalSetup: "./e2e/support/serve-preview.ts",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  use: { launchOptions: getChromiumOptions(), actionTimeout: 30_000, screenshot: "only-on-failure" },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "gallery", testDir: "e2e/gallery", fullyParallel: true, use: { isSeeded: true } },
  ],
});
