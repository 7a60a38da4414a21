import { captureScreen } from "../support/capture";
import { expect, getButton, openRoute, test } from "../support/fixtures";
import { waitForImage } from "../support/keepsakes";
import { doodleOnDraft, REPLAY_OPTIONS, SMALL_LIBRARY, traceCard, turnDial } from "../support/replay";

test("replay: dial, viewer and import", async ({ createUser, openApp }) => {
  const user = await createUser();
  await user.createAlbum({
    title: "Grandma's ninetieth birthday in Montréal",
    photoCount: 2,
    members: [await createUser()],
  });
  await user.createAlbum({ title: "Paris weekend", photoCount: 16 });
  const page = await openApp(user, { ...REPLAY_OPTIONS, photoLibrary: { ...SMALL_LIBRARY, isInCloud: true } });
  await traceCard(page, 0, 0.3);
  await captureScreen(page, "replay-newest-month");
  await turnDial(page, 3);
  await turnDial(page, 3);
  await captureScreen(page, "replay");

  await page
    .getByRole("button", { name: /^Photo from/ })
    .nth(4)
    .click();
  await captureScreen(page, "replay-viewer");
  await page.evaluate(() => {
    globalThis.preview.photoLibrary.interceptDownload = () => new Promise(() => {});
  });
  await getButton(page, "Import").click();
  await captureScreen(page, "replay-downloading");
  await getButton(page, "Cancel").click();
  await page.evaluate(() => {
    globalThis.preview.photoLibrary.interceptDownload = () => Promise.reject(new Error("Offline"));
  });
  await getButton(page, "Import").click();
  await captureScreen(page, "replay-download-failed");
  await getButton(page, "Choose album").click();
  await captureScreen(page, "replay-choose-album");
  await page.goBack();
  await page.evaluate(() => globalThis.preview.photoLibrary.setAssets([]));
  await getButton(page, "Import").click();
  await captureScreen(page, "replay-photo-deleted");
});

test("replay: opened card, drafts and Keep", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ isPremium: true }), REPLAY_OPTIONS);
  await traceCard(page);
  await doodleOnDraft(page);
  await captureScreen(page, "canvas-draft");
  await getButton(page, "AI").click();
  await captureScreen(page, "canvas-draft-ai");
  await getButton(page, "Share photo").click();
  await waitForImage(page, "Photo preview");
  await captureScreen(page, "share-photo-draft");
  await page.goBack();
  await page.goBack();
  await captureScreen(page, "replay-card-opened");
  await getButton(page, "Drafts").click();
  await captureScreen(page, "replay-drafts");
  await getButton(page, /^Card of/).click();
  await getButton(page, "Keep").click();
  await captureScreen(page, "replay-keep");
});

test("replay: limited access", async ({ createUser, openApp }) => {
  const user = await createUser();
  const album = await user.createAlbum();
  const page = await openApp(user, {
    path: "/replay",
    permissions: { photos: "limited" },
    photoLibrary: { grantedCount: 14 },
  });
  await expect(getButton(page, /^Today's card/)).toBeVisible();
  await captureScreen(page, "replay-limited");
  await openRoute(page, `/library/${album.id}`);
  await page.getByRole("checkbox").nth(1).click();
  await page.getByRole("checkbox").nth(3).click();
  await captureScreen(page, "library-limited");
});

test("replay: limited access to no photo", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), {
    path: "/replay",
    permissions: { photos: "limited" },
    photoLibrary: { grantedCount: 0 },
  });
  await page.getByText("No photos selected").waitFor();
  await captureScreen(page, "replay-limited-empty");
});

test("replay: first use, loading, error and empty library", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), {
    path: "/replay",
    permissions: { photos: "undetermined" },
    photoLibrary: { photoCount: 0 },
  });
  await captureScreen(page, "replay-not-asked");
  const firstQuery = await page.evaluateHandle(() => {
    const query = Promise.withResolvers<void>();
    globalThis.preview.photoLibrary.interceptQuery = () => query.promise;
    return query;
  });
  await getButton(page, "Continue").click();
  await captureScreen(page, "replay-loading");
  await firstQuery.evaluate((query) => {
    globalThis.preview.photoLibrary.interceptQuery = async () => {};
    query.reject(new Error("Library unavailable"));
  });
  await captureScreen(page, "replay-error");
  await getButton(page, "Retry").click();
  await expect(page.getByText("No photos yet")).toBeVisible();
  await captureScreen(page, "replay-empty");
});

test("replay: denied access", async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: "/replay", permissions: { photos: "denied" } });
  await captureScreen(page, "replay-denied");
  await openRoute(page, "/drafts");
  await captureScreen(page, "replay-drafts-empty");
});
