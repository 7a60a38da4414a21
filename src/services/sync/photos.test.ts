import { createFileUri, createJpeg, createPhotoUri, readFileUri, skiaImageConverter } from "@tests/support/images";
import { createSignedInPhone } from "@tests/support/phone";
import { setUpTestServer } from "@tests/support/server";
import { createSharedAlbum } from "@tests/support/shared-album";
import { waitUntil } from "@tests/support/wait-until";

import { getErrorMessage } from "@/services/api/error-messages";
import { listExports, removeMember } from "@/services/api/generated";

const server = setUpTestServer();

test("of two offline 16th photos one is accepted, and the other moves to a new album with its doodles", async () => {
  const { owner, friend, album } = await createSharedAlbum(server, 15);
  owner.network.setOnline(false);
  friend.network.setOnline(false);
  await owner.addPhoto(album.id);
  const photoId = await friend.addPhoto(album.id);
  const itemId = await friend.drawStroke(photoId);
  owner.network.setOnline(true);
  await owner.waitUntilDrained();

  friend.network.setOnline(true);
  await friend.waitUntilDrained();
  await friend.restart();
  const [refusal] = friend.sync.getStatus().refusedOperations;
  expect(refusal).toMatchObject({ subject: "photo", photo: { id: photoId } });
  expect(getErrorMessage(refusal)).toBe("Album is full (16 photos).");
  expect(friend.getItemIds(photoId)).toEqual([itemId]);

  const newAlbumId = await friend.sync.createAlbum("Lisbon 2");
  await friend.sync.moveToAlbum(photoId, newAlbumId);
  await friend.waitUntilDrained();

  expect(friend.sync.getAlbum(newAlbumId).photos).toMatchObject([{ id: photoId, upload: { status: "done" } }]);
  expect(await friend.fetchServerItemIds(newAlbumId)).toEqual([itemId]);
  expect(friend.sync.getStatus().refusedOperations).toEqual([]);
});

test("a 17th photo is refused on the phone and queues nothing", async () => {
  const phone = await createSignedInPhone(server);
  phone.network.setOnline(false);
  const albumId = await phone.sync.createAlbum("Lisbon");
  for (let index = 0; index < 16; index++) {
    await phone.addPhoto(albumId);
  }

  await expect(phone.addPhoto(albumId)).rejects.toMatchObject({ code: "album_full" });
  expect(phone.sync.getStatus().pendingCount).toBe(17);
});

test("a captured photo whose album is gone is listed as refused after a restart", async () => {
  const phone = await createSignedInPhone(server);
  const { id: albumId } = await phone.createAlbum();
  await phone.sync.deleteAlbum(albumId);

  const id = await phone.sync.addCapturedPhoto({ albumId, sourceUri: createPhotoUri(), source: "camera" });
  await phone.restart();

  expect(phone.sync.getStatus().refusedOperations).toMatchObject([{ code: "album_not_found", photo: { id } }]);
});

test("a captured photo whose album has become read-only is kept as refused", async () => {
  const phone = await createSignedInPhone(server);
  const { id: albumId } = await phone.createAlbum();
  await phone.sync.saveAlbum({ ...phone.sync.getState().albums.get(albumId), state: "originalsPurged" });

  const id = await phone.sync.addCapturedPhoto({ albumId, sourceUri: createPhotoUri(), source: "camera" });

  expect(phone.sync.getStatus().refusedOperations).toMatchObject([{ code: "album_read_only", photo: { id } }]);
});

test("the photo of a refused album is kept with its doodles", async () => {
  const phone = await createSignedInPhone(server);
  phone.network.interceptRequest = async ({ path }, send) =>
    path === "/albums" ? Response.json({ code: "invalid_title", message: "" }, { status: 422 }) : send();
  phone.network.setOnline(false);
  const photoId = await phone.addPhoto(await phone.sync.createAlbum("Lisbon"));
  const itemId = await phone.drawStroke(photoId);

  phone.network.setOnline(true);
  await phone.waitUntilDrained();

  expect(phone.sync.getStatus().refusedOperations).toMatchObject([{ subject: "album" }, { photo: { id: photoId } }]);
  expect(phone.getItemIds(photoId)).toEqual([itemId]);
});

