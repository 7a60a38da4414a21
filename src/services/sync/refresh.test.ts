import { createSignedInPhone } from "@tests/support/phone";
import { setUpTestServer } from "@tests/support/server";
import { createSharedAlbum } from "@tests/support/shared-album";

import { createDoodleLink } from "@/services/api/generated";

const server = setUpTestServer();

const DAY_MS = 86_400_000;

/** Two phones of one user with 45 albums, which both have listed. `albumIds` starts with the longest idle. */
async function createLongList() {
  const editingPhone = await createSignedInPhone(server);
  await Promise.all(Array.from({ length: 45 }, (_, index) => editingPhone.sync.createAlbum(`Album ${index}`)));
  await editingPhone.waitUntilDrained();
  const phone = await createSignedInPhone(server, editingPhone.login);
  await phone.sync.refreshRecentAlbums();
  phone.network.requests.length = 0;
  const albumIds = phone.sync.getAlbums().map(({ id }) => id);
  return { phone, editingPhone, albumIds: albumIds.reverse() };
}

test("a refresh drops an album that its owner deleted", async () => {
  const { owner, friend, album } = await createSharedAlbum(server, 0);
  await friend.sync.refreshRecentAlbums();
  await owner.sync.deleteAlbum(album.id);
  await owner.waitUntilDrained();

  await friend.sync.refreshRecentAlbums();
  await friend.restart();

  expect(friend.sync.getAlbums()).toEqual([]);
});

test("the first refresh reads every page", async () => {
  const { albumIds } = await createLongList();

  expect(albumIds).toHaveLength(45);
});

test("a refresh after a launch reads one page when one album was edited", async () => {
  const { phone, editingPhone, albumIds } = await createLongList();
  await editingPhone.sync.renameAlbum(albumIds[0], "Sintra");
  await editingPhone.waitUntilDrained();
  await phone.restart();

  await phone.sync.refreshRecentAlbums();

  expect(phone.network.requests.filter(({ path }) => path.startsWith("/albums"))).toHaveLength(1);
  expect(phone.sync.getAlbums()[0].title).toBe("Sintra");
});

test("a refresh reads more pages when more albums were edited than one page holds", async () => {
  const { phone, editingPhone, albumIds } = await createLongList();
  await Promise.all(albumIds.slice(0, 25).map((albumId) => editingPhone.sync.renameAlbum(albumId, "Sintra")));
  await editingPhone.waitUntilDrained();

  await phone.sync.refreshRecentAlbums();

  expect(phone.sync.getAlbums().filter(({ title }) => title === "Sintra")).toHaveLength(25);
});

test("a day later a refresh drops a deleted album from the last page", async () => {
  const { phone, editingPhone, albumIds } = await createLongList();
  await editingPhone.sync.deleteAlbum(albumIds[0]);
  await editingPhone.waitUntilDrained();
  phone.services.getCurrentTime = () => Date.now() + DAY_MS;

  await phone.sync.refreshRecentAlbums();

  expect(phone.sync.getAlbum(albumIds[0])).toBeNull();
});

test("a shared photo that is removed while the list is in flight does not come back", async () => {
  const { owner, photoIds } = await createSharedAlbum(server);
  const { data: link } = await createDoodleLink({ client: owner.account.api, path: { photoId: photoIds[0] } });
  const guest = await createSignedInPhone(server, { name: "Sam" });
  await guest.sync.acceptLink(link.token);
  guest.network.interceptRequest = async ({ path }, send) => {
    const response = await send();
    if (path === "/shared-photos") {
      await guest.sync.removeSharedPhoto(photoIds[0]);
    }
    return response;
  };

  await guest.sync.refreshSharedPhotos();

  expect(guest.sync.getSharedPhotos()).toEqual([]);
});
