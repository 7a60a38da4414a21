import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { CENTER, createTextData } from "@tests/support/doodle-data";
import { pressButton } from "@tests/support/press";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";
import { router } from "expo-router";

import {
  createCanvasAlbum,
  dragFinger,
  findCanvas,
  getGestureConfig,
  getItemData,
  layOutPhotoArea,
  renderCanvas,
  renderPhotoRoute,
  restartOnPhoto,
  tapCanvas,
} from "./render-canvas";

const server = setUpTestServer();

async function typeText(text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByPlaceholderText("Say something"), text);
}

async function openTextEditor(text: string) {
  const context = await createCanvasAlbum(server);
  await renderCanvas(context.mia, context.photoId);
  await pressButton("Text");
  await typeText(text);
  return context;
}

async function addSticker() {
  const context = await createCanvasAlbum(server, { isPremium: true });
  const rendered = await renderCanvas(context.mia, context.photoId);
  await pressButton("Sticker");
  await pressButton("red heart");
  await screen.findByText("Your red heart sticker");
  return { ...context, ...rendered };
}

describe("text", () => {
  test("reaches a friend with its font, colour and background", async () => {
    const { jun, photoId } = await openTextEditor(" good boy! ");
    await userEvent.press(screen.getByRole("radio", { name: "Marker" }));
    await userEvent.press(screen.getByRole("radio", { name: "Pink" }));
    await userEvent.press(screen.getByRole("switch", { name: "Background" }));
    await pressButton("Done");
    const expectedData = createTextData("good boy!", { font: "marker", color: "#FF7AAE", hasBackground: true });
    await waitUntil(() => expect(getItemData(jun, photoId)).toEqual([expectedData]));
  });

  test("over 200 characters cannot be saved and is not truncated", async () => {
    await openTextEditor("a".repeat(203));
    expect(await screen.findByText("3 too many")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
    expect(screen.getByPlaceholderText("Say something")).toHaveDisplayValue("a".repeat(203));
  });

  test("stays when the user declines to discard it", async () => {
    const { mia } = await openTextEditor("good boy");
    mia.services.feedback.isConfirming = false;
    await pressButton("Close");
    expect(mia.services.feedback.confirmations).toMatchObject([{ title: "Discard this text?" }]);
    expect(screen.getByPlaceholderText("Say something")).toHaveDisplayValue("good boy");
  });

  test("is saved by the system's back action, which keeps the canvas open", async () => {
    const { mia, photoId } = await createCanvasAlbum(server);
    const { getPathname } = await renderPhotoRoute(mia, "/");
    router.push(`/photos/${photoId}`);
    await layOutPhotoArea();
    await pressButton("Text");
    await typeText("good boy");
    await screen.findByDisplayValue("good boy");
    router.back();
    await findCanvas(1);
    expect(getPathname()).toBe(`/photos/${photoId}`);
  });

  test("is back in the editor after the app was killed during typing", async () => {
    const { mia, photoId } = await openTextEditor("half a sent");
    await restartOnPhoto(mia, photoId);
    await screen.findByDisplayValue("half a sent");
    await pressButton("Done");
    expect(getItemData(mia, photoId)).toMatchObject([{ text: "half a sent" }]);
  });

  test("that was saved is not restored as a draft", async () => {
    const { mia, photoId } = await openTextEditor("finished");
    await pressButton("Done");
    await mia.waitUntilDrained();
    await restartOnPhoto(mia, photoId);
    await findCanvas(1);
    expect(screen.queryByPlaceholderText("Say something")).toBeNull();
  });

  test("opens for editing on a tap while it is selected", async () => {
    const { mia, photoId } = await openTextEditor("helo");
    await pressButton("Done");
    await screen.findByText("Your text “helo”");
    await tapCanvas(248, 180);
    await typeText("hello");
    await pressButton("Done");
    expect(getItemData(mia, photoId)).toMatchObject([{ text: "hello" }]);
  });
});

describe("stickers and emoji", () => {
  test("acceptance check 6: a free user who taps the sticker tool gets the Premium sheet", async () => {
    const { mia, photoId } = await createCanvasAlbum(server);
    await renderCanvas(mia, photoId);
    await pressButton("Sticker (Premium)");
    expect(await screen.findByText("Stickers come with Premium")).toBeOnTheScreen();
  });

  test.each([
    ["Emoji (Premium)", "Emoji come with Premium"],
    ["AI (Premium)", "AI doodles come with Premium"],
    ["More colours (Premium)", "Every colour comes with Premium"],
  ])("%s opens the Premium sheet", async (buttonName, expectedHeadline) => {
    const { mia, photoId } = await createCanvasAlbum(server);
    await renderCanvas(mia, photoId);
    await pressButton(buttonName);
    expect(await screen.findByText(expectedHeadline)).toBeOnTheScreen();
  });

  test("an emoji reaches a free friend", async () => {
    const { mia, jun, photoId } = await createCanvasAlbum(server, { isPremium: true });
    await renderCanvas(mia, photoId);
    await pressButton("Emoji");
    await pressButton("grinning face");
    await waitUntil(() =>
      expect(getItemData(jun, photoId)).toEqual([{ type: "emoji", emoji: "😀", transform: CENTER }]),
    );
  });

  test("a drag moves the sticker for friends", async () => {
    const { jun, photoId } = await addSticker();
    await dragFinger([248, 180], [128, 90]);
    await waitUntil(() => expect(getItemData(jun, photoId)).toMatchObject([{ transform: { x: 1024, y: 1024 } }]));
  });

  test("buttons and accessibility actions scale, rotate and move the sticker", async () => {
    const { mia, photoId } = await addSticker();
    await pressButton("Larger");
    await pressButton("Rotate right");
    await fireEvent(screen.getByLabelText("Your red heart sticker"), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    });
    expect(getItemData(mia, photoId)).toMatchObject([
      { transform: { x: 2048, y: 1792, scale: 1.25, rotation: Math.PI / 12 } },
    ]);
  });

  test("after the plan lapses, undoing a sticker's deletion offers Premium", async () => {
    const { mia, photoId } = await addSticker();
    await mia.waitUntilDrained();
    await server.callDevRoute("/dev/premium", { subject: mia.login.subject, days: -1 });
    await mia.account.refreshUser();
    await screen.findByRole("button", { name: "Sticker (Premium)" });
    await pressButton("Delete");
    await pressButton("Undo");
    expect(await screen.findByText("Stickers come with Premium")).toBeOnTheScreen();
    expect(mia.getItems(photoId)).toEqual([]);
  });
});