test("HEIC bytes are converted to JPEG before they are stored or uploaded", async () => {
  const heicUri = createFileUri(new TextEncoder().encode("\0\0\0\x18ftypheic\0\0\0\0mif1heic"));
  // Simulates the phone's HEIC decoder, which Skia lacks.
  const convertToJpeg = (uri, options) =>
    skiaImageConverter.convertToJpeg(uri === heicUri ? createPhotoUri() : uri, options);
  const phone = await createSignedInPhone(server, { imageConverter: { convertToJpeg } });
  const album = await phone.createAlbum();

  const photoId = await phone.sync.addPhoto({ albumId: album.id, sourceUri: heicUri, source: "library" });
  await phone.waitUntilDrained();

  const { thumbnail, preview, original } = phone.sync.findPhoto(photoId).photo;
  for (const image of [thumbnail, preview, original]) {
    const content = await readFileUri(phone.account.images.getCachedUri(image));
    expect(Array.from(content.subarray(0, 3))).toEqual([0xff, 0xd8, 0xff]);
  }
  expect(phone.sync.getStatus().refusedOperations).toEqual([]);
});

test("a text file gives a specific error and leaves no photo or file", async () => {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum();
  const sourceUri = createFileUri(new TextEncoder().encode("not an image"));

  const error = await phone.sync
    .addPhoto({ albumId: album.id, sourceUri, source: "library" })
    .catch((reason) => reason);

  expect(getErrorMessage(error)).toBe("That file isn't a photo we can open. Try another one.");
  expect(phone.sync.getAlbum(album.id).photoCount).toBe(0);
  expect(await phone.listPendingFiles()).toEqual([]);
});

test("a 3000×750 photo gets a 2048×512 preview", async () => {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum();

  const photoId = await phone.addPhoto(album.id, { width: 3000, height: 750 });
  await phone.waitUntilDrained();

  expect(phone.sync.findPhoto(photoId).photo).toMatchObject({ width: 2048, height: 512 });
});

test("an upload whose response is lost is repeated and adds one photo", async () => {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum();
  const loseResponse = jest.fn().mockRejectedValueOnce(new TypeError("fetch failed"));
  phone.network.interceptRequest = async ({ path }, send) => {
    const response = await send();
    await (path === "/photos" && loseResponse());
    return response;
  };

  await phone.addPhoto(album.id);
  await phone.waitUntilDrained();

  expect(loseResponse).toHaveBeenCalledTimes(2);
  expect(phone.sync.getAlbum(album.id).photoCount).toBe(1);
});

test("a refused photo whose ID the server knows reaches another album after one move", async () => {
  const { owner, friend, album } = await createSharedAlbum(server, 0);
  const path = { albumId: album.id, userId: friend.account.userId };
  friend.network.interceptRequest = async (request, send) => {
    const response = await send();
    if (request.path === "/photos") {
      friend.network.resetInterceptor();
      await removeMember({ client: owner.account.api, path });
      throw new TypeError("fetch failed");
    }
    return response;
  };
  const photoId = await friend.addPhoto(album.id);
  const itemId = await friend.drawStroke(photoId);
  await friend.waitUntilDrained();
  const newAlbum = await friend.createAlbum();

  await friend.sync.moveToAlbum(photoId, newAlbum.id);
  await friend.waitUntilDrained();

  expect(friend.sync.getStatus().refusedOperations).toEqual([]);
  expect(friend.sync.getAlbum(newAlbum.id).photoCount).toBe(1);
  expect(await friend.fetchServerItemIds(newAlbum.id)).toEqual([itemId]);
});

test("a photo shows its upload progress", async () => {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum();
  const releaseRequests = phone.network.holdRequests(/^\/photos$/);

  const photoId = await phone.addPhoto(album.id);

  await waitUntil(() =>
    expect(phone.sync.findPhoto(photoId).photo.upload).toEqual({ status: "uploading", progress: 0.5 }),
  );
  releaseRequests();
  await phone.waitUntilDrained();
});

