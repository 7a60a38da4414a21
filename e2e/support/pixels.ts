import type { Page } from "@playwright/test";

import type { Rect } from "@/utils/grid-layout";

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
