import { screen } from "@testing-library/react-native";
import { createSignedInPhone, type TestPhone } from "@tests/support/phone";
import { pressButton } from "@tests/support/press";
import { renderScreen } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

import SharePhotoRoute from "@/app/(app)/(sheets)/share-photo/[photoId]";
import { readImageSize } from "@/rendering/image";
import { ensureDoodleLink } from "@/services/exports/doodle-link";

import { waitForImageFile } from "./fixtures";

const server = setUpTestServer();

async function openSheet(phone: TestPhone, photoId: string) {
  const router = await renderScreen(phone, { "share-photo/[photoId]": SharePhotoRoute }, `/share-photo/${photoId}`);
  await screen.findByRole("button", { name: "Share", disabled: false });
  return router;
}

async function createAlbumPhoto({ isPremium = false, width = 64, height = 48 } = {}) {
  const phone = await createSignedInPhone(server, { isPremium });
  const photoId = await phone.addPhoto((await phone.createAlbum()).id, { width, height });
  await phone.waitUntilDrained();
  return { phone, photoId, ...phone.services };
}

async function openDraftSheet() {
  const phone = await createSignedInPhone(server);
  const photoId = await phone.createDraft();
  await openSheet(phone, photoId);
  return { phone, photoId, ...phone.services };
}

function getToken(url: string): string {
  return url.split("/").at(-1)!;
}

test("a draft's doodle link opens the photo for a friend", async () => {
  const { photoId, sharing } = await openDraftSheet();
  const friend = await createSignedInPhone(server);

  await pressButton(/Send a doodle link/);
  await waitUntil(() => expect(sharing.sharedTexts).toHaveLength(1));

  expect(await friend.sync.acceptLink(getToken(sharing.sharedTexts[0]!))).toEqual({ photoId, albumId: null });
});

test("sharing a draft keeps it in the Replay album", async () => {
  const { phone, photoId, sharing } = await openDraftSheet();

  await pressButton("Share");
  await waitForImageFile(sharing.sharedImageUris);

  expect(phone.sync.findPhoto(photoId)?.album?.title).toBe("Replay");
});

test("saving a draft leaves it on the phone", async () => {
  const { phone, photoId, sharing } = await openDraftSheet();

  await pressButton("Save");
  await waitForImageFile(sharing.savedImageUris);

  expect(phone.sync.findPhoto(photoId)?.kind).toBe("draft");
});

test("a link that was turned off no longer opens", async () => {
  const { phone, photoId, feedback } = await createAlbumPhoto();
  const url = await ensureDoodleLink(phone.account, photoId);
  await openSheet(phone, photoId);

  await pressButton(/Turn off the doodle link/);
  await waitUntil(() => expect(feedback.toasts).toMatchObject([{ title: "Link turned off" }]));

  const friend = await createSignedInPhone(server);
  await expect(friend.sync.acceptLink(getToken(url))).rejects.toMatchObject({ response: { status: 404 } });
});

test("offline, the doodle link says that it needs a connection", async () => {
  const { phone, photoId, feedback } = await createAlbumPhoto();
  phone.network.setOnline(false);
  await openSheet(phone, photoId);

  await pressButton(/Send a doodle link/);

  await waitUntil(() =>
    expect(feedback.alerts).toMatchObject([{ title: "Can't reach Gridoodle. Check your connection and try again." }]),
  );
});

test("a guest gets the image only", async () => {
  const { phone, photoId } = await createAlbumPhoto();
  const guest = await createSignedInPhone(server);
  await guest.sync.acceptLink(getToken(await ensureDoodleLink(phone.account, photoId)));
  await openSheet(guest, photoId);

  await pressButton("Share");

  expect(readImageSize(await waitForImageFile(guest.services.sharing.sharedImageUris))).toEqual({
    width: 2048,
    height: 1536,
  });
  expect(screen.queryByText(/doodle link|full resolution/)).toBeNull();
});

test("Premium saves a doodled photo at the size of its original", async () => {
  const { phone, photoId, sharing } = await createAlbumPhoto({ isPremium: true, width: 2500, height: 501 });
  await phone.drawStroke(photoId);
  await openSheet(phone, photoId);

  await pressButton(/Save in full resolution/);

  expect(readImageSize(await waitForImageFile(sharing.savedImageUris))).toEqual({ width: 2500, height: 501 });
});

test("full resolution opens Premium for a free user", async () => {
  const { phone, photoId } = await createAlbumPhoto();
  const router = await openSheet(phone, photoId);

  await pressButton(/Save in full resolution/);

  await waitUntil(() => expect(router.getPathname()).toBe("/premium"));
});
