import type { Page } from "@playwright/test";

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

/** Holds a cell until it lifts, drags it onto `targetCellNumber` if given, and releases it. */
export async function holdPhotoCell(page: Page, cellNumber: number, targetCellNumber?: number): Promise<void> {
  await getPhotoCell(page, cellNumber).hover();
  await page.mouse.down();
  await page.waitForTimeout(900);
  if (targetCellNumber) {
    const box = (await getPhotoCell(page, targetCellNumber).boundingBox())!;
    await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2, { steps: 6 });
  }
  await page.mouse.up();
}
