import { expect, type Page } from "@playwright/test";

import { getButton } from "./fixtures";

/** Adds `photos` to the open album through Add and Library. */
export async function addLibraryPhotos(page: Page, photos: Buffer[]): Promise<void> {
  await getButton(page, "Add").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /^Library/).click();
  await (
    await fileChooser
  ).setFiles(photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })));
}

export function getPhotoCell(page: Page, cellNumber: number) {
  return getButton(page, new RegExp(`^Photo ${cellNumber},`));
}

/** Waits until the first `cellCount` cells show their doodles, which are a second image over the thumbnail. */
export async function waitForCellDoodles(page: Page, cellCount: number): Promise<void> {
  for (let cellNumber = 1; cellNumber <= cellCount; cellNumber++) {
    await expect(getPhotoCell(page, cellNumber).locator("img")).toHaveCount(2, { timeout: 60_000 });
  }
}

/** Long-presses a cell, drags it onto `targetCellNumber` if given, and releases it. */
export async function longPressPhotoCell(page: Page, cellNumber: number, targetCellNumber?: number): Promise<void> {
  await getPhotoCell(page, cellNumber).hover();
  await page.mouse.down();
  await page.waitForTimeout(900);
  if (targetCellNumber) {
    const box = (await getPhotoCell(page, targetCellNumber).boundingBox())!;
    await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 6 });
  }
  await page.mouse.up();
}

export async function createPlainPhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 1200, height: 900 });
    Object.assign(canvas.getContext("2d")!, { fillStyle: "#555555" }).fillRect(0, 0, 1200, 900);
    return canvas.toDataURL("image/jpeg");
  });
  return Buffer.from(dataUrl.split(",")[1]!, "base64");
}
