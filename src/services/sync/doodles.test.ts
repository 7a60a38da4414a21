import { randomUUID } from "node:crypto";

import { createStrokeData, createTextData } from "@tests/support/doodle-data";
import { createSignedInPhone, FREE_STROKE } from "@tests/support/phone";
import { setUpTestServer } from "@tests/support/server";
import { createSharedAlbum } from "@tests/support/shared-album";
import { waitUntil } from "@tests/support/wait-until";

import { createDoodleLink, getAlbum, removeMember } from "@/services/api/generated";

import { setCursor } from "./changes";
import { getAlbumScope, getSharedPhotoScope } from "./scope";

const server = setUpTestServer();

const countSentAdds = (phone) => phone.network.sentMessages.filter(({ type }) => type === "doodle.add").length;

async function createOpenAlbum(photoCount = 1) {
  const { owner, friend, album, photoIds } = await createSharedAlbum(server, photoCount);
  await owner.openAlbum(album.id);
  await friend.openAlbum(album.id);
  return { owner, friend, album, photoIds, photoId: photoIds[0] };
}

test("3 offline strokes, a restart, 2 strokes by a friend and a lost acknowledgement give both the same 5", async () => {
  const { owner, friend, album, photoId } = await createOpenAlbum();
  owner.network.setOnline(false);
  const ownerIds = [await owner.drawStroke(photoId), await owner.drawStroke(photoId), await owner.drawStroke(photoId)];
  await owner.restart();
  const friendIds = [await friend.drawStroke(photoId), await friend.drawStroke(photoId)];
  await friend.waitUntilDrained();

  const shouldDropMessages = jest.fn(() => countSentAdds(owner) === 3);
  owner.network.shouldDropMessages = shouldDropMessages;
  owner.network.setOnline(true);
  await waitUntil(() => expect(friend.getItemIds(photoId)).toHaveLength(5));
  await waitUntil(() => expect(shouldDropMessages).toHaveLastReturnedWith(true));
  owner.sync.openScope(getAlbumScope(album.id));
  owner.network.shouldDropMessages = () => false;
  owner.network.closeSockets();
  await owner.waitUntilDrained();

  expect(owner.getItemIds(photoId)).toEqual([...friendIds, ...ownerIds]);
  expect(friend.getItemIds(photoId)).toEqual([...friendIds, ...ownerIds]);
  expect(countSentAdds(owner)).toBe(6);
  const { data } = await getAlbum({ client: owner.account.api, path: { albumId: album.id } });
  expect(data.photos[0].doodleCount).toBe(5);
});

test("2,000 operations queued offline drain on one socket while the album is closed", async () => {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum({ photoCount: 1 });
  phone.network.setOnline(false);
  const itemIds = await Promise.all(Array.from({ length: 2000 }, () => phone.drawStroke(album.photos[0].id)));
  await phone.restart();

  phone.network.setOnline(true);
  await phone.waitUntilDrained();

  expect(await phone.fetchServerItemIds(album.id)).toEqual(itemIds);
  expect(phone.network.socketUrls).toHaveLength(1);
  expect(phone.network.sentMessages.filter(({ type }) => type === "presence")).toEqual([]);
});

test("one more stroke on a photo with 600 items writes only its row and the cursor", async () => {
  const { owner, friend, album, photoIds } = await createSharedAlbum(server);
  await Promise.all(Array.from({ length: 600 }, () => owner.drawStroke(photoIds[0])));
  await owner.waitUntilDrained();
  await friend.openAlbum(album.id);
  const initialRowCount = friend.services.databases.getChangedRowCount();
  const [firstItem] = friend.getItems(photoIds[0]);

  await owner.drawStroke(photoIds[0]);
  await waitUntil(() => expect(friend.getItems(photoIds[0])).toHaveLength(601));

  expect(friend.services.databases.getChangedRowCount() - initialRowCount).toBe(2);
  expect(friend.getItems(photoIds[0])[0]).toBe(firstItem);
});

test("a phone that missed more changes than a socket replays reloads the doodles", async () => {
  const { owner, friend, photoId } = await createOpenAlbum();
  const deletedId = await owner.drawStroke(photoId);
  await waitUntil(() => expect(friend.getItemIds(photoId)).toEqual([deletedId]));
  friend.network.setOnline(false);
  await owner.sync.deleteDoodle({ photoId, itemId: deletedId });
  const itemIds = await Promise.all(Array.from({ length: 600 }, () => owner.drawStroke(photoId)));
  await owner.waitUntilDrained();

  friend.network.setOnline(true);

  await waitUntil(() => expect(friend.getItemIds(photoId)).toEqual(itemIds));
});

