import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkColorFilter,
  type SkImage,
  type SkPaint,
  TileMode,
} from "@shopify/react-native-skia";

import { AppError } from "@/services/api/errors";
import { separateColorProfile } from "@/utils/color-profile";
import type { Rect, Size } from "@/utils/grid-layout";

import { drawWithPaint } from "./paint";

/**
 * Calls `draw` with a paint that shows the JPEG `content` stretched over `bounds`. The function is synchronous and
 * disposes of the image, so two decoded images never exist at once.
 */
export function drawWithImagePaint(content: Uint8Array, bounds: Rect, draw: (paint: SkPaint) => void): void {
  const { content: untaggedContent, gamutMatrix } = separateColorProfile(content);
  const image = openImage(untaggedContent);
  const matrix = Skia.Matrix()
    .translate(bounds.x, bounds.y)
    .scale(bounds.width / image.width(), bounds.height / image.height());
  // A shader, because drawImageRect's strict source constraint turns mipmaps off, and a reduction then aliases.
  const shader = image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.Nearest, matrix);
  const gamutFilter = gamutMatrix && createGamutFilter(gamutMatrix);
  try {
    drawWithPaint({ color: "black" }, (paint) => {
      paint.setShader(shader);
      if (gamutFilter) {
        paint.setColorFilter(gamutFilter);
      }
      draw(paint);
    });
  } finally {
    gamutFilter?.dispose();
    shader.dispose();
    matrix.dispose();
    image.dispose();
  }
}

/** Assumes the transfer curve of sRGB, which Display P3 shares and Adobe RGB approximates. */
function createGamutFilter(gamutMatrix: number[][]): SkColorFilter {
  const toLinear = Skia.ColorFilter.MakeSRGBToLinearGamma();
  const toGamut = Skia.ColorFilter.MakeMatrix([...gamutMatrix.flatMap((row) => [...row, 0, 0]), 0, 0, 0, 1, 0]);
  const fromLinear = Skia.ColorFilter.MakeLinearToSRGBGamma();
  const toLinearSrgb = Skia.ColorFilter.MakeCompose(toGamut, toLinear);
  const filter = Skia.ColorFilter.MakeCompose(fromLinear, toLinearSrgb);
  for (const part of [toLinear, toGamut, fromLinear, toLinearSrgb]) {
    part.dispose();
  }
  return filter;
}

/** On a phone, this reads only the header of `content`. */
export function readImageSize(content: Uint8Array): Size {
  const image = openImage(content);
  const size = { width: image.width(), height: image.height() };
  image.dispose();
  return size;
}

/** The caller disposes of the image. */
export function openImage(content: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(content);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new AppError("unreadable_image", `Skia cannot decode an image with byteCount=${content.length}`);
  }
  return image;
}
