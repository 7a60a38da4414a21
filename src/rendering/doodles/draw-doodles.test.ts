import { drawPixels } from "@tests/support/canvas-pixels";
import { CENTER, createAiData, createStrokeData, createTextData } from "@tests/support/doodle-data";
import { fontSource } from "@tests/support/fallback-fonts";

import { loadRenderResources, type RenderResources } from "@/rendering/resources";
import type { DoodleItem } from "@/services/api/types";
import { STICKER_PACKS } from "@/utils/stickers";

import { drawArtwork } from "./artwork";
import { createArtwork } from "./create-artwork";
import { drawDoodles } from "./draw-doodles";

const PHOTO = { width: 256, height: 256 };
const SPACE = { width: 4096, height: 4096 };
const RED = "#FF0000FF";
const TRANSPARENT = "#00000000";

let resources: RenderResources;
beforeAll(async () => {
  resources = await loadRenderResources(fontSource);
});

function renderItems(items: DoodleItem["data"][], photoSize = PHOTO, surfaceSize = photoSize) {
  return drawPixels(surfaceSize, (canvas) =>
    drawDoodles(
      canvas,
      items.map((data) => ({ data })),
      photoSize,
      resources,
    ),
  );
}

function createLine(spacing: number) {
  return createStrokeData(
    Array.from({ length: 4000 / spacing }, (_, index) => [index * spacing, 2048]),
    "#FF0000",
    320,
  );
}

describe("ink", () => {
  test("a tap is a round dot on a photo that is not square", () => {
    const pixels = renderItems([createStrokeData([[2048, 2048]], "#FF0000", 400)], { width: 512, height: 256 });
    expect([
      pixels.getColor(268, 128),
      pixels.getColor(256, 140),
      pixels.getColor(272, 128),
      pixels.getColor(256, 144),
    ]).toEqual([RED, RED, TRANSPARENT, TRANSPARENT]);
  });

  test("a fast stroke is thinner than a slow one", () => {
    expect([
      renderItems([createLine(20)]).countOpaquePixels(200),
      renderItems([createLine(500)]).countOpaquePixels(200),
    ]).toEqual([22, 14]);
  });

  test("a stroke that doubles back has no hole", () => {
    const pixels = renderItems([
      createStrokeData(
        [
          [1000, 2048],
          [2000, 2048],
          [2100, 2050],
          [2000, 2060],
          [1000, 2060],
        ],
        "#FF0000",
        500,
      ),
    ]);
    const colors = Array.from({ length: 75 }, (_, index) => pixels.getColor(60 + index, 128));
    expect(new Set(colors)).toEqual(new Set([RED]));
  });

  test("more points leave the earlier part of a stroke unchanged", () => {
    const points = Array.from({ length: 40 }, (_, index) => [index * 100, 2048 + (index % 4) * 90]);
    const [partial, complete] = [points.slice(0, 20), points].map((part) =>
      renderItems([createStrokeData(part)], PHOTO, { width: 90, height: 256 }),
    );
    expect(partial!.bytes).toEqual(complete!.bytes);
  });

  test("ink stops at the photo's edge", () => {
    const pixels = renderItems([createStrokeData([[4096, 2048]], "#FF0000", 512)], PHOTO, { width: 300, height: 256 });
    expect([pixels.getColor(255, 128), pixels.getColor(256, 128)]).toEqual([RED, TRANSPARENT]);
  });

  test("a deleted item is skipped", () => {
    expect(renderItems([null, createStrokeData([[2048, 2048]])]).getColor(128, 128)).toBe(RED);
  });

  test("a later item covers an earlier one", () => {
    const items = [createStrokeData([[2048, 2048]]), createStrokeData([[2048, 2048]], "#0000FF")];
    expect(renderItems(items).getColor(128, 128)).toBe("#0000FFFF");
  });
});

describe("text, emoji and stickers", () => {
  test("a background takes the text's colour", () => {
    expect(renderItems([createTextData("a    a", { hasBackground: true })]).getColor(128, 116)).toBe(RED);
  });

  test("an emoji keeps its own colours", () => {
    expect(renderItems([{ type: "emoji", emoji: "🟩", transform: CENTER }]).getColor(128, 128)).toBe("#78B159FF");
  });

  test("a sticker turns with its transform", () => {
    const pixels = renderItems([
      { type: "sticker", stickerId: "tape-yellow", transform: { ...CENTER, rotation: Math.PI / 2 } },
    ]);
    expect([pixels.countOpaquePixels(128), pixels.countOpaquePixels(170)]).toEqual([102, 0]);
  });

  const stickerIds = new Set(STICKER_PACKS.flatMap(({ stickers }) => stickers.map(({ id }) => id)));

  test("there are 96 distinct sticker IDs", () => {
    expect(stickerIds.size).toBe(96);
  });

  test("every sticker draws something", () => {
    const blankIds = [...stickerIds].filter(
      (stickerId) =>
        renderItems([{ type: "sticker", stickerId, transform: CENTER }], {
          width: 64,
          height: 64,
        }).countOpaquePixels() < 50,
    );
    expect(blankIds).toEqual([]);
  });

  test("a sticker from a newer version of the app draws nothing", () => {
    expect(
      renderItems([{ type: "sticker", stickerId: "from-the-future", transform: CENTER }]).countOpaquePixels(),
    ).toBe(0);
  });
});

describe("AI doodles", () => {
  const subjectPath = "M2048 0l2048 0 0 4096 -2048 0z";

  test("a shape passes behind the subject", () => {
    const pixels = renderItems([createAiData({ subjectPath })]);
    expect([pixels.getColor(100, 128), pixels.getColor(150, 128)]).toEqual([RED, TRANSPARENT]);
  });

  test("the subject stays in place when the doodle moves", () => {
    const pixels = renderItems([createAiData({ subjectPath, transform: { ...CENTER, x: 1400 } })]);
    expect([pixels.getColor(120, 128), pixels.getColor(135, 128)]).toEqual([RED, TRANSPARENT]);
  });

  test.each([
    [0, [TRANSPARENT, TRANSPARENT]],
    [0.15, [RED, TRANSPARENT]],
    [1, [RED, RED]],
  ])("at progress %d an outline has grown to %j", (progress, expectedColors) => {
    const line = { path: "M-1600 0l3200 0", fill: null, stroke: "#FF0000", strokeWidth: 200, isBehindSubject: false };
    const artwork = createArtwork(createAiData({ shapes: [line] }), SPACE, resources);
    const pixels = drawPixels(PHOTO, (canvas) => {
      canvas.scale(1 / 16, 1 / 16);
      drawArtwork(canvas, artwork, CENTER, SPACE, progress);
    });
    expect([pixels.getColor(60, 128), pixels.getColor(200, 128)]).toEqual(expectedColors);
  });
});
