import { createDoodleLink } from "@/services/api/generated";

import { captureScreen } from "../support/capture";
import { expect, getButton, openRoute, signIn, test } from "../support/fixtures";
import { REPLAY_OPTIONS } from "../support/replay";
import { deferRequests } from "../support/requests";
import { setPhoneSize, SMALL_PHONE } from "../support/viewport";

test("sign-in", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { isSignedOut: true });
  await getButton(page, "Continue with Google").waitFor({ timeout: 120_000 });
  await captureScreen(page, "sign-in");
  await openRoute(page, "/join/22222222");
  await page.getByText("Sign in to open your friend's link.").waitFor();
  await captureScreen(page, "sign-in-with-link");
  const releaseRequests = await deferRequests(page, "**/auth/google");
  await signIn(page);
  await captureScreen(page, "sign-in-loading");
  releaseRequests();
  await page.getByText("Sign-in failed, try again.").waitFor();
  await captureScreen(page, "sign-in-failed");
});

test("joining", async ({ createUser, openApp }) => {
  const [mia, jun] = [await createUser(), await createUser({ name: "Jun" })];
  const album = await mia.createAlbum({ photoCount: 1 });
  const { data: link } = await createDoodleLink({ client: mia.api, path: { photoId: album.photos[0]!.id } });
  const page = await openApp(jun, { path: "/join" });
  await captureScreen(page, "join");
  await page.getByLabel("Code or link").fill("2222 2222");
  await getButton(page, "Join").click();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "join-invalid");
  await openRoute(page, "/join/22222222");
  await getButton(page, "Go to Albums").waitFor();
  await captureScreen(page, "link-invalid");
  const releaseRequests = await deferRequests(page, "**/links/accept");
  await openRoute(page, `/d/${link.token}`);
  await captureScreen(page, "link-loading");
  releaseRequests();
  await getButton(page, "Retry").waitFor();
  await captureScreen(page, "link-error");
  await page.goto(album.inviteUrl);
  await captureScreen(page, "landing-invite");
  await setPhoneSize(page, SMALL_PHONE);
  await expect(page.getByRole("link", { name: "Open in Gridoodle" })).toBeInViewport({ ratio: 1 });
  await page.goto(link.url);
  await captureScreen(page, "landing-doodle-link");
});

test("an unknown route", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: "/nothing-here" });
  await captureScreen(page, "not-found");
});

test("a screen that throws while it renders", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { ...REPLAY_OPTIONS, path: "/" });
  await page.evaluate(() => {
    globalThis.preview.photoLibrary.getDisplayUri = () => {
      throw new Error("getDisplayUri failed");
    };
  });
  await openRoute(page, "/replay");
  await page.getByText("Your photos and doodles are safe").waitFor({ timeout: 60_000 });
  await captureScreen(page, "crash");
  await page.evaluate(() => (globalThis.preview.photoLibrary.getDisplayUri = () => ""));
  await getButton(page, "Retry").click();
  await expect(page.getByRole("tab", { name: "Albums" })).toBeVisible();
});
