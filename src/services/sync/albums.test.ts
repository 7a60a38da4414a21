import { createSignedInPhone } from "@tests/support/phone";
import { setUpTestServer } from "@tests/support/server";
import { createSharedAlbum } from "@tests/support/shared-album";
import { waitUntil } from "@tests/support/wait-until";

import { getErrorMessage } from "@/services/api/error-messages";
import { removeMember, renameAlbum } from "@/services/api/generated";

import { getAlbumScope } from "./scope";

const server = setUpTestServer();

const getCells = (phone, albumId) => phone.sync.getAlbum(albumId).photos.map(({ id, cellIndex }) => [id, cellIndex]);

test("an album and a photo created offline survive a restart and are sent in order", async () => {
  const phone = await createSignedInPhone(server);
  phone.network.setOnline(false);
  const albumId = await phone.sync.createAlbum("  Porto ");
  await phone.addPhoto(albumId);

  await phone.restart();
  expect(phone.sync.getAlbum(albumId)).toMatchObject({ title: "Porto", photoCount: 1, isPending: true });
  expect(phone.sync.getStatus()).toMatchObject({ isOffline: true, pendingCount: 2 });
  phone.network.setOnline(true);
  await phone.waitUntilDrained();

  const [photo] = phone.sync.getAlbum(albumId).photos;
  expect(phone.sync.getAlbum(albumId).isPending).toBe(false);
  expect(photo).toMatchObject({ upload: { status: "done" }, original: { url: expect.any(String) } });
  const writes = phone.network.requests.filter(({ method, path }) => method !== "GET" && /albums|photos/.test(path));
  expect(writes.map(({ path }) => path)).toEqual(["/albums", "/photos", `/photos/${photo.id}/original`]);
});

test("a title of 41 characters is refused and queues nothing", async () => {
  const phone = await createSignedInPhone(server);

  await expect(phone.sync.createAlbum("x".repeat(41))).rejects.toMatchObject({ code: "invalid_title" });
  expect(phone.sync.getAlbums()).toEqual([]);
});

test("an unknown invite code is refused at once", async () => {
  const phone = await createSignedInPhone(server);

  const error = await phone.sync.joinAlbum("ABCD2345").catch((reason) => reason);

  expect(getErrorMessage(error)).toBe("This invite is no longer valid.");
  expect(phone.sync.getStatus().pendingCount).toBe(0);
});

test("a join that gets no response is queued and completes when the server is reachable", async () => {
  const album = await (await createSignedInPhone(server)).createAlbum();
  const phone = await createSignedInPhone(server);
  phone.network.setReachable(false);

  expect(await phone.sync.joinAlbum(album.inviteCode)).toEqual({ status: "queued" });
  await waitUntil(() => expect(phone.sync.getStatus().isOffline).toBe(true));
  phone.network.setReachable(true);

  await waitUntil(() => expect(phone.sync.getAlbum(album.id)?.members).toHaveLength(2));
  expect(phone.sync.getStatus().isOffline).toBe(false);
});

test("a photo and a member removed while a friend is offline are gone after the friend reconnects", async () => {
  const { owner, friend, album, photoIds } = await createSharedAlbum(server, 2);
  const thirdMember = await createSignedInPhone(server, { name: "Sam" });
  await thirdMember.sync.joinAlbum(album.inviteCode);
  await friend.openAlbum(album.id);
  expect(friend.sync.getAlbum(album.id).members).toHaveLength(3);
  friend.network.setOnline(false);

  await owner.sync.removePhoto(photoIds[0]);
  await removeMember({ client: owner.account.api, path: { albumId: album.id, userId: thirdMember.account.userId } });
  await owner.waitUntilDrained();
  friend.network.setOnline(true);

  await waitUntil(() => expect(getCells(friend, album.id)).toEqual([[photoIds[1], 0]]));
  expect(friend.sync.getAlbum(album.id).members.map(({ displayName }) => displayName)).toEqual(["Mia", "Jun"]);
});

