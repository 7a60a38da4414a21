import type { ImageConverter } from "@/services/interfaces/image-converter";

/** The browser applies the EXIF orientation when it decodes, and a canvas has no metadata. */
export const previewImageConverter: ImageConverter = {
  async convertToJpeg(sourceUri, { maxLongEdge, quality }) {
    const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
    const scale = Math.min(1, maxLongEdge / Math.max(bitmap.width, bitmap.height));
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d");
    if (!context) {
      throw new Error(`No 2D context exists for width=${width} and height=${height}`);
    }
    context.fillStyle = "white";
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
    return { uri: URL.createObjectURL(blob), width, height };
  },
};
