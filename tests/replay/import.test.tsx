import { fireEvent, screen } from "@testing-library/react-native";
import { createPhotoUri } from "@tests/support/images";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

import { importPhoto } from "@/services/replay/replay-album";

import { createAsset } from "./library-fixture";
import { createReplayPhone, pressButton, renderReplay } from "./render-replay";

const server = setUpTestServer();

const createAssets = (fields = {}) => [createAsset("asset-0", "2026-07-04T12:00Z", fields)];

async function openViewer(phone) {
  const router = await renderReplay(phone);
  await pressButton("Photo from July 4, 2026");
  await screen.findByText("Saturday");
  return router;
}

function describeAlbums(phone) {
  return Object.fromEntries(phone.sync.getAlbums().map(({ title, photoCount }) => [title, photoCount]));
}

/** Offline, so that the photos need no upload. */
async function createOfflineAlbum(phone, title, photoCount) {
  phone.network.setOnline(false);
  const albumId = await phone.sync.createAlbum(title);
  for (let index = 0; index < photoCount; index++) {
    await phone.addPhoto(albumId);
  }
  return albumId;
}

function waitForCanvas(router) {
  return waitUntil(() => expect(router.getPathname()).toMatch(/^\/photos\//));
}

test("Import puts the photo into the Replay album and opens the canvas", async () => {
  const { phone } = await createReplayPhone(server, { assets: createAssets() });
  const router = await openViewer(phone);
  await pressButton("Import");
  await waitForCanvas(router);
  await phone.waitUntilDrained();
  const [album] = phone.sync.getAlbums();
  expect(album).toMatchObject({ title: "Replay", isPending: false, photos: [{ source: "replay" }] });
  expect(router.getPathname()).toBe(`/photos/${album.photos[0].id}`);
});

test("the 17th import starts Replay 2", async () => {
  const { phone } = await createReplayPhone(server, { assets: createAssets() });
  await createOfflineAlbum(phone, "Replay", 16);
  const router = await openViewer(phone);
  await pressButton("Import");
  await waitForCanvas(router);
  expect(describeAlbums(phone)).toEqual({ Replay: 16, "Replay 2": 1 });
});

test("a photo can be imported into a chosen album", async () => {
  const { phone } = await createReplayPhone(server, { assets: createAssets() });
  await phone.createAlbum({ title: "Lisbon" });
  const router = await openViewer(phone);
  await pressButton("Choose album");
  await pressButton(/^Lisbon/);
  await waitForCanvas(router);
  expect(describeAlbums(phone)).toEqual({ Lisbon: 1 });
});

test("a photo can be imported into a new album", async () => {
  const { phone } = await createReplayPhone(server, { assets: createAssets() });
  const router = await renderReplay(phone, "/import-photo?assetId=asset-0");
  await pressButton(/New album/);
  await fireEvent.changeText(await screen.findByLabelText("Title"), "Summer");
  await pressButton("Create");
  await waitForCanvas(router);
  expect(describeAlbums(phone)).toEqual({ Summer: 1 });
});

test("a full album cannot be chosen, and says why", async () => {
  const { phone } = await createReplayPhone(server, { assets: createAssets() });
  await createOfflineAlbum(phone, "Lisbon", 16);
  await renderReplay(phone, "/import-photo?assetId=asset-0");
  expect(await screen.findByRole("button", { name: /Lisbon.*Album is full \(16 photos\)\./ })).toBeDisabled();
});

test("an offline import opens the canvas and uploads on reconnect", async () => {
  const { phone } = await createReplayPhone(server, { assets: createAssets() });
  const router = await openViewer(phone);
  phone.network.setOnline(false);
  await pressButton("Import");
  await waitForCanvas(router);
  phone.network.setOnline(true);
  await phone.waitUntilDrained();
  expect(phone.sync.getAlbums()).toMatchObject([{ isPending: false, photos: [{ upload: { status: "done" } }] }]);
});

test("an offline import of a cloud-only photo creates nothing, and Retry imports it later", async () => {
  const { phone, library } = await createReplayPhone(server, { assets: createAssets({ isInCloud: true }) });
  library.interceptDownload = jest.fn().mockRejectedValueOnce(new Error("Offline"));
  const router = await openViewer(phone);
  await pressButton("Import");
  await screen.findByText("Couldn't download this photo from iCloud. Check your connection.");
  expect(phone.sync.getState().outbox).toEqual([]);
  expect(describeAlbums(phone)).toEqual({});

  await pressButton(/Retry$/);
  await waitForCanvas(router);
  expect(describeAlbums(phone)).toEqual({ Replay: 1 });
});

test("a cancelled cloud download imports nothing when it finishes", async () => {
  const { phone, library } = await createReplayPhone(server, { assets: createAssets({ isInCloud: true }) });
  const download = Promise.withResolvers();
  library.interceptDownload = () => download.promise;
  const router = await openViewer(phone);
  await pressButton("Import");
  await pressButton("Cancel");
  download.resolve();
  await pressButton("Import");
  await waitForCanvas(router);
  expect(describeAlbums(phone)).toEqual({ Replay: 1 });
});

test("a photo deleted since it was indexed is explained and leaves the month", async () => {
  const remainingAsset = createAsset("asset-1", "2026-07-01T12:00Z");
  const { phone, library } = await createReplayPhone(server, { assets: [...createAssets(), remainingAsset] });
  await openViewer(phone);
  library.setAssets([remainingAsset]);
  await pressButton("Import");
  await screen.findByText("That photo is no longer in your library.");
  await screen.findByText("July 1, 2026");
  expect(describeAlbums(phone)).toEqual({});
});

test("an unreadable photo creates no album", async () => {
  const { phone } = await createReplayPhone(server, { assets: createAssets(), imageUris: async () => ["data:,text"] });
  await openViewer(phone);
  await pressButton("Import");
  await screen.findByText("That file isn't a photo we can open. Try another one.");
  expect(describeAlbums(phone)).toEqual({});
});

describe("the library grid for limited access", () => {
  const assets = [createAsset("asset-0", "2026-07-04"), createAsset("asset-1", "2021-02-03")];

  async function selectPhotos(photoCount) {
    const { phone } = await createReplayPhone(server, { assets }, "limited");
    const albumId = await createOfflineAlbum(phone, "Lisbon", photoCount);
    await renderReplay(phone, `/library/${albumId}`);
    for (const name of ["Photo from February 3, 2021", "Photo from July 4, 2026"]) {
      await fireEvent.press(await screen.findByRole("checkbox", { name }));
    }
    return phone;
  }

  test("adds the photos in the order in which they were selected", async () => {
    const phone = await selectPhotos(0);
    await pressButton("Add 2 photos");
    await waitUntil(() => expect(phone.sync.getAlbums()[0].photos).toMatchObject([{ width: 30 }, { width: 64 }]));
  });

  test("refuses more photos than the album can take", async () => {
    const phone = await selectPhotos(15);
    await screen.findByRole("button", { name: "Add 1 photo" });
    expect(phone.services.feedback.toasts).toEqual([{ kind: "error", title: "Album is full (16 photos)." }]);
  });
});

test("an import that is killed before its album exists leaves no operation or file", async () => {
  const { phone } = await createReplayPhone(server, { assets: [] });
  const resolveAlbumId = jest.fn(() => new Promise(() => {}));
  void importPhoto(phone.account, createPhotoUri(), resolveAlbumId);
  await waitUntil(() => expect(resolveAlbumId).toHaveBeenCalled());

  await phone.restart();

  expect(phone.sync.getState().outbox).toEqual([]);
  expect(await phone.listPendingFiles()).toEqual([]);
});
