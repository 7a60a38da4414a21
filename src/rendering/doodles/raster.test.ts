import { AlphaType, Skia } from "@shopify/react-native-skia";
import { createStrokeData } from "@tests/support/doodle-data";
import { fontSource } from "@tests/support/fallback-fonts";

import { loadRenderResources } from "@/rendering/resources";

import { DoodleBounds } from "./bounds";
import { DoodleRaster } from "./raster";

const SPACE = { width: 4096, height: 4096 };
const REGION = { x: 130, y: 70, width: 3900, height: 3900 };

/** 300 lines whose bounds all overlap. Neighbours differ in colour. */
const items = Array.from({ length: 300 }, (_, index) =>
  createStrokeData(
    [
      [200 + index * 12, 200],
      [3900 - index * 12, 3900],
    ],
    ["#FF0000", "#00FF00", "#0000FF"][index % 3],
  ),
);

const crossingLine = createStrokeData(
  [
    [300, 1200],
    [3800, 2900],
  ],
  "#FFFFFF",
);

async function createRaster() {
  return new DoodleRaster(new DoodleBounds(SPACE, await loadRenderResources(fontSource)), {
    region: REGION,
    pixelScale: 0.031,
  });
}

async function renderPixels(raster: DoodleRaster, dataList) {
  await raster.renderStep(dataList);
  const { image } = raster.getTile();
  return Array.from(image.readPixels(0, 0, { ...image.getImageInfo(), alphaType: AlphaType.Premul })!);
}

afterEach(() => jest.restoreAllMocks());

test("an undo among 300 overlapping strokes draws only the 49 recent ones", async () => {
  const raster = await createRaster();
  await raster.renderStep(items);
  const createPathBuilder = jest.spyOn(Skia.PathBuilder, "Make");

  await raster.renderStep(items.slice(0, -1));

  // One more path is the clip.
  expect(createPathBuilder).toHaveBeenCalledTimes(50);
});

test.each([
  ["the last", 299],
  ["the first after the checkpoint", 250],
  ["the last in the checkpoint", 249],
  ["the first", 0],
])("removing %s of 300 strokes gives the pixels of a fresh render", async (_name, removedIndex) => {
  const remainingItems = items.toSpliced(removedIndex, 1);
  const raster = await createRaster();
  await raster.renderStep(items.with(removedIndex, crossingLine));

  const pixels = await renderPixels(raster, remainingItems);

  const expectedPixels = await renderPixels(await createRaster(), remainingItems);
  // Skia antialiases an edge slightly differently under a clip.
  expect(pixels.filter((value, index) => Math.abs(value - expectedPixels[index]) > 64)).toEqual([]);
});

test("removing the first and the last dot draws none of the distant dots between them", async () => {
  const dots = [500, 1500, 2500, 3500].map((x) => createStrokeData([[x, x]]));
  const raster = await createRaster();
  await raster.renderStep(dots);
  const createPathBuilder = jest.spyOn(Skia.PathBuilder, "Make");

  await raster.renderStep(dots.slice(1, -1));

  // The one path is the clip.
  expect(createPathBuilder).toHaveBeenCalledTimes(1);
});

test("removing 200 of 300 strokes gives the pixels of a fresh render", async () => {
  const raster = await createRaster();
  await raster.renderStep(items);

  const pixels = await renderPixels(raster, items.slice(200));

  expect(pixels).toEqual(await renderPixels(await createRaster(), items.slice(200)));
});