test("a removed member loses the open album", async () => {
  const { owner, friend, album } = await createSharedAlbum(server, 0);
  await friend.openAlbum(album.id);

  await removeMember({ client: owner.account.api, path: { albumId: album.id, userId: friend.account.userId } });

  await waitUntil(() =>
    expect(friend.sync.getState().connectionStatuses.get(getAlbumScope(album.id))).toBe("unavailable"),
  );
  expect(friend.sync.getAlbums()).toEqual([]);
});

test("a late response to an upload does not bring a deleted album back", async () => {
  const phone = await createSignedInPhone(server);
  const { id: albumId } = await phone.createAlbum();
  phone.network.interceptRequest = async ({ method, path }, send) => {
    // A change that the phone has not stored makes it read the album after the original's upload.
    if (method === "PUT") {
      await renameAlbum({ client: phone.account.api, path: { albumId }, body: { title: "Porto" } });
    }
    const response = await send();
    if (method === "GET" && path === `/albums/${albumId}`) {
      await phone.sync.deleteAlbum(albumId);
      await phone.waitUntilDrained();
    }
    return response;
  };
  const deletePath = jest.spyOn(phone.services.files, "deletePath");

  await phone.addPhoto(albumId);
  // The original's file is deleted with the album, and again once its response has been handled.
  await waitUntil(() => expect(deletePath.mock.calls.filter(([path]) => path.includes("original"))).toHaveLength(2));

  expect(phone.sync.getAlbums()).toEqual([]);
});

test("leaving sends the album's queued photo first", async () => {
  const { owner, friend, album } = await createSharedAlbum(server, 0);
  friend.network.setOnline(false);
  await friend.addPhoto(album.id);
  await friend.sync.leaveAlbum(album.id);
  expect(friend.sync.getAlbums()).toEqual([]);

  friend.network.setOnline(true);
  await friend.waitUntilDrained();
  await owner.sync.refreshAlbums();

  expect(owner.sync.getAlbum(album.id)).toMatchObject({ photoCount: 1, members: [{ displayName: "Mia" }] });
  expect(friend.sync.getStatus().refusedOperations).toEqual([]);
});

test("joining again cancels a leave that is still queued", async () => {
  const { friend, album } = await createSharedAlbum(server, 0);
  friend.network.setOnline(false);
  await friend.addPhoto(album.id);
  await friend.sync.leaveAlbum(album.id);

  await friend.sync.joinAlbum(album.inviteUrl);
  friend.network.setOnline(true);
  await friend.waitUntilDrained();

  expect(friend.sync.getAlbum(album.id).members).toHaveLength(2);
});

test("the server confirms the cells that offline swaps, removals and an undo predicted", async () => {
  const { owner, album, photoIds } = await createSharedAlbum(server, 5);
  const [a, b, c, d, e] = photoIds;
  owner.network.setOnline(false);
  await owner.sync.swapPhotos(album.id, a, e);
  const removedPhoto = owner.sync.findPhoto(b).photo;
  await owner.sync.removePhoto(b);
  await owner.sync.restorePhoto(album.id, removedPhoto);
  await owner.sync.removePhoto(c);
  const expectedCells = [e, b, d, a].map((id, index) => [id, index]);
  expect(getCells(owner, album.id)).toEqual(expectedCells);

  owner.network.setOnline(true);
  await owner.waitUntilDrained();

  expect(getCells(owner, album.id)).toEqual(expectedCells);
});

test("a rename reaches an open album on another phone", async () => {
  const { owner, friend, album } = await createSharedAlbum(server, 0);
  await friend.openAlbum(album.id);

  await owner.sync.renameAlbum(album.id, "Sintra");

  await waitUntil(() => expect(friend.sync.getAlbum(album.id).title).toBe("Sintra"));
});

test("a crop reaches an open album on another phone", async () => {
  const { owner, friend, album, photoIds } = await createSharedAlbum(server);
  await friend.openAlbum(album.id);

  await owner.sync.setCropOffset(photoIds[0], 0.25);

  await waitUntil(() => expect(friend.sync.getAlbum(album.id).photos).toMatchObject([{ cropOffset: 0.25 }]));
});