test("confirmed doodles open offline after a restart", async () => {
  const { owner, friend, album, photoId } = await createOpenAlbum();
  const itemId = await owner.drawStroke(photoId);
  await waitUntil(() => expect(friend.getItemIds(photoId)).toEqual([itemId]));
  friend.network.setOnline(false);

  await friend.restart();
  friend.sync.openScope(getAlbumScope(album.id));

  await waitUntil(() => expect(friend.getItemIds(photoId)).toEqual([itemId]));
});

test("an own item is visible at once and keeps its data object when it is acknowledged", async () => {
  const { owner, photoId } = await createOpenAlbum();

  void owner.drawStroke(photoId);
  expect(owner.getItems(photoId)[0].data).toBe(FREE_STROKE);
  await owner.waitUntilDrained();

  expect(owner.getItems(photoId)[0].data).toBe(FREE_STROKE);
});

test("events that could not be stored are received again", async () => {
  const { owner, friend, photoId } = await createOpenAlbum();
  const warn = jest.spyOn(console, "warn").mockImplementation(() => undefined);
  friend.services.databases.interceptWrite = jest.fn().mockImplementationOnce(() => {
    throw new Error("database or disk is full");
  });

  const itemIds = [await owner.drawStroke(photoId), await owner.drawStroke(photoId)];

  await waitUntil(() => expect(friend.getItemIds(photoId)).toEqual(itemIds));
  expect(warn).toHaveBeenCalledTimes(1);
  warn.mockRestore();
});

async function addPremiumText(phone, photoId) {
  const itemId = randomUUID();
  await phone.sync.addDoodle({ photoId, itemId, data: createTextData("Hi", { color: "#123456" }) });
  return itemId;
}

test("a refused doodle blocks no later one", async () => {
  const { owner, album, photoIds } = await createSharedAlbum(server);
  await addPremiumText(owner, photoIds[0]);

  const strokeId = await owner.drawStroke(photoIds[0]);
  await owner.waitUntilDrained();

  expect(owner.sync.getStatus().refusedOperations).toMatchObject([
    { subject: "doodle", code: "premium_required", photoId: photoIds[0] },
  ]);
  expect(await owner.fetchServerItemIds(album.id)).toEqual([strokeId]);
});

test("a refused doodle succeeds when it is retried with Premium", async () => {
  const { owner, album, photoIds } = await createSharedAlbum(server);
  const itemId = await addPremiumText(owner, photoIds[0]);
  await owner.waitUntilDrained();
  await server.callDevRoute("/dev/premium", { subject: owner.login.subject, days: 30 });

  await owner.sync.retryOperation(owner.sync.getStatus().refusedOperations[0].id);
  await owner.waitUntilDrained();

  expect(await owner.fetchServerItemIds(album.id)).toEqual([itemId]);
});

test("the offline strokes of a removed member become one refusal that survives a restart", async () => {
  const { owner, friend, album, photoId } = await createOpenAlbum();
  friend.network.setOnline(false);
  await friend.drawStroke(photoId);
  await friend.drawStroke(photoId);
  await removeMember({ client: owner.account.api, path: { albumId: album.id, userId: friend.account.userId } });

  friend.network.setOnline(true);
  await friend.waitUntilDrained();
  await friend.restart();

  expect(friend.sync.getStatus().refusedOperations).toMatchObject([{ code: "album_not_found", operationCount: 2 }]);
});

test("a restored photo gets its doodles back on every phone", async () => {
  const { owner, friend, album, photoId } = await createOpenAlbum();
  const itemId = await friend.drawStroke(photoId);
  await friend.waitUntilDrained();
  const { photo } = owner.sync.findPhoto(photoId);
  await owner.sync.removePhoto(photoId);
  await waitUntil(() => expect(friend.sync.findPhoto(photoId)).toBeNull());

  await owner.sync.restorePhoto(album.id, photo);

  await waitUntil(() => expect([owner.getItemIds(photoId), friend.getItemIds(photoId)]).toEqual([[itemId], [itemId]]));
});

test("a blocked person's doodles are hidden until they are unblocked", async () => {
  const { owner, friend, album, photoId } = await createOpenAlbum();
  const itemId = await friend.drawStroke(photoId);
  await waitUntil(() => expect(owner.getItemIds(photoId)).toEqual([itemId]));

  await owner.sync.blockPerson(owner.sync.getAlbum(album.id).members[1]);
  expect(owner.getItemIds(photoId)).toEqual([]);
  await owner.sync.unblockPerson(friend.account.userId);

  expect(owner.getItemIds(photoId)).toEqual([itemId]);
});

