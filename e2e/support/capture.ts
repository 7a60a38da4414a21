import { expect, type Page } from "@playwright/test";

import { LARGE_PHONE, setPhoneSize, setTextScale, SMALL_PHONE } from "./viewport";

const VARIANTS = [
  { directory: "320x568", phone: SMALL_PHONE, textScale: 1 },
  { directory: "320x568-large-text", phone: SMALL_PHONE, textScale: 1.3 },
  // Last, so that the test goes on at the size at which it started.
  { directory: "390x844", phone: LARGE_PHONE, textScale: 1 },
];

const LAYOUT_SETTLE_MILLISECONDS = 600;

/** Writes the current screen to `screenshots/<variant>/<name>.png` for each phone size, and checks its labels. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { directory, phone, textScale } of VARIANTS) {
    await setPhoneSize(page, phone);
    await setTextScale(page, textScale);
    await page.waitForTimeout(LAYOUT_SETTLE_MILLISECONDS);
    await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  }
  for (const role of ["button", "link", "radio", "switch", "slider", "textbox", "tab"] as const) {
    await expect(page.getByRole(role, { name: /^$/ }), `Every ${role} on ${name} has a label`).toHaveCount(0);
  }
}
