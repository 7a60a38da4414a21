import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { readImagePixels } from "@tests/support/canvas-pixels";
import { File } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { Platform } from "react-native";

import { createRasterSurface } from "@/rendering/doodles/surface";

import { deviceFiles } from "./files";
import { deviceImageConverter } from "./image-converter";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const OPTIONS = { maxLongEdge: 2048, quality: 0.85 };

afterEach(() => jest.restoreAllMocks());

function mockManipulator() {
  const image = { saveAsync: jest.fn(async () => ({ uri: "file:///b.jpg", width: 4, height: 3 })), release: jest.fn() };
  const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

async function createFile(name, content) {
  await deviceFiles.writeFile(`cache/${name}`, content);
  return deviceFiles.getUri(`cache/${name}`);
}

/** The left half is black, and the right half has `backgroundColor`. */
function createPng(backgroundColor = "transparent") {
  const surface = createRasterSurface(32, 16);
  surface.getCanvas().clear(Skia.Color(backgroundColor));
  surface.getCanvas().drawRect(Skia.XYWHRect(0, 0, 16, 16), Skia.Paint());
  return surface.makeImageSnapshot().encodeToBytes(ImageFormat.PNG);
}

/** Converts a file with `sourceContent` on Android, where the manipulator always writes `outputContent`. */
async function convertOnAndroid(sourceContent, outputContent = createPng()) {
  jest.replaceProperty(Platform, "OS", "android");
  const { image } = mockManipulator();
  image.saveAsync.mockImplementation(async () => ({
    uri: await createFile("out.png", outputContent),
    width: 32,
    height: 16,
  }));
  const sourceUri = await createFile("source.jpg", sourceContent);
  const { uri } = await deviceImageConverter.convertToJpeg(sourceUri, { ...OPTIONS, maxLongEdge: 9000 });
  return {
    content: await new File(uri).bytes(),
    format: image.saveAsync.mock.lastCall[0].format,
    maxWidth: ImageManipulator.manipulate.mock.lastCall[1].maxWidth,
  };
}

test("on Android, a transparent PNG is flattened at 4096 px at most", async () => {
  expect(await convertOnAndroid(createPng())).toMatchObject({ format: "png", maxWidth: 4096 });
});

test("on Android, an opaque PNG is encoded as JPEG at the requested size", async () => {
  expect(await convertOnAndroid(createPng("red"), createPng("red"))).toMatchObject({ format: "jpeg", maxWidth: 9000 });
});

test("on Android, the transparent part of a PNG becomes white", async () => {
  const { content } = await convertOnAndroid(createPng());

  const pixels = readImagePixels(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(content)));
  expect([pixels.getColor(4, 8), pixels.getColor(28, 8)]).toEqual(["#000000FF", "#FFFFFFFF"]);
});

test.each([
  ["GIF", "GIF89a\0\0\0\0\0\0", "png"],
  ["WebP", "RIFF\n\0\0\0WEBP", "png"],
  ["AVIF", "\0\0\0\x20ftypavif", "png"],
  ["HEIC", "\0\0\0\x18ftypheic", "jpeg"],
  ["JPEG", "\xff\xd8\xff\xe0\0\x10JFIF\0\x01", "jpeg"],
])("on Android, a %s file leaves the manipulator in the expected format", async (_name, signature, expectedFormat) => {
  const { format } = await convertOnAndroid(Uint8Array.from(Buffer.from(signature, "latin1")));

  expect(format).toBe(expectedFormat);
});

test("a file named .jpg is still decoded, bounded and encoded as JPEG, because it may be HEIC", async () => {
  const { image } = mockManipulator();

  const converted = await deviceImageConverter.convertToJpeg("file:///a.jpg", OPTIONS);

  expect(converted).toEqual({ uri: "file:///b.jpg", width: 4, height: 3 });
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith("file:///a.jpg", { maxWidth: 2048, maxHeight: 2048 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.85 });
});

test("the native objects are released when encoding fails", async () => {
  const { image, context } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error("No space left"));

  await expect(deviceImageConverter.convertToJpeg("file:///a.jpg", OPTIONS)).rejects.toThrow("No space left");

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});
