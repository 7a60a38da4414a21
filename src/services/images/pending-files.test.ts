import { PendingFiles } from "./pending-files";

/** Returns the dimensions of each converted file by name. `getByteCount` gives the file size for a pixel count. */
async function importPhoto(width, height, getByteCount = () => 1) {
  const images = new Map([["source", { width, height }]]);
  const imageConverter = {
    async convertToJpeg(uri, { maxLongEdge }) {
      const source = images.get(uri);
      const scale = Math.min(1, maxLongEdge / Math.max(source.width, source.height));
      images.set("temporary", { width: Math.round(source.width * scale), height: Math.round(source.height * scale) });
      return { uri: "temporary", ...images.get("temporary") };
    },
  };
  const files = {
    getUri: (path) => path,
    moveFile: async (uri, path) => void images.set(path, images.get(uri)),
    listFiles: async () =>
      [...images].map(([path, size]) => ({ path, byteCount: getByteCount(size.width * size.height) })),
  };
  const photo = await new PendingFiles({ files, imageConverter }, "documents/pending").importPhoto("id", "source");
  return Object.fromEntries(["thumbnail", "preview", "original"].map((name) => [name, images.get(photo[name].path)]));
}

test("a 12 megapixel photo keeps its original size", async () => {
  expect(await importPhoto(4032, 3024)).toEqual({
    thumbnail: { width: 682, height: 512 },
    preview: { width: 2048, height: 1536 },
    original: { width: 4032, height: 3024 },
  });
});

test("a 200 megapixel photo is scaled to just under 64 megapixels", async () => {
  expect((await importPhoto(16_320, 12_240)).original).toEqual({ width: 9234, height: 6926 });
});

test("an original over 60 MB is scaled down until it fits", async () => {
  expect((await importPhoto(8000, 6000, (pixelCount) => pixelCount * 2)).original).toEqual({
    width: 6000,
    height: 4500,
  });
});

test("a 790×36861 screenshot gets a 44×2048 preview", async () => {
  expect((await importPhoto(790, 36_861)).preview).toEqual({ width: 44, height: 2048 });
});
