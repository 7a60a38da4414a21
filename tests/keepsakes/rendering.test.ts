import { Skia } from "@shopify/react-native-skia";
import { createStrokeData } from "@tests/support/doodle-data";
import { Dimensions } from "react-native";

import { createCollageScene } from "@/rendering/collage";
import { readImageSize } from "@/rendering/image";
import { createPhotoScene } from "@/rendering/photo";
import { createScrapbookScene, type Scrapbook } from "@/rendering/scrapbook";

import { addDisplayP3Profile, createScenePhoto, createStripedJpeg, renderContent, renderPixels } from "./fixtures";

const RED_LINE = {
  data: createStrokeData(
    [
      [1900, 2048],
      [1950, 2048],
      [2000, 2048],
      [2050, 2048],
      [2100, 2048],
    ],
    "#FF0000",
    200,
  ),
};

function createPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, () => createScenePhoto("blue"));
}

function createScrapbook(overrides: Partial<Scrapbook> = {}) {
  const prints = ["red", "lime", "blue", "yellow"].map((color) => ({ photo: createScenePhoto(color), caption: "Mia" }));
  return createScrapbookScene({
    title: "Paris",
    contributors: "by Mia",
    dates: "Jan 8, 2027",
    themeName: "cream",
    prints,
    ...overrides,
  });
}

afterEach(() => jest.restoreAllMocks());

describe("photo", () => {
  test("the photo format is uncropped and has its doodles", async () => {
    const photo = createScenePhoto("photo", { width: 300, height: 100, items: [RED_LINE] });
    const readImage = async () => createStripedJpeg(300, 100, ["lime", "blue", "yellow"]);

    const image = await renderPixels(createPhotoScene(photo, { isCropped: false }), { longEdge: 2048, readImage });

    expect(image.size).toEqual({ width: 2048, height: 683 });
    expect([20, 1000, 2030].map((x) => image.getColorName(x, 341))).toEqual(["lime", "red", "yellow"]);
  });

  test.each([
    [0, "lime"],
    [0.5, "red"],
    [1, "yellow"],
  ])(
    "with cropOffset %d the centre of a cell is %s, so doodles move with the crop",
    async (cropOffset, expectedColor) => {
      const photo = createScenePhoto("photo", { width: 300, height: 100, cropOffset, items: [RED_LINE] });
      const readImage = async () => createStripedJpeg(300, 100, ["lime", "blue", "yellow"]);

      const image = await renderPixels(createPhotoScene(photo, { isCropped: true }), { longEdge: 640, readImage });

      expect(image.getColorName(320, 320)).toBe(expectedColor);
    },
  );

  test("the last of 100 doodles is on top", async () => {
    const items = [...Array(99).fill(RED_LINE), { data: { ...RED_LINE.data, color: "#FFFF00" } }];

    const image = await renderPixels(createPhotoScene(createScenePhoto("blue", { items }), { isCropped: true }), {
      longEdge: 640,
    });

    expect(image.getColorName(310, 320)).toBe("yellow");
  });

  test("one-pixel stripes reduce to an even grey without aliasing", async () => {
    const readImage = async () => createStripedJpeg(2000, 1500, ["black", "white"], 2000);

    const image = await renderPixels(createPhotoScene(createScenePhoto("photo"), { isCropped: false }), {
      longEdge: 330,
      readImage,
    });

    const deviations = Array.from({ length: 330 }, (_, x) => Math.abs(image.getPixel(x, 100)[0]! - 128));
    expect(Math.max(...deviations)).toBeLessThan(5);
  });

  test("the Display P3 pixel (200, 100, 50) is exported as sRGB (215, 93, 31) ± 3", async () => {
    const readImage = async () => addDisplayP3Profile(createStripedJpeg(40, 30, ["rgb(200, 100, 50)"]));

    const image = await renderPixels(createPhotoScene(createScenePhoto("photo"), { isCropped: false }), { readImage });

    const deviations = [215, 93, 31].map((value, index) => Math.abs(image.getPixel(200, 150)[index]! - value));
    expect(Math.max(...deviations)).toBeLessThanOrEqual(3);
  });

  test("a file that is no image fails with unreadable_image", async () => {
    const readImage = async () => new TextEncoder().encode("not an image");

    await expect(renderContent(createCollageScene(createPhotos(2)), { readImage })).rejects.toMatchObject({
      code: "unreadable_image",
    });
  });
});

