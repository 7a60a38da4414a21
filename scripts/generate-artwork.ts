import { pathToFileURL } from "node:url";

import { chromium } from "@playwright/test";

import { getChromiumOptions } from "./chromium.ts";

const browser = await chromium.launch(getChromiumOptions());
const page = await browser.newPage();
await page.goto(pathToFileURL("assets/artwork.html").href, { waitUntil: "networkidle" });
for (const svg of await page.locator("svg[id]").all()) {
  await svg.screenshot({ path: `assets/images/${await svg.getAttribute("id")}.png`, omitBackground: true });
}
await browser.close();
