import { createDoodleLink } from "@/services/api/generated";

import {
  type CanvasPoint,
  drawStroke,
  expectDoodleCount,
  getCanvas,
  pinchCanvas,
  startStroke,
} from "../support/canvas";
import { captureScreen, captureTransientState } from "../support/capture";
import { expect, getButton, openRoute, signIn, test } from "../support/fixtures";
import { abortRequest, deferRequests, PHOTO_URL_PATTERN } from "../support/requests";

const CROWN: CanvasPoint[] = [
  [0.36, 0.4],
  [0.32, 0.3],
  [0.42, 0.35],
  [0.5, 0.27],
  [0.58, 0.35],
  [0.68, 0.3],
  [0.64, 0.4],
  [0.36, 0.4],
];
const ARC: CanvasPoint[] = [
  [0.15, 0.45],
  [0.25, 0.36],
  [0.4, 0.32],
  [0.6, 0.32],
  [0.75, 0.36],
  [0.85, 0.45],
];
const CURL = Array.from({ length: 24 }, (_, index): CanvasPoint => [
  0.12 + index * 0.01 + Math.cos(index / 2) * 0.05,
  0.52 + Math.sin(index / 2) * 0.04,
]);

test("canvas of a free user", async ({ createUser, openApp }) => {
  const mia = await createUser({ name: "Mia" });
  const jun = await createUser({ name: "Jun" });
  const album = await mia.createAlbum({ photoCount: 3, members: [jun] });
  const path = `/photos/${album.photos[0]!.id}`;
  const [page, friendPage] = await Promise.all([openApp(mia, { path }), openApp(jun, { path })]);
  await drawStroke(page, CROWN, 5);
  await getButton(page, "Text").click();
  await page.getByRole("textbox").fill("good boy!");
  await captureScreen(page, "canvas-text");
  await page.getByRole("radio", { name: "Marker" }).click();
  await page.getByRole("radio", { name: "Pink" }).click();
  await page.getByRole("switch", { name: "Background" }).click();
  await page.getByRole("textbox").fill("We walked all day and ate far too many croissants. ".repeat(4));
  await captureScreen(page, "canvas-text-too-long");
  await page.getByRole("textbox").fill("good boy!");
  await getButton(page, "Done").click();
  await startStroke(page, [
    [0.5, 0.5],
    [0.5, 0.66],
  ]);
  await captureTransientState(page, "canvas-dragging");
  await page.mouse.up();
  await captureScreen(page, "canvas-own-selection");
  await getButton(page, "Done").click();

  await friendPage.getByRole("radio", { name: "Sky blue" }).click();
  await startStroke(friendPage, CURL, 1);
  await expect(page.getByLabel("Jun is drawing")).toBeVisible();
  await captureTransientState(page, "canvas-live-stroke");
  await friendPage.mouse.up();
  await expectDoodleCount(page, 3);
  await captureScreen(page, "canvas");
  await getButton(page, /^Pen width/).click();
  await captureScreen(page, "canvas-pen-width");
  await page.getByRole("radio", { name: "Medium" }).click();
  await drawStroke(page, [CURL[4]!]);
  await captureScreen(page, "canvas-friend-selection");
  await getButton(page, "Select").click();
  await page.context().setOffline(true);
  await captureScreen(page, "canvas-offline");
});

test("zoom, playback and crop", async ({ createUser, openApp }) => {
  const mia = await createUser({ name: "Mia" });
  const album = await mia.createAlbum({ photoCount: 1 });
  const page = await openApp(mia, { path: `/photos/${album.photos[0]!.id}` });
  await drawStroke(page, CROWN);
  await drawStroke(page, CURL, 1);
  await pinchCanvas(page, [0.3, 0.45], 3);
  await expect(getButton(page, "Show the whole photo")).toBeVisible();
  await expectDoodleCount(page, 2);
  await captureScreen(page, "canvas-zoomed");
  await getButton(page, "Show the whole photo").click();
  await getButton(page, "Play the doodles").click();
  await captureTransientState(page, "canvas-playing");
  await openRoute(page, `/crop/${album.photos[0]!.id}`);
  await captureScreen(page, "canvas-crop");
  await openRoute(page, "/photos/unknown");
  await captureScreen(page, "canvas-unavailable");
});

