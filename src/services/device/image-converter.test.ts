import { ImageManipulator } from "expo-image-manipulator";

import { deviceImageConverter } from "./image-converter";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const OPTIONS = { maxLongEdge: 2048, quality: 0.85 };

function mockManipulator() {
  const image = { saveAsync: jest.fn(async () => ({ uri: "file:///b.jpg", width: 4, height: 3 })), release: jest.fn() };
  const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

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
