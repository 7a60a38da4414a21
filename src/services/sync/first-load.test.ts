import { setUpTestServer } from "@tests/support/server";
import { createSharedAlbum } from "@tests/support/shared-album";
import { waitUntil } from "@tests/support/wait-until";

import { getAlbumScope } from "./scope";

const server = setUpTestServer();
const DOWNLOAD_PATH = /\/doodles$/;

/** The friend has never opened the album, which has one stroke. */
async function createAlbumWithStroke() {
  const { owner, friend, album, photoIds } = await createSharedAlbum(server);
  await owner.openAlbum(album.id);
  const itemId = await owner.drawStroke(photoIds[0]);
  await owner.waitUntilDrained();
  return { owner, friend, scope: getAlbumScope(album.id), photoId: photoIds[0], itemId };
}

/** The phone's next socket sends its first message only when the returned function is called. */
function holdNextAuthMessage({ network }) {
  const { promise, resolve } = Promise.withResolvers();
  const { openSocket } = network;
  jest.spyOn(network, "openSocket").mockImplementationOnce((url) => {
    const socket = openSocket(url);
    const { send } = socket;
    jest.spyOn(socket, "send").mockImplementationOnce((data) => void promise.then(() => send(data)));
    return socket;
  });
  return resolve;
}

/** Resolves with `release` once the server has answered a download, which the phone receives when it is called. */
function holdDownloadResponse({ network }) {
  return new Promise((resolve) => {
    network.interceptRequest = async ({ path }, send) => {
      const response = await send();
      if (DOWNLOAD_PATH.test(path)) {
        await new Promise(resolve);
      }
      return response;
    };
  });
}

const countDownloads = (phone) => phone.network.requests.filter(({ path }) => DOWNLOAD_PATH.test(path)).length;

test("the socket authenticates while the download is in progress", async () => {
  const { friend, scope } = await createAlbumWithStroke();
  const releaseDownload = friend.network.holdRequests(DOWNLOAD_PATH);

  friend.sync.openScope(scope);

  await waitUntil(() => expect(friend.network.sentMessages).toMatchObject([{ type: "auth", lastSequence: null }]));
  releaseDownload();
});

test("changes during a slow download are applied after it", async () => {
  const { owner, friend, scope, photoId, itemId } = await createAlbumWithStroke();
  const heldDownload = holdDownloadResponse(friend);
  const messageListener = jest.spyOn(friend.network, "shouldDropMessages");
  friend.sync.openScope(scope);
  const releaseDownload = await heldDownload;
  await waitUntil(() => expect(messageListener).toHaveBeenCalled());
  await owner.sync.deleteDoodle({ photoId, itemId });
  const laterItemId = await owner.drawStroke(photoId);
  await owner.waitUntilDrained();

  releaseDownload();

  await waitUntil(() => expect(friend.getItemIds(photoId)).toEqual([laterItemId]));
  expect(friend.network.socketUrls).toHaveLength(1);
});

test("a stroke between the download and the first sync arrives without a second download", async () => {
  const { owner, friend, scope, photoId, itemId } = await createAlbumWithStroke();
  const releaseAuthMessage = holdNextAuthMessage(friend);
  friend.sync.openScope(scope);
  await waitUntil(() => expect(friend.getItemIds(photoId)).toEqual([itemId]));
  const laterItemId = await owner.drawStroke(photoId);
  await owner.waitUntilDrained();

  releaseAuthMessage();

  await waitUntil(() => expect(friend.getItemIds(photoId)).toEqual([itemId, laterItemId]));
  expect(countDownloads(friend)).toBe(1);
});

test.each([
  ["fails", async () => new Response("", { status: 503 })],
  [
    "is truncated",
    async (send) =>
      new Response((await (await send()).text()).slice(0, -2), { headers: { "content-type": "application/json" } }),
  ],
])("a download that %s is repeated, although the socket has connected", async (_description, respond) => {
  const { friend, scope, photoId, itemId } = await createAlbumWithStroke();
  const messageListener = jest.spyOn(friend.network, "shouldDropMessages");
  friend.network.interceptRequest = async ({ path }, send) => {
    if (!DOWNLOAD_PATH.test(path)) {
      return send();
    }
    friend.network.resetInterceptor();
    await waitUntil(() => expect(messageListener).toHaveBeenCalled());
    return respond(send);
  };

  friend.sync.openScope(scope);

  await waitUntil(() => expect(friend.getItemIds(photoId)).toEqual([itemId]));
  expect(countDownloads(friend)).toBe(2);
});
