import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { ImageConverter } from "@/services/interfaces/image-converter";

/** The manipulator applies the EXIF orientation when it decodes, and writes no metadata when it encodes. */
export const deviceImageConverter: ImageConverter = {
  async convertToJpeg(sourceUri, { maxLongEdge, quality }) {
    // Bounding the decode itself keeps a 200 megapixel photo from ever being in memory at full size.
    const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxLongEdge, maxHeight: maxLongEdge });
    try {
      const image = await context.renderAsync();
      try {
        return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      } finally {
        image.release();
      }
    } finally {
      context.release();
    }
  },
};
