import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { File, FileMode } from "expo-file-system";

import { createRasterSurface } from "@/rendering/doodles/surface";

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

/** Replaces the PNG file at `uri` with a JPEG file of it on white, and returns the new URI. `quality` is from 0 to 1. */
export async function flattenPngFile(uri: string, quality: number): Promise<string> {
  const pngFile = new File(uri);
  const content = await pngFile.bytes();
  pngFile.delete();
  const jpegFile = new File(`${uri}.jpg`);
  await jpegFile.write(encodeOnWhite(content, quality));
  return jpegFile.uri;
}

function encodeOnWhite(content: Uint8Array, quality: number): Uint8Array {
  const data = Skia.Data.fromBytes(content);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new Error(`Skia cannot decode a PNG with byteCount=${content.length}`);
  }
  const surface = createRasterSurface(image.width(), image.height());
  surface.getCanvas().clear(Skia.Color("white"));
  surface.getCanvas().drawImage(image, 0, 0);
  image.dispose();
  const snapshot = surface.makeImageSnapshot();
  const jpegContent = snapshot.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100));
  snapshot.dispose();
  surface.dispose();
  return jpegContent;
}
