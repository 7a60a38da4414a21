import { expect, type Locator, type Page } from "@playwright/test";

import { countImageColors } from "./pixels";

/** Fractions of the canvas area's width and height. The photo is centred in that area. */
export type CanvasPoint = readonly [number, number];

export function getCanvas(page: Page): Locator {
  return page.getByRole("img", { name: /^Photo with/ });
}

export async function expectDoodleCount(page: Page, count: number): Promise<void> {
  await expect(getCanvas(page)).toHaveAccessibleName(new RegExp(`^Photo with ${count} doodles?$`));
}

/** Presses on the first point and moves through the others without lifting. */
export async function startStroke(page: Page, points: readonly CanvasPoint[], stepCount = 3): Promise<void> {
  const { x, y, width, height } = (await getCanvas(page).boundingBox())!;
  for (const [index, [fractionX, fractionY]] of points.entries()) {
    await page.mouse.move(x + width * fractionX, y + height * fractionY, { steps: index === 0 ? 1 : stepCount });
    if (index === 0) {
      await page.mouse.down();
    }
  }
}

/** A single point is a tap. */
export async function drawStroke(page: Page, points: readonly CanvasPoint[], stepCount?: number): Promise<void> {
  await startStroke(page, points, stepCount);
  await page.mouse.up();
}

/** Presses two fingers around `center`, moves them `factor` times further apart, and lifts them. */
export async function pinchCanvas(page: Page, center: CanvasPoint, factor: number): Promise<void> {
  const { x, y, width, height } = (await getCanvas(page).boundingBox())!;
  const getFingers = (distance: number) =>
    [-1, 1].map((side, id) => ({ id, x: x + width * center[0] + side * distance, y: y + height * center[1] }));
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: getFingers(25) });
  await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: getFingers(25 * factor) });
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** The number of pixels of `color` (#RRGGBB) that the canvas area shows on the screen. */
export async function countInkPixels(page: Page, color: string): Promise<number> {
  const area = (await getCanvas(page).boundingBox())!;
  const [count] = await countImageColors(page, await page.screenshot(), area, [color]);
  return count!;
}
