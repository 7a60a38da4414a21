import { blockPerson } from "@/services/api/generated";

import { captureScreen } from "../support/capture";
import { answerDialog, getButton, openRoute, test } from "../support/fixtures";

test("settings and Premium", async ({ createUser, openApp }) => {
  const [mia, jun] = [await createUser({ subject: "mia.rossi" }), await createUser({ name: "Jun" })];
  await mia.createAlbum({ members: [jun] });
  await blockPerson({ client: mia.api, path: { userId: jun.id } });
  const page = await openApp(mia, {
    path: "/settings",
    permissions: { camera: "denied", photos: "limited", notifications: "granted" },
  });
  await captureScreen(page, "settings");
  await getButton(page, "Delete account").click();
  await captureScreen(page, "delete-account");
  await answerDialog(page, "Cancel");
  await getButton(page, "Blocked people").click();
  await captureScreen(page, "blocked-people");
  await getButton(page, "Unblock Jun").click();
  await page.getByText("Nobody is blocked").waitFor();
  await captureScreen(page, "blocked-people-empty");
  await getButton(page, "Dismiss sheet").click({ position: { x: 10, y: 10 } });

  await openRoute(page, "/premium?feature=stickers");
  await captureScreen(page, "premium");
  await page.evaluate(() => (preview.billing.outcome = "failed"));
  await getButton(page, "Get Premium").click();
  await page.getByRole("status").last().waitFor();
  await captureScreen(page, "premium-refused");
  await page.evaluate(() => (preview.billing.outcome = "premium"));
  await getButton(page, "Get Premium").click();
  await page.getByText("You have Premium").waitFor();
  await captureScreen(page, "premium-active");
});

test("settings offline, and a lapsed plan", async ({ createUser, openApp, server }) => {
  const jun = await createUser({ name: "Jun", subject: "jun.park" });
  await server.callDevRoute("/dev/premium", { subject: jun.login.subject, days: -1 });
  const page = await openApp(jun, { path: "/settings" });
  await page.context().setOffline(true);
  await captureScreen(page, "settings-offline");
  await page.context().setOffline(false);
  await page.getByText("Free plan").click();
  await captureScreen(page, "premium-lapsed");
});
