import type { Page } from "@playwright/test";

import { getCanvas } from "../support/canvas";
import { getButton, openRoute, test } from "../support/fixtures";
import { selectOption, waitForImage } from "../support/keepsakes";
import { getPhotoCell } from "../support/photos";

const RENDER_MILLISECONDS = 4000;

async function takePicture(page: Page): Promise<string> {
  await page.waitForTimeout(RENDER_MILLISECONDS);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString("base64")}">`;
}

async function openAlbum(page: Page, title: string): Promise<void> {
  await getButton(page, new RegExp(title)).click();
  await getPhotoCell(page, 1).waitFor();
}

/** Copy `screenshots/screens.jpg` to `docs/` to update the README. */
test("the README's picture of the default seed", async ({ createUser, openApp, server }) => {
  await server.callDevRoute("/dev/jobs/run", {});
  const page = await openApp(await createUser({ subject: "mia" }));

  await openAlbum(page, "Our best week");
  const grid = await takePicture(page);
  await getPhotoCell(page, 1).click();
  await getCanvas(page).waitFor();
  const canvas = await takePicture(page);
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();

  await openAlbum(page, "Space camp");
  await page.waitForTimeout(RENDER_MILLISECONDS);
  await getButton(page, "Export").click();
  await selectOption(page, "Scrapbook");
  await waitForImage(page, "Scrapbook preview");
  const scrapbook = await takePicture(page);
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();

  await openAlbum(page, "Coast road");
  await page.waitForTimeout(RENDER_MILLISECONDS);
  await getButton(page, "Back").click();
  const albums = await takePicture(page);

  await openRoute(page, "/week");
  await waitForImage(page, /^Poster for/);
  const poster = await takePicture(page);

  await page.goto("about:blank");
  await page.setViewportSize({ width: 1100, height: 474 });
  await page.setContent(`
    <style>
      body { margin: 0; padding: 16px; display: flex; gap: 12px; background: #2c2c2e; }
      img { height: 442px; min-width: 0; flex: 1; object-fit: cover; border-radius: 24px; }
    </style>
    ${albums}${grid}${canvas}${scrapbook}${poster}`);
  await page.screenshot({ path: "screenshots/screens.jpg", quality: 85 });
});
