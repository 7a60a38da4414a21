import { createScenePhoto } from "@tests/keepsakes/fixtures";

import { AppError } from "@/services/api/errors";

import { type ImageQuality, ImageReader } from "./image-reader";

/** A phone on which every download fails. Each file's content is its key. */
function createOfflineReader(quality: ImageQuality, cachedKeys: string[]) {
  const requestedKeys: string[] = [];
  const reader = new ImageReader(
    {
      isAvailableOffline: async ({ key }) => cachedKeys.includes(key),
      async readImage({ key }) {
        requestedKeys.push(key);
        if (!cachedKeys.includes(key)) {
          throw new AppError("network", `Download of key=${key} failed`);
        }
        return Buffer.from(key);
      },
    },
    quality,
  );
  const readKey = async (photo = createScenePhoto("a")) => String(await reader.readImage(photo));
  return { reader, readKey, requestedKeys };
}

test("the original is read where it exists", async () => {
  const { readKey } = createOfflineReader("original", ["a/original", "a/preview"]);

  expect(await readKey()).toBe("a/original");
});

test("a photo whose original was purged is read from its preview, which is no fallback", async () => {
  const { reader, readKey } = createOfflineReader("original", ["a/preview"]);

  expect(await readKey(createScenePhoto("a", { original: null }))).toBe("a/preview");
  expect(reader.hasUsedFallback).toBe(false);
});

test("a failed download falls back to the largest cached file", async () => {
  const { reader, readKey } = createOfflineReader("original", ["a/preview", "a/thumbnail"]);

  expect(await readKey()).toBe("a/preview");
  expect(reader.hasUsedFallback).toBe(true);
});

test("after one failed download, cached photos wait for no other", async () => {
  const { readKey, requestedKeys } = createOfflineReader("original", ["a/preview", "b/preview"]);

  await readKey(createScenePhoto("a"));
  await readKey(createScenePhoto("b"));

  expect(requestedKeys).toEqual(["a/original", "a/preview", "b/preview"]);
});

test("a photo without any cached file fails with the download's error", async () => {
  await expect(createOfflineReader("preview", []).readKey()).rejects.toMatchObject({ code: "network" });
});
