import { createStrokeData } from "@tests/support/doodle-data";

import { createPosterScene } from "@/rendering/poster";
import type { PosterPhotoResponse, PosterResponse } from "@/services/api/generated";

import { renderPixels } from "./fixtures";

const DIAMOND: [number, number][] = [
  [2048, 0],
  [4096, 2048],
  [2048, 4096],
  [0, 2048],
];

function createPhoto(color: string, dayIndex: number): PosterPhotoResponse {
  const images = { previewKey: "", previewUrl: "", thumbnailKey: "", thumbnailUrl: "" };
  const cutout = { kind: "subject", outline: DIAMOND } as const;
  return { id: color, dayIndex, width: 400, height: 400, cropOffset: 0.5, doodleCount: 0, cutout, ...images };
}

/** A blue hero on Saturday, and lime stickers on Monday. */
function renderPoster(stickerCount: number, overrides: Partial<PosterResponse> = {}) {
  const photos = [createPhoto("blue", 5), ...Array.from({ length: stickerCount }, () => createPhoto("lime", 0))];
  const dayCounts = [stickerCount, 0, 0, 0, 0, 1, 0];
  const poster = {
    id: "poster",
    weekStart: "2026-12-28",
    revision: 1,
    heroPhotoId: "blue",
    heroDoodles: [],
    image: null,
  };
  return renderPixels(createPosterScene({ ...poster, photos, dayCounts, ...overrides }));
}

test("the hero has its doodles", async () => {
  const data = createStrokeData([[2048, 2048]], "#FF0000", 400);

  const image = await renderPoster(0, { heroDoodles: [{ id: "dot", photoId: "blue", authorId: "mia", z: 1, data }] });

  expect([image.getColorName(537, 910), image.getColorName(400, 910)]).toEqual(["red", "blue"]);
});

test("a sticker is clipped by its outline and has a white border", async () => {
  const image = await renderPoster(1);

  const colors = Array.from({ length: 200 }, (_, offset) => image.getColorName(850 + offset, 632 - offset));
  const knownColors = colors.filter((color) => ["lime", "white", "paper"].includes(color));
  expect([...new Set(knownColors)]).toEqual(["lime", "white", "paper"]);
});

test("the day strip shows each day's photo and leaves other days empty", async () => {
  const image = await renderPoster(1);

  expect([120, 280, 820].map((x) => image.getColorName(x, 1560))).toEqual(["lime", "paper", "blue"]);
});

test("the day strip counts a day's other photos", async () => {
  const badge = { x: 120, y: 1492, width: 70, height: 40 };

  expect((await renderPoster(1)).countDarkPixels(badge)).toBeLessThan(50);
  expect((await renderPoster(1, { dayCounts: [30, 0, 0, 0, 0, 1, 0] })).countDarkPixels(badge)).toBeGreaterThan(1000);
});

test.each([0, 5, 11])("with %d stickers the top and bottom 250 px have no text", async (stickerCount) => {
  const image = await renderPoster(stickerCount);

  expect(image.countDarkPixels({ x: 0, y: 0, width: 1080, height: 250 })).toBe(0);
  expect(image.countDarkPixels({ x: 0, y: 1670, width: 1080, height: 250 })).toBe(0);
});

test("the heading starts below the top 250 px", async () => {
  expect((await renderPoster(0)).countDarkPixels({ x: 0, y: 250, width: 760, height: 180 })).toBeGreaterThan(5000);
});