describe("the photo", () => {
  test("the previous photo of the first is the last", async () => {
    const { mia, album, photoId } = await createCanvasAlbum(server, { photoCount: 3 });
    const { getPathname } = await renderCanvas(mia, photoId);
    await pressButton("Previous photo");
    await screen.findByText("3 of 3");
    expect(getPathname()).toBe(`/photos/${album.photos[2]!.id}`);
  });

  test("a draft offers Keep", async () => {
    const { mia } = await createCanvasAlbum(server);
    const photoId = await mia.createDraft();
    const { getPathname } = await renderCanvas(mia, photoId);
    await pressButton("Keep");
    await waitUntil(() => expect(getPathname()).toBe(`/keep/${photoId}`));
  });

  test("a photo that is removed while open shows the unavailable state", async () => {
    const { mia, jun, photoId } = await createCanvasAlbum(server);
    await renderCanvas(jun, photoId);
    await mia.sync.removePhoto(photoId);
    expect(await screen.findByText("This photo is gone")).toBeOnTheScreen();
  });

  test("playback stops after the last doodle", async () => {
    const { mia, photoId } = await createCanvasAlbum(server);
    await mia.drawStroke(photoId);
    await renderCanvas(mia, photoId, 1);
    await fireEvent.press(screen.getByRole("button", { name: "Play the doodles" }));
    await screen.findByRole("button", { name: "Stop" });
    expect(await screen.findByRole("button", { name: "Play the doodles" })).toBeEnabled();
  });

  test("a moved crop reaches a friend", async () => {
    const { mia, jun, photoId } = await createCanvasAlbum(server);
    await renderPhotoRoute(mia, `/crop/${photoId}`);
    await layOutPhotoArea();
    await screen.findByRole("slider", { name: "Crop position" });
    (getGestureConfig("crop").onUpdate as (event: object) => void)({ changeX: 30, changeY: 0 });
    await pressButton("Save");
    await waitUntil(() => expect(jun.sync.findPhoto(photoId)?.photo.cropOffset).toBe(0.75));
  });
});
