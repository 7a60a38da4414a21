import { ImageManipulator, SaveFormat, type SaveOptions } from "expo-image-manipulator";
import { Platform } from "react-native";

import type { ConvertedImage, ImageConverter } from "@/services/interfaces/image-converter";

import { canHaveTransparency, flattenPngFile } from "./transparency";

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

export const deviceImageConverter: ImageConverter = {
  async convertToJpeg(sourceUri, { maxLongEdge, quality }) {
    // The JPEG encoder composites on white on iOS and on black on Android, and the manipulator has no background option.
    if (Platform.OS === "android" && (await canHaveTransparency(sourceUri))) {
      const { uri, width, height } = await transcodeImage(sourceUri, maxLongEdge, { format: SaveFormat.PNG });
      return { uri: await flattenPngFile(uri, quality), width, height };
    }
    return transcodeImage(sourceUri, maxLongEdge, { format: SaveFormat.JPEG, compress: quality });
  },
};
