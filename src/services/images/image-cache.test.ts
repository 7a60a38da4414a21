import { createSignedInPhone } from "@tests/support/phone";
import { advanceServerClock, setUpExclusiveTestServer } from "@tests/support/server";
import { createSharedAlbum } from "@tests/support/shared-album";

import { ImageCache } from "./image-cache";

const server = setUpExclusiveTestServer();

const expireSignedUrls = () => advanceServerClock(server, 8 * 86_400_000);
const countRequests = (phone, text) => phone.network.requests.filter(({ path }) => path.includes(text)).length;

test("concurrent reads cause one download", async () => {
  const { friend, album } = await createSharedAlbum(server);
  const { preview } = album.photos[0];

  await Promise.all([friend.account.images.getFile(preview), friend.account.images.getFile(preview)]);

  expect(countRequests(friend, preview.key)).toBe(1);
});

test("a new URL for a cached key causes no download", async () => {
  const { friend, album } = await createSharedAlbum(server);
  const { preview } = album.photos[0];
  await friend.account.images.getFile(preview);

  await friend.account.images.getFile({ ...preview, url: `${preview.url}&new` });

  expect(countRequests(friend, preview.key)).toBe(1);
});

test("a cached image is read offline after its URL has expired", async () => {
  const { friend, album } = await createSharedAlbum(server);
  const { preview } = album.photos[0];
  const content = await friend.account.images.readImage(preview);
  await expireSignedUrls();
  friend.network.setOnline(false);
  await friend.restart();

  expect(await friend.account.images.readImage(preview)).toEqual(content);
});

test("an uncached image with an expired URL is signed again once", async () => {
  const { friend, album } = await createSharedAlbum(server);
  await expireSignedUrls();
  await friend.account.refreshUser();

  const content = await friend.account.images.readImage(album.photos[0].preview);

  expect(Array.from(content.subarray(0, 2))).toEqual([0xff, 0xd8]);
  expect(countRequests(friend, "/media/urls")).toBe(1);
});

test("an image that the system purged from the cache is downloaded again", async () => {
  const { friend, album } = await createSharedAlbum(server);
  const { preview } = album.photos[0];
  await friend.services.files.deletePath(await friend.account.images.getFile(preview));

  await friend.account.images.readImage(preview);

  expect(countRequests(friend, preview.key)).toBe(2);
});

test("a full cache evicts the least recently used image and no pending file", async () => {
  let time = 0;
  const phone = await createSignedInPhone(server, { getCurrentTime: () => ++time });
  phone.network.setOnline(false);
  const photoId = await phone.addPhoto(await phone.sync.createAlbum("Lisbon"));
  const { api, database, cacheDirectory } = phone.account;
  const directory = `${cacheDirectory}/images`;
  const images = new ImageCache({ services: phone.services, api, database, directory, maxByteCount: 250 });
  const [a, b, c] = ["a", "b", "c"].map((key) => ({ key, url: "" }));

  await images.saveImage(a.key, new Uint8Array(100));
  await images.saveImage(b.key, new Uint8Array(100));
  await images.getFile(a);
  await images.saveImage(c.key, new Uint8Array(100));

  const references = [a, b, c, phone.sync.findPhoto(photoId).photo.original];
  const availability = await Promise.all(references.map((image) => images.isAvailableOffline(image)));
  expect(availability).toEqual([true, false, true, true]);
});

test("an upload whose file was deleted meanwhile logs no failure", async () => {
  const phone = await createSignedInPhone(server);
  const warn = jest.spyOn(console, "warn");

  await phone.account.images.adoptImage({ key: "pending/a", path: "documents/deleted.jpg" }, { key: "a", url: "" });

  expect(warn).not.toHaveBeenCalled();
});
