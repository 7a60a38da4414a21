import { ClipOp, type SkCanvas } from "@shopify/react-native-skia";

import type { RenderResources } from "@/rendering/resources";
import type { DoodleData } from "@/services/api/types";
import { getSpaceSize } from "@/utils/doodle-geometry";
import type { Size } from "@/utils/grid-layout";
import { decodePoints } from "@/utils/point-codec";

import { disposeArtwork, drawArtwork } from "./artwork";
import { createArtwork } from "./create-artwork";
import { drawStroke } from "./stroke";

/** Draws one item in length units. `space` comes from `getSpaceSize`. */
export function drawDoodle(canvas: SkCanvas, data: DoodleData, space: Size, resources: RenderResources): void {
  if (data.type === "stroke") {
    drawStroke(canvas, { ...data, points: decodePoints(data.points) }, space);
    return;
  }
  const artwork = createArtwork(data, space, resources);
  drawArtwork(canvas, artwork, data.transform, space);
  disposeArtwork(artwork);
}

/** Draws `items` in order, as vectors clipped to a photo that covers (0, 0) to `photoSize` on `canvas`. */
export function drawDoodles(
  canvas: SkCanvas,
  items: readonly { data: DoodleData | null }[],
  photoSize: Size,
  resources: RenderResources,
): void {
  const space = getSpaceSize(photoSize);
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, width: photoSize.width, height: photoSize.height }, ClipOp.Intersect, true);
  canvas.scale(photoSize.width / space.width, photoSize.height / space.height);
  for (const { data } of items) {
    if (data !== null) {
      drawDoodle(canvas, data, space, resources);
    }
  }
  canvas.restore();
}
