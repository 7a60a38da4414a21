import { listPosters } from "@/services/api/generated";

import { expect, getButton, openRoute, test } from "../support/fixtures";
import { createPoster, selectOption, shareImage, waitForImage } from "../support/keepsakes";

test("a scrapbook made offline is shared at once and later appears under past exports", async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const album = await user.createAlbum({ photoCount: 2 });
  const page = await openApp(user, { path: `/export/${album.id}` });
  await waitForImage(page, "Collage preview");

  await page.context().setOffline(true);
  await selectOption(page, "Scrapbook");
  expect(await shareImage(page)).toMatchObject({ width: 1638, height: 2048 });
  await getButton(page, "Past exports").click();
  await expect(getButton(page, "Scrapbook, Waiting to upload")).toBeVisible();

  await page.context().setOffline(false);
  await getButton(page, /^Scrapbook, .* 2048 px$/).click();
  await waitForImage(page, "Exported image");
});

test("a poster's notification leads to a story in one tap, and the render is uploaded", async ({
  server,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, { path: "/week" });
  await expect(page.getByText("Add photos this week to get a poster on Sunday.")).toBeVisible();
  const fetchPoster = async () => (await listPosters({ client: user.api })).data.items[0]!;

  await createPoster(server, user, { photoCount: 3 });
  await openRoute(page, `/week?posterId=${(await fetchPoster()).id}`);
  await waitForImage(page, /^Poster for/);

  expect(await shareImage(page, "Share as story")).toMatchObject({ width: 1080, height: 1920 });
  await expect.poll(async () => (await fetchPoster()).image).not.toBeNull();
});
