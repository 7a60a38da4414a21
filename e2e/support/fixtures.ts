import type { PreviewOptions } from "@dev/preview/options";
import { test as baseTest, type BrowserContext, expect, type Page } from "@playwright/test";
import { type DevServer, startDevServer } from "@tests/support/dev-server";

import { signInUser, type TestUser } from "./users";
import { LARGE_PHONE, setPhoneSize } from "./viewport";

const LAUNCH_TIMEOUT_MS = 120_000;

interface OpenAppOptions extends Omit<PreviewOptions, "apiUrl" | "login"> {
  path?: string;
  /** Stops on the sign-in screen. */
  isSignedOut?: boolean;
}

interface TestFixtures {
  /** A new user, or with `subject` one of the seed's logins. */
  createUser(options?: Parameters<typeof signInUser>[1]): Promise<TestUser>;
  /** Opens the app on a phone of its own. `globalThis.preview` in the page holds the fakes. */
  openApp(user: Pick<TestUser, "login">, options?: OpenAppOptions): Promise<Page>;
}

export const test = baseTest.extend<TestFixtures, { isSeeded: boolean; server: DevServer }>({
  isSeeded: [false, { scope: "worker", option: true }],

  server: [
    async ({ isSeeded }, provide) => {
      const server = await startDevServer({ isSeeded });
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 180_000 },
  ],

  createUser: ({ server }, provide) => provide((options) => signInUser(server, options)),

  async openApp({ browser, server, isSeeded }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async ({ login }, { path = "/", isSignedOut, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: process.env.E2E_APP_URL,
        deviceScaleFactor: isSeeded ? 2 : 1,
        hasTouch: true,
        timezoneId: "UTC",
      });
      contexts.push(context);
      await context.addInitScript((previewOptions) => Object.assign(globalThis, { previewOptions }), {
        ...options,
        apiUrl: server.url,
        login,
      });
      // Against a running Metro, a saved file would otherwise reload the page during a test.
      await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
      await setPhoneSize(page, LARGE_PHONE);
      await page.goto(isSignedOut ? path : "/", { timeout: LAUNCH_TIMEOUT_MS });
      if (!isSignedOut) {
        await signIn(page);
        await expect(page.getByRole("heading", { name: "Albums", exact: true })).toBeVisible();
        await openRoute(page, path);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** The visible button with `name`. Of two with that name, the one on the topmost sheet. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).last();
}

export async function signIn(page: Page): Promise<void> {
  await getButton(page, "Continue with Google").click({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Navigates inside the running app, as a link would. `page.goto` restarts the app instead. */
export async function openRoute(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => globalThis.preview.router.navigate(url), path);
}

/** Answers the system alert. */
export async function answerDialog(page: Page, buttonName: string): Promise<void> {
  await page.getByRole("alertdialog").getByRole("button", { name: buttonName, exact: true }).click();
}
