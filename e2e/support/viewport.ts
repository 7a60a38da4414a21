import type { CDPSession, Page } from "@playwright/test";

export const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const sessions = new WeakMap<Page, CDPSession>();

export async function setPhoneSize(page: Page, { width, height, insets }: typeof LARGE_PHONE): Promise<void> {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.setViewportSize({ width, height });
}

/** Simulates the system's text size by scaling the stylesheet's text tokens. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((factor) => {
    for (const [name, size] of Object.entries({ title: 28, heading: 22, body: 17, detail: 15, caption: 13 })) {
      document.documentElement.style.setProperty(`--text-${name}`, `${size * factor}px`);
    }
  }, scale);
}