test("canvas of a Premium user", async ({ createUser, openApp }) => {
  const mia = await createUser({ name: "Mia", isPremium: true });
  const album = await mia.createAlbum({ photoCount: 2 });
  const page = await openApp(mia, { path: `/photos/${album.photos[1]!.id}` });
  await getButton(page, "More colours").click();
  await captureScreen(page, "canvas-palette");
  await page.getByRole("radio", { name: "Lime" }).click();
  await getButton(page, "Emoji").click();
  await captureScreen(page, "canvas-emoji");
  await getButton(page, "smiling face with hearts").click();
  await drawStroke(page, [
    [0.5, 0.5],
    [0.2, 0.62],
  ]);
  await getButton(page, "Sticker").click();
  await captureScreen(page, "canvas-stickers");
  await page.getByRole("radio", { name: "Bubbles" }).click();
  await captureScreen(page, "canvas-stickers-bubbles");
  await getButton(page, "wow bubble").click();
  await drawStroke(page, [
    [0.5, 0.5],
    [0.78, 0.62],
  ]);
  await getButton(page, "AI").click();
  await captureScreen(page, "canvas-ai");

  await page.route("**/ai/jobs", abortRequest);
  await drawStroke(page, ARC);
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen(page, "canvas-ai-failed");
  await page.unrouteAll();
  const releaseRequests = await deferRequests(page, "**/ai/jobs", (route) => route.continue());
  await getButton(page, "Try again").click();
  await captureScreen(page, "canvas-ai-waiting");
  releaseRequests();
  await expect(page.getByText("Idea 1 of 3")).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, "canvas-ai-ideas");
  await getButton(page, "Add to photo").click();
  await page.context().setOffline(true);
  await getButton(page, /^AI/).click();
  await captureScreen(page, "canvas-ai-offline");
});

test("canvas with three viewers", async ({ createUser, openApp }) => {
  const mia = await createUser({ name: "Mia" });
  const members = await Promise.all(["Jun", "Sam"].map((name) => createUser({ name })));
  const album = await mia.createAlbum({ photoCount: 3, members });
  const path = `/photos/${album.photos[2]!.id}`;
  const [page] = await Promise.all([mia, ...members].map((user) => openApp(user, { path })));
  await page!.getByRole("img", { name: /^Mia, / }).waitFor();
  await captureScreen(page!, "canvas-many-viewers");
});

test("canvas of a link guest", async ({ createUser, openApp }) => {
  const mia = await createUser({ name: "Mia" });
  const album = await mia.createAlbum({ photoCount: 3 });
  const { data: link } = await createDoodleLink({ client: mia.api, path: { photoId: album.photos[2]!.id } });
  const page = await openApp(await createUser({ name: "Sam" }), { path: `/d/${link.token}` });
  await expect(getCanvas(page)).toBeVisible();
  await captureScreen(page, "canvas-shared");
});

test("canvas whose photo is slow and then fails", async ({ createUser, openApp }) => {
  const mia = await createUser({ name: "Mia" });
  const album = await mia.createAlbum({ photoCount: 1 });
  const page = await openApp(mia, { isSignedOut: true });
  const releaseRequests = await deferRequests(page, PHOTO_URL_PATTERN);
  await signIn(page);
  await page.getByText(album.title).waitFor();
  await openRoute(page, `/photos/${album.photos[0]!.id}`);
  await captureScreen(page, "canvas-loading");
  releaseRequests();
  await page.getByText("Couldn't load this photo").waitFor();
  await captureScreen(page, "canvas-photo-error");
  await getButton(page, "Share photo").click();
  await page.getByText("Couldn't load the photo.").waitFor();
  await captureScreen(page, "share-photo-error");
});

// Overriding a worker fixture starts another worker, so moving the clock purges no album of another test.
const testWithOwnServer = test.extend({ server: [({ server }, provide) => provide(server), { scope: "worker" }] });

testWithOwnServer("canvas of an archived album", async ({ createUser, openApp, server }) => {
  const mia = await createUser({ name: "Mia" });
  const album = await mia.createAlbum({ photoCount: 1 });
  for (const dayCount of [39, 47]) {
    await server.callDevRoute("/dev/clock", { now: new Date(Date.parse(album.createdAt) + dayCount * 86_400_000) });
    await server.callDevRoute("/dev/jobs/run", {});
  }
  const page = await openApp(mia, { path: `/photos/${album.photos[0]!.id}` });
  await expect(page.getByText("Archived. Edit with Premium.")).toBeVisible();
  await expect(page.getByText("No doodles here yet")).toBeVisible();
  await captureScreen(page, "canvas-read-only");
  await openRoute(page, `/albums/${album.id}`);
  await captureScreen(page, "editor-read-only");
});
