import { expect, type Page } from "@playwright/test";

import { LARGE_PHONE, setPhoneSize, setTextScale, SMALL_PHONE } from "./viewport";

const VARIANTS = [
  { directory: "320x568", phone: SMALL_PHONE, textScale: 1 },
  { directory: "320x568-large-text", phone: SMALL_PHONE, textScale: 1.3 },
  // Last, so that the test continues at the size at which it started.
  { directory: "390x844", phone: LARGE_PHONE, textScale: 1 },
];

const LAYOUT_DELAY_MS = 600;
const MIN_TARGET_SIZE = 44;
const SIZED_ROLES = ["button", "link", "radio", "checkbox", "slider", "textbox", "tab"] as const;
// The system decides the size of a switch.
const NAMED_ROLES = [...SIZED_ROLES, "switch"] as const;

/** The controls under `MIN_TARGET_SIZE` in either dimension, each as its name and size. */
async function findSmallControls(page: Page): Promise<string[]> {
  const controls = SIZED_ROLES.map((role) => page.getByRole(role)).reduce((union, locator) => union.or(locator));
  const boxes = await controls.evaluateAll((elements: HTMLElement[]) =>
    elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
      name: ariaLabel ?? textContent,
      size: [offsetWidth, offsetHeight],
    })),
  );
  return boxes
    .filter(({ size }) => Math.min(...size) < MIN_TARGET_SIZE)
    .map(({ name, size }) => `${name}: ${size.join("x")}`);
}

/** Writes `screenshots/<variant>/<name>.png` for each variant, and checks every control's touch target and name. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { directory, phone, textScale } of VARIANTS) {
    await setPhoneSize(page, phone);
    await setTextScale(page, textScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
    expect.soft(await findSmallControls(page), `Touch targets on ${directory}/${name}`).toEqual([]);
  }
  for (const role of NAMED_ROLES) {
    await expect.soft(page.getByRole(role, { name: /^$/ }), `Unnamed role=${role} on ${name}`).toHaveCount(0);
  }
}

/** Captures a state that a resize would end, such as a drag, at the current size only. */
export async function captureTransientState(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: `screenshots/390x844/${name}.png` });
}