test("a link guest's stroke reaches the album", async () => {
  const { owner, photoId } = await createOpenAlbum();
  const { data: link } = await createDoodleLink({ client: owner.account.api, path: { photoId } });
  const guest = await createSignedInPhone(server, { name: "Sam" });

  expect(await guest.sync.acceptLink(link.token)).toEqual({ photoId, albumId: null });
  guest.sync.openScope(getSharedPhotoScope(photoId));
  const itemId = await guest.drawStroke(photoId);

  await waitUntil(() => expect(owner.getItemIds(photoId)).toEqual([itemId]));
  expect(guest.sync.findPhoto(photoId)).toMatchObject({ kind: "shared", album: null });
});

test("presence is announced again after a reconnect", async () => {
  const { owner, friend, album, photoId } = await createOpenAlbum();
  const scope = getAlbumScope(album.id);
  const getViewers = () => owner.sync.getState().viewers.get(scope);
  friend.sync.openScope(scope, photoId);
  await waitUntil(() => expect(getViewers()).toEqual([{ userId: friend.account.userId, photoId }]));

  friend.network.setOnline(false);
  await waitUntil(() => expect(getViewers()).toEqual([]));
  friend.network.setOnline(true);

  await waitUntil(() => expect(getViewers()).toEqual([{ userId: friend.account.userId, photoId }]));
});

test("presence is announced after a reset", async () => {
  const { owner, friend, album, photoId } = await createOpenAlbum();
  const scope = getAlbumScope(album.id);
  await friend.account.database.runTransaction(setCursor(scope, 1_000_000).statements);

  await friend.restart();
  friend.sync.openScope(scope, photoId);

  const expectedViewers = [{ userId: friend.account.userId, photoId }];
  await waitUntil(() => expect(owner.sync.getState().viewers.get(scope)).toEqual(expectedViewers));
});

test("a photo announced before the first sync is not replaced by the grid under it", async () => {
  const { owner, friend, album, photoIds } = await createSharedAlbum(server);
  const scope = getAlbumScope(album.id);
  friend.sync.openScope(scope, photoIds[0]);

  await friend.openAlbum(album.id);
  await owner.openAlbum(album.id);

  const expectedViewers = [{ userId: friend.account.userId, photoId: photoIds[0] }];
  await waitUntil(() => expect(owner.sync.getState().viewers.get(scope)).toEqual(expectedViewers));
});

test("a live stroke reaches a subscriber without changing the state", async () => {
  const { owner, friend, album, photoId } = await createOpenAlbum();
  const scope = getAlbumScope(album.id);
  await waitUntil(() => expect(owner.sync.getState().viewers.get(scope)).toHaveLength(1));
  const listener = jest.fn();
  owner.sync.subscribeToLiveStrokes(scope, listener);
  const initialState = owner.sync.getState();

  const message = { ...FREE_STROKE, type: "stroke.live", id: randomUUID(), photoId, offset: 0 };
  friend.sync.sendLiveStroke(scope, message);

  await waitUntil(() => expect(listener).toHaveBeenCalledWith({ ...message, authorId: friend.account.userId }));
  expect(owner.sync.getState()).toBe(initialState);
});

test("foregrounding replaces a socket that no longer responds", async () => {
  const { owner, friend, photoId } = await createOpenAlbum();
  friend.network.shouldDropMessages = () => friend.network.socketUrls.length === 1;
  const itemId = await owner.drawStroke(photoId);

  friend.services.lifecycle.enterForeground();

  await waitUntil(() => expect(friend.getItemIds(photoId)).toEqual([itemId]));
});

test("an item that one user moves on two phones in turn ends at the last position", async () => {
  const firstPhone = await createSignedInPhone(server);
  const album = await firstPhone.createAlbum({ photoCount: 1 });
  const photoId = album.photos[0].id;
  const secondPhone = await createSignedInPhone(server, { subject: firstPhone.login.subject });
  await secondPhone.sync.refreshRecentAlbums();
  await Promise.all([firstPhone.openAlbum(album.id), secondPhone.openAlbum(album.id)]);
  const itemId = await firstPhone.drawStroke(photoId);
  await waitUntil(() => expect(secondPhone.getItemIds(photoId)).toEqual([itemId]));
  const lastData = createStrokeData([[200, 200]], "#FFFFFF");

  await secondPhone.sync.updateDoodle({ photoId, itemId, data: createStrokeData([[100, 100]], "#FFFFFF") });
  await secondPhone.waitUntilDrained();
  await firstPhone.sync.updateDoodle({ photoId, itemId, data: lastData });

  await waitUntil(() => expect(secondPhone.getItems(photoId)).toMatchObject([{ data: lastData }]));
});
