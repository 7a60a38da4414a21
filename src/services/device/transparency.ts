import { ImageFormat, type SkImage, Skia } from "@shopify/react-native-skia";
import { File, FileMode } from "expo-file-system";

import { createRasterSurface } from "@/rendering/doodles/surface";
import { openImage } from "@/rendering/image";

const SIGNATURE_BYTE_COUNT = 12;
/** PNG, GIF, WebP and AVIF. A camera's JPEG and HEIC files match none. */
const ALPHA_FORMAT_SIGNATURE = /^(\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavi)/s;

/** Reads only the signature of the file at `uri`. False when its content provider offers no file handle. */
export async function canHaveTransparency(uri: string): Promise<boolean> {
  const signature = await readSignature(uri).catch(() => "");
  return ALPHA_FORMAT_SIGNATURE.test(signature);
}

async function readSignature(uri: string): Promise<string> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return String.fromCharCode(...(await handle.readBytes(SIGNATURE_BYTE_COUNT)));
  } finally {
    handle.close();
  }
}

/** Deletes the PNG file at `uri`. The caller disposes of the image. */
async function consumePngFile(uri: string): Promise<SkImage> {
  const file = new File(uri);
  try {
    return openImage(await file.bytes());
  } finally {
    file.delete();
  }
}

/** True when the PNG file at `uri` has a pixel that is not opaque. Deletes the file. */
export async function detectTransparency(uri: string): Promise<boolean> {
  const image = await consumePngFile(uri);
  const pixels = image.readPixels();
  image.dispose();
  return pixels?.some((value, index) => index % 4 === 3 && value < 255) ?? true;
}

/** Replaces the PNG file at `uri` with a JPEG file of it on white, and returns the new URI. `quality` is from 0 to 1. */
export async function flattenPngFile(uri: string, quality: number): Promise<string> {
  const image = await consumePngFile(uri);
  const surface = createRasterSurface(image.width(), image.height());
  surface.getCanvas().clear(Skia.Color("white"));
  surface.getCanvas().drawImage(image, 0, 0);
  image.dispose();
  const snapshot = surface.makeImageSnapshot();
  const content = snapshot.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100));
  snapshot.dispose();
  surface.dispose();
  const jpegFile = new File(`${uri}.jpg`);
  await jpegFile.write(content);
  return jpegFile.uri;
}
