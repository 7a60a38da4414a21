import { screen, userEvent } from "@testing-library/react-native";
import { createStrokeData } from "@tests/support/doodle-data";
import { pressButton } from "@tests/support/press";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

import { getAlbumScope } from "@/services/sync/scope";
import { decodePoints, encodePoints } from "@/utils/point-codec";

import {
  createCanvasAlbum,
  dragFinger,
  findCanvas,
  getItemData,
  renderCanvas,
  sendTouch,
  tapCanvas,
} from "./render-canvas";

const server = setUpTestServer();
const CENTER_LINE = createStrokeData(
  [
    [1000, 2048],
    [3000, 2048],
  ],
  "#FFD60A",
);

test("a stroke reaches a friend in the chosen colour and width", async () => {
  const { mia, jun, photoId } = await createCanvasAlbum(server);
  await renderCanvas(mia, photoId);
  await userEvent.press(screen.getByRole("radio", { name: "Pink" }));
  await pressButton(/^Pen width/);
  await userEvent.press(screen.getByRole("radio", { name: "Thick" }));
  await dragFinger([8, 0], [248, 180]);
  const points = encodePoints([
    { x: 0, y: 0 },
    { x: 2048, y: 2048 },
  ]);
  await waitUntil(() =>
    expect(getItemData(jun, photoId)).toEqual([{ type: "stroke", color: "#FF7AAE", width: 130, points }]),
  );
});

test("a single tap gives one dot", async () => {
  const { mia, photoId } = await createCanvasAlbum(server);
  await renderCanvas(mia, photoId);
  await tapCanvas(248, 180);
  expect(getItemData(mia, photoId).map((data) => data.type === "stroke" && decodePoints(data.points))).toEqual([
    [{ x: 2048, y: 2048 }],
  ]);
});

test("a second finger leaves no item and cancels the live stroke for friends", async () => {
  const { mia, jun, album, photoId } = await createCanvasAlbum(server);
  const eventTypes: string[] = [];
  jun.sync.subscribeToLiveStrokes(getAlbumScope(album.id), ({ type }) => eventTypes.push(type));
  await renderCanvas(mia, photoId);
  await sendTouch("onTouchesDown", 100, 100);
  await sendTouch("onTouchesMove", 110, 100);
  await waitUntil(() => expect(eventTypes).toEqual(["stroke.live"]));
  await sendTouch("onTouchesDown", 200, 200, 1);
  await sendTouch("onTouchesUp", 110, 100);
  await sendTouch("onTouchesUp", 200, 200, 1);
  await waitUntil(() => expect(eventTypes).toEqual(["stroke.live", "stroke.cancel"]));
  expect(mia.getItems(photoId)).toEqual([]);
});

test("touch points cause no React render", async () => {
  const { mia, photoId } = await createCanvasAlbum(server);
  const { onRender } = await renderCanvas(mia, photoId);
  await waitUntil(() => expect(mia.account.queryClient.isFetching()).toBe(0));
  await sendTouch("onTouchesDown", 20, 100);
  await sendTouch("onTouchesMove", 30, 100);
  onRender.mockClear();
  for (let x = 32; x < 232; x += 2) {
    await sendTouch("onTouchesMove", x, 100);
  }
  expect(onRender).toHaveBeenCalledTimes(0);
  await sendTouch("onTouchesUp");
  expect(getItemData(mia, photoId).map((data) => data.type === "stroke" && decodePoints(data.points).length)).toEqual([
    102,
  ]);
});

test.each([
  ["the system takes the touch", () => sendTouch("onTouchesCancel")],
  ["the screen closes", () => screen.unmount()],
])("a stroke in progress is kept when %s", async (_title, interruptStroke) => {
  const { mia, jun, photoId } = await createCanvasAlbum(server);
  await renderCanvas(mia, photoId);
  await sendTouch("onTouchesDown", 100, 100);
  await sendTouch("onTouchesMove", 200, 100);
  await interruptStroke();
  await waitUntil(() => expect(jun.getItems(photoId)).toHaveLength(1));
});

