import { createDoodleLink, deleteAccount } from "@/services/api/generated";

import { drawStroke, expectDoodleCount } from "../support/canvas";
import { answerDialog, expect, getButton, openRoute, signIn, test } from "../support/fixtures";
import { addLibraryPhotos, createPlainPhoto, getPhotoCell, longPressPhotoCell } from "../support/photos";

const LINE = [
  [0.3, 0.5],
  [0.7, 0.5],
] as const;

test("a photo and a stroke made offline survive a restart and merge with four friends' photos", async ({
  createUser,
  openApp,
  server,
}) => {
  const mia = await createUser();
  const friends = await Promise.all(["Jun", "Sam", "Kai", "Noor"].map((name) => createUser({ name })));
  const album = await mia.createAlbum({ members: friends });
  const page = await openApp(mia, { path: `/albums/${album.id}` });
  await page.getByText("5 members").waitFor();

  // Only the API is blocked, because the restart has to load the preview's bundle again.
  let isApiReachable = false;
  await page.route(`${server.url}/**`, (route) => (isApiReachable ? route.continue() : route.abort()));
  await addLibraryPhotos(page, [await createPlainPhoto(page)]);
  await getPhotoCell(page, 1).click();
  await drawStroke(page, LINE);
  await getButton(page, "Back").click();
  await page.getByText("You're offline. 2 changes will sync later.").last().waitFor();
  await Promise.all(friends.map((friend, index) => friend.addPhoto(album.id, index)));

  await page.reload();
  await expect(getButton(page, /^Photo \d, 1 doodle, not uploaded yet/)).toBeVisible();
  isApiReachable = true;
  await page.evaluate(() => dispatchEvent(new Event("online")));

  await expect
    .poll(async () => (await friends[0]!.getAlbum(album.id)).photos.map((photo) => photo.doodleCount))
    .toEqual([0, 0, 0, 0, 1]);
  await expect(getButton(page, "Photo 5, 1 doodle")).toBeVisible();
});

test("a doodle link opened while signed out leads to the photo after sign-in", async ({ createUser, openApp }) => {
  const mia = await createUser();
  const album = await mia.createAlbum({ title: "Private title", photoCount: 2 });
  const { data: link } = await createDoodleLink({ client: mia.api, path: { photoId: album.photos[0]!.id } });
  const page = await openApp(await createUser({ name: "Jun" }), { path: `/d/${link.token}`, isSignedOut: true });

  await signIn(page);
  await expectDoodleCount(page, 0);
  await drawStroke(page, LINE);
  await expect.poll(async () => (await mia.getAlbum(album.id)).photos[0]!.doodleCount).toBe(1);

  await getButton(page, "Back").click();
  await expect(getButton(page, "Photo from Mia")).toBeVisible();
  await expect(page.getByText("Private title")).toHaveCount(0);
});

test("a subscriber whose plan lapses is offered Premium again and gets it back", async ({
  createUser,
  openApp,
  server,
}) => {
  const mia = await createUser({ isPremium: true });
  const page = await openApp(mia, { path: "/settings" });
  await page.getByText("Premium · 10 AI doodles left").waitFor();

  await server.callDevRoute("/dev/premium", { subject: mia.login.subject, days: -1 });
  await page.evaluate(() => dispatchEvent(new Event("focus")));
  await page.getByText("Free plan · See Premium").click();
  await expect(page.getByText(/^Your plan ended on/)).toBeVisible();
  await getButton(page, "Get Premium").click();
  await expect(page.getByText("You have Premium")).toBeVisible();
});

test("when the owner deletes their account, the next member becomes the owner and can rearrange, rename and delete", async ({
  createUser,
  openApp,
}) => {
  const [mia, jun] = [await createUser(), await createUser({ name: "Jun" })];
  const album = await mia.createAlbum({ photoCount: 1, members: [jun] });
  const photoIds = [(await jun.addPhoto(album.id, 1)).id, (await jun.addPhoto(album.id, 2)).id];
  const page = await openApp(jun);
  await openRoute(page, `/albums/${album.id}`);
  await page.getByText("3/16", { exact: true }).waitFor();

  await deleteAccount({ client: mia.api });
  await page.getByText("Just you so far").waitFor();

  await longPressPhotoCell(page, 1, 2);
  await expect
    .poll(async () => (await jun.getAlbum(album.id)).photos.map(({ id }) => id))
    .toEqual(photoIds.toReversed());

  await getButton(page, "Album options").click();
  await getButton(page, "Rename").click();
  await page.getByLabel("Title").fill("Mine now");
  await getButton(page, "Save").click();
  await expect.poll(async () => (await jun.getAlbum(album.id)).title).toBe("Mine now");

  await getButton(page, "Album options").click();
  await getButton(page, "Delete album").click();
  await answerDialog(page, "Delete album");
  await expect(page.getByText("No albums yet")).toBeVisible();
});
