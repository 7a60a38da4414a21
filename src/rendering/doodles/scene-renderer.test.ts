import { createPicture, type SkCanvas } from "@shopify/react-native-skia";
import { drawPixels, readImagePixels } from "@tests/support/canvas-pixels";
import { createAiData, createStrokeData, createTextData } from "@tests/support/doodle-data";
import { fontSource } from "@tests/support/fallback-fonts";

import { loadRenderResources } from "@/rendering/resources";
import type { DoodleData } from "@/services/api/types";
import { INITIAL_TOUCH_STATE } from "@/utils/canvas/touch-state";
import { getCanvasLayout, NO_ZOOM } from "@/utils/canvas/view";
import { decodePoints } from "@/utils/point-codec";

import { DoodleBounds } from "./bounds";
import { drawFrame, type Frame } from "./frame";
import { type CachedStroke, cacheOpenStrokes } from "./open-strokes";
import { disposeRetiredObjects, EMPTY_SCENE, type RetiredObjects, type Scene } from "./scene";
import { SceneRenderer, type SceneRequest } from "./scene-renderer";

const layout = getCanvasLayout({ width: 100, height: 100 }, { width: 272, height: 256 });
const diagonal = createStrokeData([
  [200, 200],
  [2000, 2100],
  [3900, 3900],
]);
const horizontal = createStrokeData(
  [
    [1500, 2048],
    [2600, 2048],
  ],
  "#0000FF",
);
const text = createTextData("fjord", { color: "#00FF00" });

async function createBounds() {
  return new DoodleBounds(layout.space, await loadRenderResources(fontSource));
}

async function createRenderer(onScene?: (renderer: SceneRenderer) => void) {
  const publishedScenes: { scene: Scene; retiredObjects: RetiredObjects; isComplete: boolean }[] = [];
  const renderer: SceneRenderer = new SceneRenderer(await createBounds(), {
    onScene(scene, retiredObjects, request) {
      disposeRetiredObjects(retiredObjects);
      publishedScenes.push({ scene, retiredObjects, isComplete: request !== null });
      onScene?.(renderer);
    },
    onError(error) {
      throw error;
    },
  });
  async function renderScene(dataList: DoodleData[], overrides: Partial<SceneRequest> = {}) {
    const items = dataList.map((data, index) => ({ id: `item-${index}`, data }));
    await renderer.requestScene({
      items,
      selection: null,
      animation: null,
      layout,
      zoom: NO_ZOOM,
      pixelRatio: 1,
      touchSerial: 0,
      ...overrides,
    });
    return publishedScenes.at(-1)!.scene;
  }
  return { renderer, renderScene, publishedScenes };
}

function createFrame(overrides: Partial<Frame>): Frame {
  const photo = createPicture(() => undefined);
  return {
    layout,
    photo,
    crop: null,
    scene: EMPTY_SCENE,
    progress: 1,
    openStrokes: [],
    touch: INITIAL_TOUCH_STATE,
    ...overrides,
  };
}

function getFramePixels(overrides: Partial<Frame>) {
  return drawPixels(layout.viewport, (canvas) => drawFrame(canvas, createFrame(overrides)));
}

/** Pixels whose opacity differs by more than antialiasing explains. */
function countDifferentPixels(first: Uint8Array, second: Uint8Array, tolerance = 64): number {
  return first.filter((value, index) => index % 4 === 3 && Math.abs(value - second[index]!) > tolerance).length;
}

test.each<[string, DoodleData[]]>([
  ["appending", [diagonal, horizontal, text, createStrokeData([[500, 3000]])]],
  ["removing a stroke under others", [horizontal, text]],
  ["removing text", [diagonal, horizontal]],
  ["moving text", [diagonal, horizontal, { ...text, transform: { x: 900, y: 3000, scale: 2, rotation: 1 } }]],
  ["reordering", [horizontal, diagonal, text]],
  ["removing everything", []],
])("after %s, the cached tile equals a fresh one", async (_change, nextItems) => {
  const { renderScene } = await createRenderer();
  await renderScene([diagonal, horizontal, text]);
  const updatedPixels = readImagePixels((await renderScene(nextItems)).baseTile!.image);
  const expectedPixels = readImagePixels((await (await createRenderer()).renderScene(nextItems)).baseTile!.image);
  expect(countDifferentPixels(updatedPixels.bytes, expectedPixels.bytes)).toBe(0);
  expect(updatedPixels.getColor(128, 129)).toBe(expectedPixels.getColor(128, 129));
});

test("appending an item does not draw the earlier ones again", async () => {
  const { renderScene } = await createRenderer();
  const readColor = jest.fn(() => "#FF0000");
  const observedStroke = Object.defineProperty({ ...diagonal }, "color", { get: readColor });
  await renderScene([observedStroke]);
  await renderScene([observedStroke, horizontal]);
  expect(readColor).toHaveBeenCalledTimes(1);
});

test("a frame makes the same draw calls for 20 and for 5,000 items", async () => {
  async function recordCalls(itemCount: number): Promise<string[]> {
    const scene = await (
      await createRenderer()
    ).renderScene(Array.from({ length: itemCount }, (_, index) => createStrokeData([[index % 4096, 2048]])));
    const calls: string[] = [];
    drawFrame(
      new Proxy({}, { get: (_target, name) => () => calls.push(String(name)) }) as SkCanvas,
      createFrame({ scene }),
    );
    return calls;
  }
  expect(await recordCalls(5000)).toEqual(await recordCalls(20));
});

