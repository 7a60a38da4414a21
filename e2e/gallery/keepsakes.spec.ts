import { mkdir, writeFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import type { DevServer } from "@tests/support/dev-server";

import { acceptLink, createDoodleLink, listPosters } from "@/services/api/generated";
import { formatWeek } from "@/utils/date-range";

import { captureScreen } from "../support/capture";
import { answerDialog, expect, getButton, openRoute, signIn, test } from "../support/fixtures";
import {
  CAPTION_TEXT,
  createPoster,
  HEART_STROKE,
  selectOption,
  sendDoodles,
  shareImage,
  waitForImage,
} from "../support/keepsakes";
import { deferRequests, PHOTO_URL_PATTERN } from "../support/requests";
import { signInUser } from "../support/users";

const ALBUMS = [
  { photoCount: 2, title: "رحلة إلى باريس مع الأصدقاء" },
  { photoCount: 3, title: "Best. Day. Ever. 🎉👩‍👩‍👧" },
  { photoCount: 4, title: "Paris weekend" },
  { photoCount: 9, title: "The summer when everybody came to Lisbon" },
  { photoCount: 16, title: "W".repeat(40) },
];

async function writeSharedImage(page: Page, name: string, buttonName?: string): Promise<void> {
  await mkdir("screenshots/keepsakes", { recursive: true });
  await writeFile(`screenshots/keepsakes/${name}.jpg`, (await shareImage(page, buttonName)).content);
}

async function createFullAlbum(server: DevServer, { photoCount = 4, title = "Paris weekend", isPremium = false } = {}) {
  const owner = await signInUser(server, { isPremium });
  const friends = await Promise.all(
    ["Jun Park", "Sam", "Maximiliana-Wilhelmina"].map((name) => signInUser(server, { name })),
  );
  const album = await owner.createAlbum({ title, members: friends });
  const photoIds: string[] = [];
  for (let index = 0; index < photoCount; index++) {
    const author = [owner, ...friends][index % 4]!;
    const { id: photoId } = await author.addPhoto(album.id, photoCount + 19 + index * 7);
    photoIds.push(photoId);
    if (index % 3 === 0) {
      await sendDoodles(server, author, { albumId: album.id, photoId }, index % 2 ? [CAPTION_TEXT] : [HEART_STROKE]);
    }
  }
  return { owner, albumId: album.id, photoIds };
}

for (const options of ALBUMS) {
  test(`exports of ${options.photoCount} photos`, async ({ server, openApp }) => {
    const { owner, albumId } = await createFullAlbum(server, options);
    const page = await openApp(owner, { path: `/export/${albumId}` });

    await writeSharedImage(page, `collage-${options.photoCount}`);
    await selectOption(page, "Photo");
    await writeSharedImage(page, `photo-${options.photoCount}`);
    await selectOption(page, "Scrapbook");
    for (const theme of ["Cream", "Mint", "Midnight"]) {
      await selectOption(page, theme);
      await writeSharedImage(page, `scrapbook-${options.photoCount}-${theme.toLowerCase()}`);
    }
  });
}

test("posters of each photo count", async ({ server, createUser, openApp }) => {
  test.slow();
  const photoCounts = [1, 2, 3, 6, 12, 40];
  const user = await createUser();
  for (const [index, photoCount] of photoCounts.entries()) {
    await createPoster(server, user, { photoCount, weeksAgo: index + 1, firstSampleIndex: 25 - (photoCount % 9) });
  }
  const { data: posters } = await listPosters({ client: user.api });
  const page = await openApp(user);

  for (const [index, poster] of posters.items.entries()) {
    await openRoute(page, `/week?posterId=${poster.id}`);
    await waitForImage(page, `Poster for ${formatWeek(poster.weekStart)}`);
    await writeSharedImage(page, `poster-${photoCounts[index]}`, "Share as story");
  }
});

test("export screen and past exports", async ({ server, openApp }) => {
  const { owner, albumId } = await createFullAlbum(server);
  const page = await openApp(owner, { path: `/albums/${albumId}/exports`, permissions: { savePhotos: "denied" } });
  await expect(page.getByText("No exports yet")).toBeVisible();
  await captureScreen(page, "past-exports-empty");

  await openRoute(page, `/export/${albumId}`);
  await waitForImage(page, "Collage preview");
  await captureScreen(page, "export-collage");
  await shareImage(page);
  await getButton(page, "Save").click();
  await captureScreen(page, "export-save-denied");
  await answerDialog(page, "Cancel");

  await selectOption(page, "Photo");
  await shareImage(page);
  await expect(getButton(page, /Send link/)).toBeVisible();
  await captureScreen(page, "export-photo");

  await selectOption(page, "Scrapbook");
  await waitForImage(page, "Scrapbook preview");
  await captureScreen(page, "export-scrapbook");

  await getButton(page, "Past exports").click();
  await expect(getButton(page, /^Photo, .* px$/)).toBeVisible();
  await getButton(page, /^Collage, .* px$/).click();
  await waitForImage(page, "Exported image");
  await captureScreen(page, "past-export");

  await page.context().setOffline(true);
  await openRoute(page, `/export/${albumId}`);
  await selectOption(page, "Scrapbook");
  await selectOption(page, "Midnight");
  await shareImage(page);
  await captureScreen(page, "export-offline");
  await getButton(page, "Past exports").click();
  await expect(getButton(page, "Scrapbook, Waiting to upload")).toBeVisible();
  await captureScreen(page, "past-exports-offline");
});

test("past exports that are slow and then fail", async ({ createUser, openApp }) => {
  const user = await createUser();
  const album = await user.createAlbum({ photoCount: 2 });
  const page = await openApp(user);
  const releaseRequests = await deferRequests(page, "**/exports");
  await openRoute(page, `/albums/${album.id}/exports`);
  await captureScreen(page, "past-exports-loading");
  releaseRequests();
  await page.getByText("Couldn't load the exports").waitFor();
  await captureScreen(page, "past-exports-error");
  await openRoute(page, `/exports/unknown?albumId=${album.id}`);
  await page.getByText("This export isn't available").waitFor();
  await captureScreen(page, "past-export-unavailable");
});

test("an export whose photos are slow and then fail", async ({ createUser, openApp }) => {
  const user = await createUser();
  const album = await user.createAlbum({ photoCount: 4 });
  const page = await openApp(user, { isSignedOut: true });
  const releaseRequests = await deferRequests(page, PHOTO_URL_PATTERN);
  await signIn(page);
  await page.getByText(album.title).waitFor();
  await openRoute(page, `/export/${album.id}`);
  await captureScreen(page, "export-preview-loading");
  releaseRequests();
  await page.getByText("Couldn't load the photos").waitFor();
  await captureScreen(page, "export-preview-error");
});

test("export screen with Premium, in progress and without photos", async ({ server, createUser, openApp }) => {
  const { owner, albumId } = await createFullAlbum(server, { photoCount: 9, isPremium: true });
  const page = await openApp(owner);
  // The screen's preview is drawn from thumbnails, and the export waits for these downloads.
  await deferRequests(page, /preview[^/]*\.jpg/);
  await openRoute(page, `/export/${albumId}`);
  await waitForImage(page, "Collage preview");
  await captureScreen(page, "export-premium");

  await getButton(page, "Save").click();
  await expect(page.getByRole("progressbar", { name: "Exporting" })).toBeVisible();
  await captureScreen(page, "export-progress");

  const user = await createUser();
  const album = await user.createAlbum({ photoCount: 5 });
  const incompletePage = await openApp(user, { path: `/export/${album.id}` });
  await expect(incompletePage.getByText("4 more to fill the grid")).toBeVisible();
  await captureScreen(incompletePage, "export-incomplete");
  await openRoute(incompletePage, `/export/${albumId}`);
  await expect(incompletePage.getByText("This album isn't available")).toBeVisible();
  await captureScreen(incompletePage, "export-unavailable");
});

test("share photo sheet", async ({ server, createUser, openApp }) => {
  const { owner, albumId, photoIds } = await createFullAlbum(server, { photoCount: 2 });
  const page = await openApp(owner, { path: `/albums/${albumId}` });
  await openRoute(page, `/share-photo/${photoIds[0]}`);
  await waitForImage(page, "Photo preview");
  await captureScreen(page, "share-photo");

  const guest = await createUser({ name: "Noor" });
  const { data: link } = await createDoodleLink({ client: owner.api, path: { photoId: photoIds[0]! } });
  await acceptLink({ client: guest.api, body: { token: link.token } });
  const guestPage = await openApp(guest, { path: `/share-photo/${photoIds[0]}` });
  await waitForImage(guestPage, "Photo preview");
  await captureScreen(guestPage, "share-photo-guest");
  await guestPage.goBack();
  await captureScreen(guestPage, "albums-shared-photo-only");
  await expect(getButton(guestPage, "Scan a code")).toBeInViewport({ ratio: 1 });
});

test("this week", async ({ server, createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  const releaseRequests = await deferRequests(page, "**/posters*");
  await openRoute(page, "/week");
  await captureScreen(page, "week-loading");

  releaseRequests();
  await expect(page.getByText("Couldn't load your week")).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, "week-error");

  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await expect(page.getByText("Add photos this week to get a poster on Sunday.")).toBeVisible();
  await captureScreen(page, "week-empty");

  await createPoster(server, user, { photoCount: 2, weeksAgo: 2 });
  await createPoster(server, user, { photoCount: 6, firstSampleIndex: 19 });
  await openRoute(page, "/");
  await openRoute(page, "/week");
  await waitForImage(page, /^Poster for/);
  await captureScreen(page, "week-poster");

  await page.context().setOffline(true);
  await captureScreen(page, "week-offline");
  await getButton(page, "Earlier week").click();
  await expect(page.getByText("Couldn't load the poster")).toBeVisible();
  await captureScreen(page, "week-poster-error");
});
