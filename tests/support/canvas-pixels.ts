import { AlphaType, ColorType, type SkCanvas, type SkImage } from "@shopify/react-native-skia";

import { createRasterSurface } from "@/rendering/doodles/surface";
import type { Size } from "@/utils/grid-layout";

export interface Pixels {
  bytes: Uint8Array;
  /** #RRGGBBAA. */
  getColor(x: number, y: number): string;
  /** The pixels that are more than half opaque, in one column or in all. */
  countOpaquePixels(column?: number): number;
}

export function readImagePixels(image: SkImage): Pixels {
  const size = { width: image.width(), height: image.height() };
  const bytes = Uint8Array.from(
    image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })!,
  );
  return {
    bytes,
    getColor(x, y) {
      const offset = (y * size.width + x) * 4;
      return `#${Buffer.from(bytes.subarray(offset, offset + 4))
        .toString("hex")
        .toUpperCase()}`;
    },
    countOpaquePixels: (column) =>
      bytes.filter(
        (value, index) =>
          index % 4 === 3 && value > 127 && (column === undefined || (index >> 2) % size.width === column),
      ).length,
  };
}

export function drawPixels({ width, height }: Size, draw: (canvas: SkCanvas) => void): Pixels {
  const surface = createRasterSurface(width, height);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const pixels = readImagePixels(image);
  image.dispose();
  surface.dispose();
  return pixels;
}