describe("a photo with 1,200 items", () => {
  const dots = Array.from({ length: 1200 }, (_, index) => createStrokeData([[index * 3, 2048]]));

  test("shows its first items before all are drawn", async () => {
    const { renderScene, publishedScenes } = await createRenderer();
    await renderScene(dots);
    expect(publishedScenes.map(({ isComplete }) => isComplete)).toEqual([false, false, true]);
  });

  test("is not drawn further once its renderer is disposed of", async () => {
    const { renderScene, publishedScenes } = await createRenderer(
      jest.fn().mockImplementationOnce((renderer) => renderer.dispose()),
    );
    await renderScene(dots);
    expect(publishedScenes.filter(({ scene }) => scene !== EMPTY_SCENE)).toHaveLength(1);
  });

  test("gets a detail tile only when that is complete", async () => {
    const { renderScene, publishedScenes } = await createRenderer();
    await renderScene(dots, { zoom: { x: 0, y: 0, scale: 2 } });
    expect(publishedScenes.map(({ scene }) => scene.detailTile !== null)).toEqual([false, false, true]);
  });
});

describe("a long stroke", () => {
  const spiral = createStrokeData(
    Array.from({ length: 300 }, (_, index) =>
      [Math.cos, Math.sin].map((wave) => Math.round(2048 + index * 6 * wave(index / 12))),
    ),
  );
  const points = decodePoints(spiral.points);

  function extendStroke(cachedStrokes: CachedStroke[], pointCount: number): CachedStroke[] {
    return cacheOpenStrokes(
      cachedStrokes,
      [{ ...spiral, id: "own", points: points.slice(0, pointCount) }],
      layout.space,
    );
  }

  test("covers the same pixels before and after the finger lifts", async () => {
    const scene = await (await createRenderer()).renderScene([spiral]);
    const inProgress = getFramePixels({ openStrokes: [1, 65, 66, 131, 300].reduce(extendStroke, []) });
    expect(inProgress.countOpaquePixels()).toBeGreaterThan(5000);
    // Where two chunks meet, their antialiased edges add up.
    expect(countDifferentPixels(inProgress.bytes, getFramePixels({ scene }).bytes, 128)).toBe(0);
  });

  test("outlines each complete chunk once", () => {
    const [earlier] = extendStroke([], 130);
    const [later] = extendStroke([earlier!], 300);
    expect(later!.chunkPaths.map((path) => earlier!.chunkPaths.includes(path))).toEqual([true, true, false, false]);
  });
});

test("ink is sharp again after zooming", async () => {
  const zoom = { x: 0, y: 0, scale: 8 };
  const scene = await (await createRenderer()).renderScene([horizontal], { zoom });
  const pixels = getFramePixels({ scene, touch: { ...INITIAL_TOUCH_STATE, zoom } });
  const alphas = Array.from({ length: 256 }, (_, y) => pixels.getColor(136, y).slice(7));
  expect(alphas.filter((alpha) => alpha !== "00" && alpha !== "FF").length).toBeLessThanOrEqual(2);
  expect(pixels.getColor(136, 128)).toBe("#0000FFFF");
});

test("a movable selection leaves the tile and floats above it", async () => {
  const selection = { itemId: "item-0", color: "#FFFFFF", isMovable: true };
  const scene = await (await createRenderer()).renderScene([createAiData()], { selection });
  expect(readImagePixels(scene.baseTile!.image).countOpaquePixels()).toBe(0);
  expect(getFramePixels({ scene }).getColor(136, 128)).toBe("#FF0000FF");
});

test("every tile and artwork is retired exactly once", async () => {
  const { renderer, renderScene, publishedScenes } = await createRenderer();
  const selection = { itemId: "item-1", color: "#FFFFFF", isMovable: true };
  await renderScene([diagonal, text], { selection });
  await renderScene([diagonal, text], { selection, zoom: { x: 0, y: 0, scale: 2 } });
  await renderScene([horizontal]);
  await renderer.dispose();
  expect(
    publishedScenes.map(({ retiredObjects }) => [retiredObjects.tiles.length, retiredObjects.artworks.length]),
  ).toEqual([
    [0, 0],
    [0, 0],
    [2, 1],
    [1, 0],
  ]);
});

describe("hit testing", () => {
  const frame = {
    path: "M-1800 -1800l3600 0 0 3600 -3600 0z",
    fill: null,
    stroke: "#FF0000",
    strokeWidth: 40,
    isBehindSubject: false,
  };
  const items = [
    { name: "stroke", data: diagonal },
    { name: "text", data: text },
    { name: "ai", data: createAiData({ shapes: [frame] }) },
  ];

  test.each([
    ["the topmost item where two overlap", 2048, 2048, "text"],
    ["a stroke near its line", 1000, 1150, "stroke"],
    ["an AI doodle on its ink", 2048, 300, "ai"],
    ["nothing in the empty part of their bounds", 3000, 1000, undefined],
  ])("finds %s", async (_title, x, y, expectedName) => {
    expect((await createBounds()).findItemAt(items, { x, y }, 100)?.name).toBe(expectedName);
  });
});
