import type { Page } from "@playwright/test";

import type { Rect } from "@/utils/grid-layout";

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

export async function createPlainPhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 1200, height: 900 });
    Object.assign(canvas.getContext("2d")!, { fillStyle: "#555555" }).fillRect(0, 0, 1200, 900);
    return canvas.toDataURL("image/jpeg");
  });
  return Buffer.from(dataUrl.split(",")[1]!, "base64");
}

/** For each of `colors` (#RRGGBB), the number of pixels in `area` that match it within JPEG's error. */
export function countImageColors(page: Page, content: Buffer, area: Rect, colors: string[]): Promise<number[]> {
  return page.evaluate(
    async ([base64, { x, y, width, height }, hexColors]) => {
      const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext("2d")!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(x, y, width, height);
      return hexColors.map((color) => {
        const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
        let count = 0;
        for (let offset = 0; offset < data.length; offset += 4) {
          count += Number(channels.every((value, index) => Math.abs(data[offset + index]! - value) <= 6));
        }
        return count;
      });
    },
    [content.toString("base64"), area, colors] as const,
  );
}
