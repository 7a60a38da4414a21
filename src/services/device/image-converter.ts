import { ImageManipulator, SaveFormat, type SaveOptions } from "expo-image-manipulator";
import { Platform } from "react-native";

import type { ConvertedImage, ImageConverter } from "@/services/interfaces/image-converter";

import { canHaveTransparency, detectTransparency, flattenPngFile } from "./transparency";

const SAMPLE_LONG_EDGE = 512;
/** Flattening holds three decoded copies and blocks the JS thread. At 64 megapixels they would take 768 MB. */
const MAX_FLATTENED_LONG_EDGE = 4096;

/** The manipulator applies the EXIF orientation when it decodes, and writes no metadata when it encodes. */
async function transcodeImage(sourceUri: string, maxLongEdge: number, options: SaveOptions): Promise<ConvertedImage> {
  // Bounding the decode itself keeps a 200 megapixel photo from ever being in memory at full size.
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxLongEdge, maxHeight: maxLongEdge });
  try {
    const image = await context.renderAsync();
    try {
      return await image.saveAsync(options);
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}

/** Inspects a small copy, so that an opaque image such as a screenshot is never decoded by Skia at full size. */
async function hasTransparency(sourceUri: string): Promise<boolean> {
  if (!(await canHaveTransparency(sourceUri))) {
    return false;
  }
  const sample = await transcodeImage(sourceUri, SAMPLE_LONG_EDGE, { format: SaveFormat.PNG });
  return detectTransparency(sample.uri);
}

export const deviceImageConverter: ImageConverter = {
  async convertToJpeg(sourceUri, { maxLongEdge, quality }) {
    // The JPEG encoder composites on white on iOS and on black on Android, and the manipulator has no background option.
    if (Platform.OS === "android" && (await hasTransparency(sourceUri))) {
      const longEdge = Math.min(maxLongEdge, MAX_FLATTENED_LONG_EDGE);
      const { uri, width, height } = await transcodeImage(sourceUri, longEdge, { format: SaveFormat.PNG });
      return { uri: await flattenPngFile(uri, quality), width, height };
    }
    return transcodeImage(sourceUri, maxLongEdge, { format: SaveFormat.JPEG, compress: quality });
  },
};
