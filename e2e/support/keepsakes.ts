import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";
import type { DevServer } from "@tests/support/dev-server";
import { createStrokeData, createTextData } from "@tests/support/doodle-data";
import dayjs from "dayjs";

import { addPhoto } from "@/services/api/generated";
import type { DoodleData } from "@/services/api/types";

import { getButton } from "./fixtures";
import { readSamplePhoto, type TestUser } from "./users";

const HEART_POINTS = Array.from({ length: 64 }, (_, index) => {
  const angle = (index / 63) * 2 * Math.PI;
  const height = 13 * Math.cos(angle) - 5 * Math.cos(2 * angle) - 2 * Math.cos(3 * angle);
  return [Math.round(1400 + 300 * Math.sin(angle) ** 3), Math.round(1200 - 24 * height)];
});

export const HEART_STROKE = createStrokeData(HEART_POINTS, "#FF7AAE", 70);
export const CAPTION_TEXT = createTextData("so good!", {
  color: "#FFD60A",
  hasBackground: true,
  transform: { x: 2300, y: 3100, scale: 0.8, rotation: -0.1 },
});

export async function sendDoodles(
  server: DevServer,
  user: TestUser,
  target: { albumId: string; photoId: string },
  doodles: DoodleData[],
) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/ws?albumId=${target.albumId}`);
  const sendMessage = (message: object) => socket.send(JSON.stringify(message));
  const eventTypes: string[] = [];
  socket.onopen = () => sendMessage({ type: "auth", accessToken: user.accessToken, lastSequence: 0 });
  socket.onmessage = ({ data }) => {
    const message = JSON.parse(data);
    eventTypes.push(...(message.events ?? [message]).map((event: { type: string }) => event.type));
  };
  await expect.poll(() => eventTypes).toContain("sync");
  doodles.forEach((data, operationId) =>
    sendMessage({ type: "doodle.add", operationId, id: randomUUID(), photoId: target.photoId, data }),
  );
  await expect.poll(() => eventTypes.filter((type) => type === "ack")).toHaveLength(doodles.length);
  socket.close();
}

/** Dates the photos to a week that is over, so that its poster is due without moving the shared clock. */
export async function createPoster(
  server: DevServer,
  user: TestUser,
  { photoCount = 1, weeksAgo = 1, firstSampleIndex = 0 },
) {
  const monday = dayjs().subtract(1, "day").day(1).subtract(weeksAgo, "week").format("YYYY-MM-DD");
  let albumId = "";
  for (let index = 0; index < photoCount; index++) {
    if (index % 16 === 0) {
      albumId = (await user.createAlbum()).id;
    }
    const preview = new Blob([await readSamplePhoto(server, firstSampleIndex + index * 7)], { type: "image/jpeg" });
    const addedAt = dayjs(`${monday}T12:00Z`)
      .add((5 + index * 3) % 7, "day")
      .toISOString();
    const { data: photo } = await addPhoto({
      client: user.api,
      body: { id: randomUUID(), albumId, source: "library", preview, addedAt },
    });
    if (index === 0) {
      await sendDoodles(server, user, { albumId, photoId: photo.id }, [HEART_STROKE, CAPTION_TEXT]);
    }
  }
  await server.callDevRoute("/dev/jobs/run", {});
}

/** Taps a button and returns the image that it hands to the share sheet. */
export async function shareImage(
  page: Page,
  buttonName = "Share",
): Promise<{ content: Buffer; width: number; height: number }> {
  const shareCount = await page.evaluate(() => globalThis.preview.sharing.sharedImageUris.length);
  await getButton(page, buttonName).click();
  await page.waitForFunction((count) => globalThis.preview.sharing.sharedImageUris.length > count, shareCount, {
    timeout: 120_000,
  });
  const { dataUrl, ...size } = await page.evaluate(async () => {
    const blob = await (await fetch(globalThis.preview.sharing.sharedImageUris.at(-1))).blob();
    const { width, height } = await createImageBitmap(blob);
    const reader = new FileReader();
    reader.readAsDataURL(blob);
    await new Promise((resolve) => reader.addEventListener("load", resolve));
    return { dataUrl: reader.result as string, width, height };
  });
  return { content: Buffer.from(dataUrl.split(",")[1]!, "base64"), ...size };
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

export async function waitForImage(page: Page, name: string | RegExp): Promise<void> {
  await expect(page.getByRole("img", { name }).last()).toBeVisible({ timeout: 60_000 });
}
