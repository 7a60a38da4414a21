import { createFakeFileStore } from "@dev/files.fake";
import { Skia } from "@shopify/react-native-skia";
import { readImagePixels } from "@tests/support/canvas-pixels";
import { createStrokeData } from "@tests/support/doodle-data";
import { fontSource } from "@tests/support/fallback-fonts";

import { DoodleBounds } from "@/rendering/doodles/bounds";
import { DoodleRaster } from "@/rendering/doodles/raster";
import { loadRenderResources } from "@/rendering/resources";
import type { FileStore } from "@/services/interfaces/files";

import { CheckpointFiles } from "./checkpoint-files";

const SPACE = { width: 4096, height: 4096 };

function createDots(dotCount: number) {
  return Array.from({ length: dotCount }, (_, index) =>
    createStrokeData([[(index * 977) % 4096, (index * 613) % 4096]], index % 2 ? "#FF7AAE" : "#64D2FF", 200),
  );
}

async function openPhoto(files: FileStore, items = createDots(300), pixelScale = 0.02, signal?: AbortSignal) {
  const raster = new DoodleRaster(
    new DoodleBounds(SPACE, await loadRenderResources(fontSource)),
    { region: { x: 0, y: 0, ...SPACE }, pixelScale },
    new CheckpointFiles(files, "cache/account", signal),
  );
  const createPathBuilder = jest.spyOn(Skia.PathBuilder, "Make").mockClear();
  await raster.renderStep(items);
  return { drawnCount: createPathBuilder.mock.calls.length, pixels: readImagePixels(raster.getTile().image).bytes };
}

let files: FileStore;
beforeEach(() => {
  files = createFakeFileStore({ fetch });
});
afterEach(() => jest.restoreAllMocks());

test("a reopened photo has the same pixels", async () => {
  const { pixels } = await openPhoto(files);

  expect((await openPhoto(files)).pixels).toEqual(pixels);
});

test.each([
  ["unchanged", 50, createDots(300), 0.02],
  ["with 20 new items", 70, createDots(320), 0.02],
  ["without one of its old items", 299, createDots(300).toSpliced(100, 1), 0.02],
  ["with one of its old items changed", 300, createDots(300).with(100, createStrokeData([[9, 9]])), 0.02],
  ["without its last 100 items", 200, createDots(200), 0.02],
  ["at another size", 300, createDots(300), 0.03],
])("a photo of 300 items that is reopened %s draws %d", async (_name, expectedCount, items, pixelScale) => {
  await openPhoto(files);

  expect((await openPhoto(files, items, pixelScale)).drawnCount).toBe(expectedCount);
});

test("the longest of several checkpoints is used", async () => {
  await openPhoto(files);
  await openPhoto(files, createDots(500));

  expect((await openPhoto(files, createDots(500))).drawnCount).toBe(50);
});

test("a photo with fewer than 200 items writes no file", async () => {
  await openPhoto(files, createDots(199));

  expect(await files.listFiles("cache/account/checkpoints")).toEqual([]);
});

test("a render that ends after its photo was closed writes no file", async () => {
  const controller = new AbortController();
  const render = openPhoto(files, createDots(300), 0.02, controller.signal);

  controller.abort();
  await render;

  expect(await files.listFiles("cache/account/checkpoints")).toEqual([]);
});

test("at most 24 files are kept", async () => {
  for (let index = 0; index < 30; index++) {
    await files.writeFile(`cache/account/checkpoints/${index}.png`, new Uint8Array(1));
  }

  await openPhoto(files);

  expect(await files.listFiles("cache/account/checkpoints")).toHaveLength(24);
});

test("a truncated file is ignored", async () => {
  await openPhoto(files);
  const [{ path }] = await files.listFiles("cache/account/checkpoints");
  await files.writeFile(path, (await files.readFile(path)).slice(0, -20));

  expect((await openPhoto(files)).drawnCount).toBe(300);
});

test("a failing file system does not fail the render", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(files, "listFiles").mockRejectedValue(new Error("I/O error"));

  expect((await openPhoto(files)).drawnCount).toBe(300);
});
