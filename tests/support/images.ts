import { URL } from "node:url";

import { ImageFormat, Skia, type SkCanvas } from "@shopify/react-native-skia";

import { createRasterSurface } from "@/rendering/doodles/surface";
import type { ImageConverter } from "@/services/interfaces/image-converter";

/** A URI that the test services can read, like the temporary file of a camera or picker. */
export function createFileUri(content: Uint8Array | Blob): string {
  return URL.createObjectURL(content instanceof Blob ? content : new Blob([new Uint8Array(content)]));
}

export async function readFileUri(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function createJpeg({ width = 64, height = 48, color = "teal" } = {}): Uint8Array {
  return encodeJpeg(width, height, 95, (canvas) => canvas.clear(Skia.Color(color)));
}

export function createPhotoUri(options?: Parameters<typeof createJpeg>[0]): string {
  return createFileUri(createJpeg(options));
}

/** Converts with Skia, which reads fewer formats than a phone does. */
export const skiaImageConverter: ImageConverter = {
  async convertToJpeg(sourceUri, { maxLongEdge, quality }) {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await readFileUri(sourceUri)));
    if (!image) {
      throw new Error(`Cannot decode sourceUri=${sourceUri}`);
    }
    const scale = Math.min(1, maxLongEdge / Math.max(image.width(), image.height()));
    const width = Math.max(1, Math.round(image.width() * scale));
    const height = Math.max(1, Math.round(image.height() * scale));
    const content = encodeJpeg(width, height, quality * 100, (canvas) => {
      canvas.clear(Skia.Color("white"));
      canvas.scale(width / image.width(), height / image.height());
      canvas.drawImage(image, 0, 0);
    });
    image.dispose();
    return { uri: createFileUri(content), width, height };
  },
};

function encodeJpeg(width: number, height: number, quality: number, draw: (canvas: SkCanvas) => void): Uint8Array {
  const surface = createRasterSurface(width, height);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const content = image.encodeToBytes(ImageFormat.JPEG, quality);
  image.dispose();
  surface.dispose();
  return content;
}