describe("collage", () => {
  test.each([
    [2, 1047],
    [3, 1386],
    [4, 2048],
    [9, 2048],
  ])("%d photos give an image of %d x 2048", async (photoCount, width) => {
    const content = await renderContent(createCollageScene(createPhotos(photoCount)), { longEdge: 2048 });

    expect(readImageSize(content)).toEqual({ width, height: 2048 });
  });

  test("cells are in cellIndex order on white", async () => {
    const photos = ["red", "lime", "blue", "yellow"].map((color) => createScenePhoto(color));

    const image = await renderPixels(createCollageScene(photos), { longEdge: 1000 });

    const points = [
      [250, 250],
      [750, 250],
      [250, 750],
      [750, 750],
      [500, 500],
    ] as const;
    expect(points.map(([x, y]) => image.getColorName(x, y))).toEqual(["red", "lime", "blue", "yellow", "white"]);
  });

  test.each([2048, 4096])(
    "16 photos of 4032x3024 at pixel ratio 3 give %d px, with one decoded source at a time",
    async (longEdge) => {
      Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
      const source = createStripedJpeg(4032, 3024, ["blue"]);
      const openImage = Skia.Image.MakeImageFromEncoded.bind(Skia.Image);
      const disposeSpies: jest.SpyInstance[] = [];
      const countOpenImages = () => disposeSpies.filter((spy) => spy.mock.calls.length === 0).length;
      const openImageCounts: number[] = [];
      jest.spyOn(Skia.Image, "MakeImageFromEncoded").mockImplementation((data) => {
        const image = openImage(data)!;
        disposeSpies.push(jest.spyOn(image, "dispose"));
        openImageCounts.push(countOpenImages());
        return image;
      });

      const content = await renderContent(createCollageScene(createPhotos(16)), {
        longEdge,
        readImage: async () => source,
      });

      expect(openImageCounts).toEqual(Array(16).fill(1));
      expect(countOpenImages()).toBe(0);
      expect(readImageSize(content)).toEqual({ width: longEdge, height: longEdge });
    },
    180_000,
  );

  test("progress rises with each photo", async () => {
    const fractions: number[] = [];

    await renderContent(createCollageScene(createPhotos(3)), {
      longEdge: 100,
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual([0, 0.25, 0.5, 0.75]);
  });

  test("a cancelled render reads no further photo", async () => {
    const controller = new AbortController();
    const readImage = jest.fn(async () => {
      controller.abort();
      return createStripedJpeg(40, 30, ["blue"]);
    });

    await expect(
      renderContent(createCollageScene(createPhotos(9)), { readImage, signal: controller.signal }),
    ).rejects.toMatchObject({ name: "AbortError" });
    expect(readImage).toHaveBeenCalledTimes(1);
  });
});

describe("scrapbook", () => {
  test("prints are in cellIndex order", async () => {
    const image = await renderPixels(createScrapbook());

    const points = [
      [270, 400],
      [730, 400],
      [270, 900],
      [730, 900],
    ] as const;
    expect(points.map(([x, y]) => image.getColorName(x, y))).toEqual(["red", "lime", "blue", "yellow"]);
  });

  test("the midnight theme has dark paper", async () => {
    const image = await renderPixels(createScrapbook({ themeName: "midnight" }));

    expect(image.countDarkPixels({ x: 0, y: 0, width: 10, height: 10 })).toBe(100);
  });

  test.each([
    ["40 wide letters", "W".repeat(40)],
    ["40 emoji", "🖤".repeat(40)],
    ["Arabic", "رحلة إلى باريس مع الأصدقاء في الصيف"],
  ])("a title of %s stays inside the heading", async (_name, title) => {
    const image = await renderPixels(createScrapbook({ title, prints: [] }));

    const insideCount = image.countDarkPixels({ x: 50, y: 24, width: 790, height: 146 });
    expect(insideCount).toBeGreaterThan(2000);
    expect(image.countDarkPixels({ x: 0, y: 0, width: 1000, height: 400 })).toBe(insideCount);
  });
});
