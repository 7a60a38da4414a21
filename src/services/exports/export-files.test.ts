import { createScenePhoto, createStripedJpeg, decodeImage } from "@tests/keepsakes/fixtures";
import { createTestServices } from "@tests/support/services";

import { createCollageScene } from "@/rendering/collage";
import { AppError } from "@/services/api/errors";

import { downsampleLargeImage } from "./downsample-image";
import { createExportFile, createPreviewFile } from "./export-files";
import { createPhotoKeepsake } from "./keepsake";

const account = { cacheDirectory: "cache/account" };

describe("a high-resolution collage", () => {
  async function getSourceKeys(photoCount: number, previewSize = { width: 2048, height: 1536 }) {
    const readImage = jest.fn(async (_image) => createStripedJpeg(40, 30, ["blue"]));
    const scene = createCollageScene(Array(photoCount).fill(createScenePhoto("a", previewSize)));
    await createExportFile(
      { services: createTestServices(), account: { ...account, images: { readImage } } },
      { keepsake: { format: "collage", scene, fingerprint: "collage" }, resolution: "high", albumId: null },
    );
    return [...new Set(readImage.mock.calls.map(([{ key }]) => key))];
  }

  test("of 4 photos reads originals, because its cells are larger than the previews", async () => {
    expect(await getSourceKeys(4)).toEqual(["a/original"]);
  });

  test("of 16 photos reads previews, because they cover its cells", async () => {
    expect(await getSourceKeys(16)).toEqual(["a/preview"]);
  });

  test("of 16 panoramas reads originals, because the cells are taller than the previews", async () => {
    expect(await getSourceKeys(16, { width: 2048, height: 512 })).toEqual(["a/original"]);
  });
});

test("a preview that fell back to a thumbnail is rendered again once the download works", async () => {
  const readImage = jest
    .fn(async ({ key }) => createStripedJpeg(40, 30, [key === "a/preview" ? "blue" : "red"]))
    .mockRejectedValueOnce(new AppError("network", "Download of key=a/preview failed"));
  const services = createTestServices();
  const context = { services, account: { ...account, images: { readImage, isAvailableOffline: async () => true } } };
  const keepsake = createPhotoKeepsake(createScenePhoto("a"));
  await createPreviewFile(context, keepsake);

  const path = await createPreviewFile(context, keepsake);

  expect(decodeImage(await services.files.readFile(path)).getColorName(10, 10)).toBe("blue");
});

describe("downsampleLargeImage", () => {
  const largeContent = createStripedJpeg(4400, 3300, ["blue"]);

  test("reduces 14.5 MP to the drawn size", async () => {
    const content = await downsampleLargeImage({ services: createTestServices(), account }, largeContent, 400);

    expect(decodeImage(content).size).toEqual({ width: 400, height: 300 });
  });

  test.each([
    ["12 MP", createStripedJpeg(4032, 3024, ["blue"]), 400],
    ["14.5 MP that is drawn at full size", largeContent, 4400],
  ])("returns %s unchanged", async (_name, content, drawnLongEdge) => {
    const result = await downsampleLargeImage({ services: createTestServices(), account }, content, drawnLongEdge);

    expect(result).toBe(content);
  });

  test("leaves no file when the conversion fails", async () => {
    const convertToJpeg = () => Promise.reject(new Error("No space left"));
    const services = createTestServices({ imageConverter: { convertToJpeg } });

    await expect(downsampleLargeImage({ services, account }, largeContent, 400)).rejects.toThrow("No space left");
    expect(await services.files.listFiles("cache/account/downsampled")).toEqual([]);
  });
});