test("a friend's name shows at their pen until the stroke is finished", async () => {
  const { mia, jun, album, photoId } = await createCanvasAlbum(server);
  await renderCanvas(mia, photoId);
  const id = jun.services.createUuid();
  jun.sync.sendLiveStroke(getAlbumScope(album.id), { ...CENTER_LINE, type: "stroke.live", id, photoId, offset: 0 });
  await screen.findByLabelText("Jun is drawing");
  await jun.sync.addDoodle({ photoId, itemId: id, data: CENTER_LINE });
  await findCanvas(1);
  await waitUntil(() => expect(screen.queryByLabelText("Jun is drawing")).toBeNull());
});

test("acceptance check 5: a friend's stroke shows its author and no delete", async () => {
  const { mia, jun, photoId } = await createCanvasAlbum(server);
  await jun.sync.addDoodle({ photoId, itemId: jun.services.createUuid(), data: CENTER_LINE });
  await renderCanvas(mia, photoId, 1);
  await tapCanvas(248, 180);
  await screen.findByText("Jun's drawing");
  expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
});

test("acceptance check 5: a forced delete of a friend's stroke is rejected", async () => {
  const { mia, jun, album, photoId } = await createCanvasAlbum(server);
  const itemId = await jun.drawStroke(photoId);
  await jun.waitUntilDrained();
  await mia.openAlbum(album.id);
  await mia.sync.deleteDoodle({ photoId, itemId });
  await waitUntil(() => expect(mia.sync.getStatus().refusedOperations).toMatchObject([{ code: "foreign_doodle" }]));
  expect(await jun.fetchServerItemIds(album.id)).toEqual([itemId]);
});

test("a friend's item can be reported", async () => {
  const { mia, jun, photoId } = await createCanvasAlbum(server);
  await jun.drawStroke(photoId);
  const { getPathname } = await renderCanvas(mia, photoId, 1);
  await pressButton("Select");
  await pressButton("Next doodle");
  await pressButton("Report");
  await waitUntil(() => expect(getPathname()).toBe("/report"));
});

test("an own stroke is selected and deleted", async () => {
  const { mia, photoId } = await createCanvasAlbum(server);
  await mia.sync.addDoodle({ photoId, itemId: mia.services.createUuid(), data: CENTER_LINE });
  await renderCanvas(mia, photoId, 1);
  await pressButton("Select");
  await tapCanvas(248, 180);
  await pressButton("Delete");
  expect(mia.getItems(photoId)).toEqual([]);
});

test("undoing twice and resending the add leaves only the friend's stroke", async () => {
  const { mia, jun, album, photoId } = await createCanvasAlbum(server);
  await renderCanvas(mia, photoId);
  await dragFinger([100, 100], [200, 100]);
  const [ownItem] = mia.getItems(photoId);
  const friendItemId = await jun.drawStroke(photoId);
  await findCanvas(2);
  await pressButton("Undo");
  await pressButton("Undo");
  await mia.sync.addDoodle({ photoId, itemId: ownItem!.id, data: ownItem!.data });
  await mia.waitUntilDrained();
  expect([mia.getItemIds(photoId), await mia.fetchServerItemIds(album.id)]).toEqual([[friendItemId], [friendItemId]]);
});

test("redo brings an undone stroke back for friends", async () => {
  const { mia, jun, photoId } = await createCanvasAlbum(server);
  await renderCanvas(mia, photoId);
  await dragFinger([100, 100], [200, 100]);
  const drawnData = getItemData(mia, photoId);
  await findCanvas(1);
  await pressButton("Undo");
  await pressButton("Redo");
  await mia.waitUntilDrained();
  await waitUntil(() =>
    expect([jun.getItemIds(photoId), getItemData(jun, photoId)]).toEqual([mia.getItemIds(photoId), drawnData]),
  );
});

test("offline, a stroke is drawn and the badge counts it", async () => {
  const { mia, photoId } = await createCanvasAlbum(server);
  await renderCanvas(mia, photoId);
  mia.network.setOnline(false);
  await dragFinger([100, 100], [200, 100]);
  expect(await screen.findByText("1 change will sync later")).toBeOnTheScreen();
});
