import { createSignedInPhone } from "@tests/support/phone";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

const server = setUpTestServer();

const DISK_FULL = new Error("database or disk is full");

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => undefined));
afterEach(() => jest.mocked(console.warn).mockRestore());

async function drawStrokeOnFullDisk() {
  const phone = await createSignedInPhone(server);
  phone.network.setOnline(false);
  const photoId = await phone.addPhoto(await phone.sync.createAlbum("Lisbon"));
  phone.services.databases.interceptWrite = () => {
    throw DISK_FULL;
  };
  await expect(phone.drawStroke(photoId)).rejects.toMatchObject({ code: "local_write_failed" });
  phone.services.databases.interceptWrite = () => undefined;
  return { phone, photoId };
}

test("a stroke whose write failed is stored with the next one", async () => {
  const { phone, photoId } = await drawStrokeOnFullDisk();

  await phone.drawStroke(photoId);
  await phone.restart();

  expect(phone.getItems(photoId)).toHaveLength(2);
});

test("a stroke whose write failed is stored on foregrounding", async () => {
  const { phone, photoId } = await drawStrokeOnFullDisk();

  phone.services.lifecycle.enterForeground();
  await waitUntil(async () => expect(await phone.account.database.getRows("SELECT id FROM outbox")).toHaveLength(4));
  await phone.restart();

  expect(phone.getItems(photoId)).toHaveLength(1);
});

test("a failed copy to the image cache repeats no upload", async () => {
  const phone = await createSignedInPhone(server);
  phone.services.files.writeFile = () => Promise.reject(DISK_FULL);

  await phone.createAlbum({ photoCount: 1 });

  const uploads = phone.network.requests.filter(({ path }) => path.startsWith("/photos"));
  expect(uploads.map(({ method }) => method)).toEqual(["POST", "PUT"]);
});

test("a failed read of an album's stored doodles does not stop its queue", async () => {
  const phone = await createSignedInPhone(server);
  const album = await phone.createAlbum({ photoCount: 1 });
  jest.spyOn(phone.account.database, "getRows").mockRejectedValueOnce(new Error("disk I/O error"));

  const itemId = await phone.drawStroke(album.photos[0].id);
  await phone.waitUntilDrained();

  expect(await phone.fetchServerItemIds(album.id)).toEqual([itemId]);
});

test("a failed file cleanup at launch does not sign out", async () => {
  const phone = await createSignedInPhone(server);
  phone.services.files.listFiles = () => Promise.reject(new Error("disk I/O error"));

  await phone.restart();

  expect(phone.session.getState().status).toBe("signedIn");
});
