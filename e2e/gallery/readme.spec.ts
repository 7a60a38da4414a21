import type { Page } from "@playwright/test";

import { type CanvasPoint, startStroke } from "../support/canvas";
import { getButton, openRoute, test } from "../support/fixtures";
import { selectOption, waitForImage } from "../support/keepsakes";
import { getPhotoCell, waitForCellDoodles } from "../support/photos";

const FRIEND_STROKE = Array.from({ length: 27 }, (_, index): CanvasPoint => [
  0.48 + index * 0.009 + Math.cos(index / 2) * 0.04,
  0.665 + Math.sin(index / 2) * 0.025,
]);

/** Waits `delayMs` for animations, and returns the screen as an HTML image. */
async function captureImageTag(page: Page, delayMs = 2000): Promise<string> {
  await page.waitForTimeout(delayMs);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString("base64")}">`;
}

async function openAlbum(page: Page, title: string, photoCount: number): Promise<void> {
  await getButton(page, new RegExp(title)).click();
  await waitForCellDoodles(page, photoCount);
}

/** Copy `screenshots/screens.jpg` to `docs/` to update the README. */
test("the README's picture of the default seed", async ({ createUser, openApp, server }) => {
  await server.callDevRoute("/dev/jobs/run", {});
  const page = await openApp(await createUser({ subject: "mia" }));

  await openAlbum(page, "Our best week", 9);
  const grid = await captureImageTag(page);
  await getPhotoCell(page, 1).click();
  const friendPage = await openApp(await createUser({ subject: "jun", name: "Jun" }), {
    path: new URL(page.url()).pathname,
  });
  // Points that are sent before both phones are connected are not relayed.
  await friendPage.getByRole("img", { name: "Mia and Jun" }).waitFor();
  await page.getByRole("img", { name: "Mia and Jun" }).last().waitFor();
  await friendPage.getByRole("radio", { name: "Sky blue" }).click();
  await startStroke(friendPage, FRIEND_STROKE, 1);
  await page.getByLabel("Jun is drawing").waitFor();
  const canvas = await captureImageTag(page, 500);
  await friendPage.close();
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();

  await openAlbum(page, "Space camp", 4);
  await getButton(page, "Export").click();
  await selectOption(page, "Scrapbook");
  await waitForImage(page, "Scrapbook preview");
  const scrapbook = await captureImageTag(page);
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();

  await openAlbum(page, "Coast road", 5);
  await getButton(page, "Back").click();
  const albums = await captureImageTag(page);

  await openRoute(page, "/week");
  await waitForImage(page, /^Poster for/);
  const poster = await captureImageTag(page);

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
