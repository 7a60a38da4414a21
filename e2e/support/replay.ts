import type { Page } from "@playwright/test";

import { drawStroke, expectDoodleCount } from "./canvas";
import { expect, getButton } from "./fixtures";

/** Small, because the browser's SQLite writes slowly. The Jest tests cover large libraries. */
export const SMALL_LIBRARY = { photoCount: 300, yearCount: 2 };

export const REPLAY_OPTIONS = {
  path: "/replay",
  permissions: { photos: "granted" },
  photoLibrary: SMALL_LIBRARY,
} as const;

async function dragPointer(page: Page, points: { x: number; y: number }[]): Promise<void> {
  await page.mouse.move(points[0]!.x, points[0]!.y);
  await page.mouse.down();
  for (const { x, y } of points.slice(1)) {
    await page.mouse.move(x, y);
  }
  // A pause before lifting leaves the gesture without velocity.
  await page.waitForTimeout(350);
  await page.mouse.move(points.at(-1)!.x + 1, points.at(-1)!.y);
  await page.mouse.up();
}

/** Turns the dial clockwise, towards older months. */
export async function turnDial(page: Page, monthCount: number): Promise<void> {
  const box = (await page.getByRole("slider", { name: "Month" }).boundingBox())!;
  const points = Array.from({ length: 11 }, (_, index) => {
    const angle = ((index / 10 - 0.5) * monthCount * 12 * Math.PI) / 180;
    return { x: box.x + box.width / 2 + 250 * Math.sin(angle), y: box.y + box.width * 0.74 - 250 * Math.cos(angle) };
  });
  await dragPointer(page, points);
}

/** Follows the card's dots between two fractions of the line. */
export async function traceCard(page: Page, start = 0, end = 1): Promise<void> {
  const card = page.getByRole("button", { name: /^Today's card: [^,]*$/ });
  // The card is chosen only after the first scan, which can be slow on a busy machine.
  await expect(card).toBeVisible({ timeout: 90_000 });
  const box = (await card.boundingBox())!;
  const pathData = (await page.getByTestId("trace-dots").getAttribute("d"))!;
  const dots = Array.from(pathData.matchAll(/M(\S+) ([^h]+)/g), ([, x, y]) => ({
    x: box.x + Number(x),
    y: box.y + Number(y),
  }));
  await dragPointer(page, dots.slice(Math.floor(start * dots.length), Math.ceil(end * dots.length)));
}

/** Waits for the canvas of a draft, and draws one stroke in its middle. */
export async function doodleOnDraft(page: Page): Promise<void> {
  await expect(getButton(page, "Keep")).toBeVisible();
  await drawStroke(
    page,
    Array.from({ length: 16 }, (_, index) => [0.25 + index * 0.03, 0.5 + 0.05 * Math.sin(index / 2)]),
    1,
  );
  await expectDoodleCount(page, 1);
}