test("an uploaded photo's files move to the cache", async () => {
  const phone = await createSignedInPhone(server);
  const photoId = await phone.addPhoto((await phone.createAlbum()).id);
  const getPreview = () => phone.sync.findPhoto(photoId).photo.preview;
  const pendingPreview = getPreview();

  await phone.waitUntilDrained();
  phone.network.setOnline(false);

  await waitUntil(async () => expect(await phone.listPendingFiles()).toEqual([]));
  expect(await phone.account.images.getFile(pendingPreview)).toBe(await phone.account.images.getFile(getPreview()));
});

test("a stalled original delays no doodle", async () => {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum();
  const releaseRequests = phone.network.holdRequests(/\/original$/);

  const photoId = await phone.addPhoto(album.id);
  const itemId = await phone.drawStroke(photoId);
  await phone.sync.waitUntilSynced(photoId);

  expect(await phone.fetchServerItemIds(album.id)).toEqual([itemId]);
  expect(phone.sync.getStatus().pendingCount).toBe(1);
  releaseRequests();
  await phone.waitUntilDrained();
});

test("an album whose request keeps failing blocks no other album", async () => {
  const phone = await createSignedInPhone(server);
  const failingAlbum = await phone.createAlbum();
  phone.network.failRequests(new RegExp(failingAlbum.id));

  await phone.sync.renameAlbum(failingAlbum.id, "Sintra");
  const albumId = await phone.sync.createAlbum("Porto");

  await waitUntil(() => expect(phone.sync.getAlbum(albumId).isPending).toBe(false));
  expect(phone.sync.getStatus()).toMatchObject({ pendingCount: 1, refusedOperations: [], isOffline: false });
});

test("a draft and its doodles cause no request until they are moved to an album", async () => {
  const phone = await createSignedInPhone(server);
  const photoId = await phone.createDraft();
  const itemId = await phone.drawStroke(photoId);
  await phone.restart();
  const album = await phone.createAlbum();
  expect(phone.network.requests.filter(({ path }) => path.startsWith("/photos"))).toEqual([]);
  expect(phone.network.socketUrls).toEqual([]);

  await phone.sync.moveToAlbum(photoId, album.id);
  await phone.sync.waitUntilSynced(photoId);

  expect(phone.sync.findPhoto(photoId)).toMatchObject({ kind: "album", photo: { source: "card" } });
  expect(await phone.fetchServerItemIds(album.id)).toEqual([itemId]);
});

test("a doodle that was deleted from a draft is never sent", async () => {
  const phone = await createSignedInPhone(server);
  const photoId = await phone.createDraft();
  await phone.sync.deleteDoodle({ photoId, itemId: await phone.drawStroke(photoId) });
  const itemId = await phone.drawStroke(photoId);

  await phone.sync.moveToAlbum(photoId, (await phone.createAlbum()).id);
  await phone.sync.waitUntilSynced(photoId);

  expect(phone.network.sentMessages.filter(({ type }) => type.startsWith("doodle."))).toMatchObject([{ id: itemId }]);
});

test("discarding a draft deletes its doodles and files", async () => {
  const phone = await createSignedInPhone(server);
  const photoId = await phone.createDraft();
  await phone.drawStroke(photoId);

  await phone.sync.discardDraft(photoId);

  expect(phone.sync.getState().outbox).toEqual([]);
  expect(await phone.listPendingFiles()).toEqual([]);
});

test("waitUntilSynced rejects while the phone is offline", async () => {
  const phone = await createSignedInPhone(server);
  phone.network.setOnline(false);
  const photoId = await phone.addPhoto(await phone.sync.createAlbum("Lisbon"));

  await expect(phone.sync.waitUntilSynced(photoId)).rejects.toMatchObject({ code: "network" });
});

test("an export made offline is listed as pending, then uploaded", async () => {
  const phone = await createSignedInPhone(server);
  const { id: albumId } = await phone.createAlbum({ photoCount: 2 });
  phone.network.setOnline(false);
  const id = await phone.sync.uploadExport({ albumId, format: "collage", resolution: "standard", bytes: createJpeg() });
  expect(phone.sync.getPendingExports(albumId)).toMatchObject([{ id, upload: { status: "queued" } }]);

  phone.network.setOnline(true);
  await phone.waitUntilDrained();

  expect(phone.sync.getPendingExports(albumId)).toEqual([]);
  expect((await listExports({ client: phone.account.api, path: { albumId } })).data).toMatchObject([{ id }]);
});
