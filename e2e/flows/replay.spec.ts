import { getAlbumDoodles, listAlbums } from "@/services/api/generated";

import { expect, getButton, test } from "../support/fixtures";
import { doodleOnDraft, REPLAY_OPTIONS, SMALL_LIBRARY, traceCard, turnDial } from "../support/replay";

test("a user turns the dial, traces the card, doodles, keeps and shares", async ({ createUser, openApp }) => {
  const user = await createUser();
  const getAlbums = async () => (await listAlbums({ client: user.api })).data.items;
  const page = await openApp(user, {
    ...REPLAY_OPTIONS,
    photoLibrary: { ...SMALL_LIBRARY, newestTime: Date.parse("2025-10-20T12:00Z") },
  });
  await expect(page.getByRole("slider", { name: "Month" })).toHaveAttribute(
    "aria-valuetext",
    /^October 2025, \d+ photos$/,
  );

  await turnDial(page, 3);
  await expect(getButton(page, /^Photo from July \d+, 2025$/)).toBeVisible();

  await traceCard(page, 0, 0.5);
  await traceCard(page, 0.45, 1);
  await doodleOnDraft(page);
  expect(await getAlbums()).toEqual([]);

  await getButton(page, "Keep").click();
  await getButton(page, /^Replay.*Only you$/).click();
  await expect.poll(getAlbums).toMatchObject([{ title: "Replay", photos: [{ source: "card" }] }]);
  const path = { albumId: (await getAlbums())[0]!.id };
  await expect
    .poll(async () => (await getAlbumDoodles({ client: user.api, path })).data.items)
    .toMatchObject([{ data: { type: "stroke" } }]);

  await getButton(page, "Share photo").click();
  await getButton(page, "Share").click();
  await expect.poll(() => page.evaluate(() => globalThis.preview.sharing.sharedImageUris.length)).toBe(1);
});

test("a user swipes to the next photo and imports the one on screen", async ({ createUser, openApp }) => {
  const user = await createUser();
  const assets = [3, 2, 1].map((day) => ({
    id: `asset-${day}`,
    creationTime: Date.UTC(2025, 6, day, 12),
    isInCloud: true,
  }));
  const page = await openApp(user, { ...REPLAY_OPTIONS, photoLibrary: { assets } });
  await getButton(page, "Photo from July 2, 2025").click();
  await expect(page.getByRole("heading", { name: "July 2, 2025" })).toBeVisible();
  await expect(async () => {
    await page.mouse.move(195, 400);
    await page.mouse.wheel(390, 0);
    await expect(page.getByRole("heading", { name: "July 1, 2025" })).toBeVisible({ timeout: 2000 });
  }).toPass();

  await getButton(page, "Import").click();
  await expect(getButton(page, "Share photo")).toBeVisible();
  expect(await page.evaluate(() => globalThis.preview.photoLibrary.downloadedAssetIds)).toEqual(["asset-1"]);
});
