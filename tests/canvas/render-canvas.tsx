import { fireEvent, screen } from "@testing-library/react-native";
import { createSignedInPhone, type TestPhone } from "@tests/support/phone";
import { renderScreen } from "@tests/support/render";
import type { TestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";
import { Profiler } from "react";
import { GestureHandlerRootView, type PanGestureConfig } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import CropRoute from "@/app/(app)/(fullscreen)/crop/[photoId]";
import CanvasRoute from "@/app/(app)/(fullscreen)/photos/[photoId]";
import PremiumRoute from "@/app/(app)/(sheets)/premium";

type TouchCallback = "onTouchesDown" | "onTouchesMove" | "onTouchesUp" | "onTouchesCancel";

/** The 4:3 test photo then covers x 8 to 488 and y 0 to 360, so its centre is at (248, 180). */
const VIEWPORT = { x: 0, y: 0, width: 496, height: 360 };

/** Mia owns an album, and Jun has joined it and has it open. */
export async function createCanvasAlbum(server: TestServer, { isPremium = false, photoCount = 1 } = {}) {
  const [mia, jun] = await Promise.all([
    createSignedInPhone(server, { isPremium }),
    createSignedInPhone(server, { name: "Jun" }),
  ]);
  const album = await mia.createAlbum({ photoCount });
  await jun.sync.joinAlbum(album.inviteCode);
  await jun.openAlbum(album.id);
  return { mia, jun, album, photoId: album.photos[0]!.id };
}

/** Jest runs no layout pass, so this sends the layout event with `VIEWPORT`. */
export async function layOutPhotoArea(): Promise<void> {
  await fireEvent(await screen.findByTestId("photo-area", { includeHiddenElements: true }), "layout", {
    nativeEvent: { layout: VIEWPORT },
  });
}

export async function renderPhotoRoute(phone: TestPhone, url: string) {
  const onRender = jest.fn();
  const wrapRoute = (Route: typeof CanvasRoute) => () => (
    <GestureHandlerRootView>
      <Profiler id="route" onRender={onRender}>
        <Route />
      </Profiler>
    </GestureHandlerRootView>
  );
  const routes = {
    "photos/[photoId]": wrapRoute(CanvasRoute),
    "crop/[photoId]": wrapRoute(CropRoute),
    premium: PremiumRoute,
  };
  return { ...(await renderScreen(phone, routes, url)), onRender };
}

export async function renderCanvas(phone: TestPhone, photoId: string, doodleCount = 0) {
  const rendered = await renderPhotoRoute(phone, `/photos/${photoId}`);
  await layOutPhotoArea();
  await findCanvas(doodleCount);
  const { scope } = phone.sync.findPhoto(photoId)!;
  await waitUntil(() => expect(scope ? phone.sync.getState().connectionStatuses.get(scope) : "live").toBe("live"));
  return rendered;
}

/** Kills the app, launches it again and opens the photo. */
export async function restartOnPhoto(phone: TestPhone, photoId: string): Promise<void> {
  await screen.unmount();
  await phone.restart();
  await renderPhotoRoute(phone, `/photos/${photoId}`);
  await layOutPhotoArea();
}

export function findCanvas(doodleCount: number) {
  return screen.findByRole("img", { name: new RegExp(`^Photo with ${doodleCount} doodles?$`) });
}

export function getGestureConfig(testId: string): PanGestureConfig {
  return (getByGestureTestId(testId) as unknown as { config: PanGestureConfig }).config;
}

/** Resolves after the JS thread has received the touch's effects. */
export async function sendTouch(callback: TouchCallback, x = 0, y = 0, id = 0): Promise<void> {
  const sendEvent = getGestureConfig("canvas")[callback] as (event: object) => void;
  sendEvent({ changedTouches: [{ id, x, y }] });
  await new Promise((resolve) => setTimeout(resolve, 0));
}

export async function tapCanvas(x: number, y: number): Promise<void> {
  await sendTouch("onTouchesDown", x, y);
  await sendTouch("onTouchesUp", x, y);
}

export async function dragFinger([startX, startY]: number[], [endX, endY]: number[]): Promise<void> {
  await sendTouch("onTouchesDown", startX, startY);
  await sendTouch("onTouchesMove", endX, endY);
  await sendTouch("onTouchesUp", endX, endY);
}

export function getItemData(phone: TestPhone, photoId: string) {
  return phone.getItems(photoId).map(({ data }) => data);
}
