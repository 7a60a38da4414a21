import { setUpTestServer } from "@tests/support/server";
import { createSharedAlbum } from "@tests/support/shared-album";
import { waitUntil } from "@tests/support/wait-until";

import { getAlbum } from "@/services/api/generated";

const server = setUpTestServer();

const fetchServerPhotos = async (phone, albumId) =>
  (await getAlbum({ client: phone.account.api, path: { albumId } })).data.photos;

async function removeUnsentPhoto() {
  const { owner: phone, album } = await createSharedAlbum(server, 0);
  phone.network.setOnline(false);
  const photoId = await phone.addPhoto(album.id);
  const itemId = await phone.drawStroke(photoId);
  const { photo } = phone.sync.findPhoto(photoId);
  await phone.sync.removePhoto(photoId);
  phone.network.setOnline(true);
  await phone.waitUntilDrained();
  return { phone, albumId: album.id, photo, itemId };
}

test("a photo that is removed before its upload never leaves the phone", async () => {
  const { phone, photo } = await removeUnsentPhoto();

  const photoRequests = phone.network.requests.filter(({ path }) => path.startsWith("/photos"));
  expect(photoRequests.map(({ method }) => method)).toEqual(["DELETE"]);
  expect(phone.network.socketUrls).toEqual([]);
  expect(phone.sync.findPhoto(photo.id)).toBeNull();
  expect(phone.sync.getStatus().refusedOperations).toEqual([]);
});

test("Undo uploads a removed photo with its original and doodles", async () => {
  const { phone, albumId, photo, itemId } = await removeUnsentPhoto();

  await phone.sync.restorePhoto(albumId, photo);
  await phone.waitUntilDrained();

  expect(await fetchServerPhotos(phone, albumId)).toMatchObject([{ id: photo.id, originalKey: expect.any(String) }]);
  expect(await phone.fetchServerItemIds(albumId)).toEqual([itemId]);
});

test("the next launch deletes the operations and files of a removed photo", async () => {
  const { phone } = await removeUnsentPhoto();

  await phone.restart();

  expect(phone.sync.getState().outbox).toEqual([]);
  expect(await phone.listPendingFiles()).toEqual([]);
});

test("a photo whose upload response was lost is removed on the server too", async () => {
  const { owner: phone, album } = await createSharedAlbum(server, 0);
  phone.network.interceptRequest = async ({ path }, send) => {
    const response = await send();
    if (path === "/photos") {
      phone.network.setOnline(false);
    }
    return response;
  };
  const photoId = await phone.addPhoto(album.id);
  await waitUntil(() => expect(phone.sync.getStatus().isOffline).toBe(true));

  await phone.sync.removePhoto(photoId);
  await phone.restart();
  phone.network.setOnline(true);
  await phone.waitUntilDrained();

  expect(await fetchServerPhotos(phone, album.id)).toEqual([]);
});

test("a photo that is removed during its upload ends removed", async () => {
  const { owner: phone, album } = await createSharedAlbum(server, 0);
  const releaseRequests = phone.network.holdRequests(/^\/photos$/);
  const photoId = await phone.addPhoto(album.id);
  await waitUntil(() => expect(phone.sync.findPhoto(photoId).photo.upload.status).toBe("uploading"));

  await phone.sync.removePhoto(photoId);
  releaseRequests();

  await waitUntil(() => expect(phone.sync.getState().outbox).toEqual([]));
  expect(await fetchServerPhotos(phone, album.id)).toEqual([]);
});

test("a photo that the owner removes and restores gets its original, although its phone restarted between", async () => {
  const { owner, friend, album } = await createSharedAlbum(server, 0);
  friend.network.failRequests(/\/original$/);
  const photoId = await friend.addPhoto(album.id);
  await friend.sync.waitUntilSynced(photoId);
  await owner.sync.refreshAlbums();
  const { photo } = owner.sync.findPhoto(photoId);
  await owner.sync.removePhoto(photoId);
  await owner.waitUntilDrained();
  await friend.sync.refreshAlbums();

  friend.network.resetInterceptor();
  await friend.restart();
  await friend.waitUntilDrained();
  await owner.sync.restorePhoto(album.id, photo);
  await owner.waitUntilDrained();

  expect(await fetchServerPhotos(owner, album.id)).toMatchObject([{ originalKey: expect.any(String) }]);
});
