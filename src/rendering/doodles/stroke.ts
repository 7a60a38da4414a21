import { type SkCanvas, Skia, type SkPath } from "@shopify/react-native-skia";

import type { Stroke } from "@/utils/doodle-geometry";
import type { Size } from "@/utils/grid-layout";
import { getInkOutline } from "@/utils/ink";

import { paintPath } from "./shapes";

/** The ink from the point at `startIndex` to the one before `endIndex`. The caller disposes of the path. */
export function createStrokePath(stroke: Stroke, space: Size, startIndex: number, endIndex: number): SkPath {
  "worklet";
  const { polygons, circles } = getInkOutline(stroke, space, startIndex, endIndex);
  const builder = Skia.PathBuilder.Make();
  for (const polygon of polygons) {
    builder.addPoly(polygon, true);
  }
  for (const { x, y, radius } of circles) {
    builder.addCircle(x, y, radius, false);
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

export function drawStroke(canvas: SkCanvas, stroke: Stroke, space: Size): void {
  "worklet";
  const path = createStrokePath(stroke, space, 0, stroke.points.length);
  paintPath(canvas, path, stroke.color);
  path.dispose();
}
