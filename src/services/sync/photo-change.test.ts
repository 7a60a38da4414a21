import { createSignedInPhone } from "@tests/support/phone";
import { setUpTestServer } from "@tests/support/server";
import { createSharedAlbum } from "@tests/support/shared-album";
import { waitUntil } from "@tests/support/wait-until";

import { getAlbum } from "@/services/api/generated";

import { getEventChanges } from "./events";
import { getAlbumScope } from "./scope";

const server = setUpTestServer();

const getStoredAlbum = (phone, albumId) => phone.sync.getState().albums.get(albumId);
// A signed URL depends on the second in which it was created.
const clearUrls = (album) => ({
  ...album,
  photos: album.photos.map((photo) => ({ ...photo, thumbnailUrl: "", previewUrl: "", originalUrl: "" })),
});

function applyEvents(storedAlbum, events) {
  const state = { albums: new Map([[storedAlbum.id, storedAlbum]]), doodles: new Map() };
  const changes = getEventChanges(state, getAlbumScope(storedAlbum.id), events, undefined);
  return changes.reduce((next, change) => ({ ...next, ...change.apply(next) }), state).albums.get(storedAlbum.id);
}

test("a friend's photo and its original make the stored album equal to the server's", async () => {
  const { owner, friend, album } = await createSharedAlbum(server);
  await friend.openAlbum(album.id);

  await owner.addPhoto(album.id);
  await owner.waitUntilDrained();
  const { data } = await getAlbum({ client: owner.account.api, path: { albumId: album.id } });
  await waitUntil(() => expect(getStoredAlbum(friend, album.id).sequence).toBe(data.sequence));
  friend.network.setOnline(false);
  await friend.restart();

  expect(clearUrls(getStoredAlbum(friend, album.id))).toEqual(clearUrls(data));
});

test("the responses to an upload make the stored album equal to the server's without a fetch", async () => {
  const phone = await createSignedInPhone(server);
  const { id: albumId } = await phone.createAlbum({ photoCount: 1 });
  phone.network.requests.length = 0;

  await phone.addPhoto(albumId);
  await phone.waitUntilDrained();

  expect(phone.network.requests.map(({ method }) => method)).toEqual(["POST", "PUT"]);
  const { data } = await getAlbum({ client: phone.account.api, path: { albumId } });
  expect(clearUrls(getStoredAlbum(phone, albumId))).toEqual(clearUrls(data));
});

test("the uploader neither fetches nor rewrites an album that its socket has updated", async () => {
  const { owner, album } = await createSharedAlbum(server);
  await owner.openAlbum(album.id);
  owner.network.requests.length = 0;
  let albumsAfterEvent;
  owner.network.interceptRequest = async (_request, send) => {
    const { sequence } = getStoredAlbum(owner, album.id);
    const response = await send();
    await waitUntil(() => expect(getStoredAlbum(owner, album.id).sequence).toBeGreaterThan(sequence));
    albumsAfterEvent = owner.sync.getState().albums;
    return response;
  };

  await owner.addPhoto(album.id);
  await owner.waitUntilDrained();

  expect(owner.network.requests.map(({ method }) => method)).toEqual(["POST", "PUT"]);
  expect(owner.sync.getState().albums).toBe(albumsAfterEvent);
  expect(owner.sync.getAlbum(album.id).photos[1]).toMatchObject({ original: { url: expect.any(String) } });
});

test("the uploader fetches an album that has changed since it was stored", async () => {
  const { owner, friend, album } = await createSharedAlbum(server, 0);
  const ownerPhotoId = await owner.addPhoto(album.id);
  await owner.waitUntilDrained();

  const friendPhotoId = await friend.addPhoto(album.id);
  await friend.waitUntilDrained();

  expect(friend.sync.getAlbum(album.id).photos.map(({ id }) => id)).toEqual([ownerPhotoId, friendPhotoId]);
});

test("a photo event does not restore a photo that a newer response has removed", () => {
  const album = { id: "album", sequence: 2, photos: [] };

  expect(applyEvents(album, [{ type: "photo", sequence: 1, photo: { id: "a" }, summary: null }])).toBe(album);
});

test("photo events build on a snapshot in the same batch, in cell order", () => {
  const [first, second, third] = [0, 1, 2].map((cellIndex) => ({ id: `photo-${cellIndex}`, cellIndex }));

  const album = applyEvents({ id: "album", sequence: 0, photos: [] }, [
    { type: "sync", sequence: 1, items: [], album: { id: "album", sequence: 1, photos: [second] } },
    { type: "photo", sequence: 2, photo: third, summary: { photoCount: 2 } },
    { type: "photo", sequence: 3, photo: first, summary: { photoCount: 3 } },
  ]);

  expect(album).toEqual({ id: "album", sequence: 3, photoCount: 3, photos: [first, second, third] });
});
