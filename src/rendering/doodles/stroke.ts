import { type SkCanvas, Skia, type SkPath } from "@shopify/react-native-skia";

import { paintPath } from "@/rendering/paint";
import type { Stroke } from "@/utils/doodle-geometry";
import type { Size } from "@/utils/grid-layout";

import { addInkOutline } from "./ink";

/** The ink from the point at `startIndex` to the one before `endIndex`. The caller disposes of the path. */
export function createStrokePath(stroke: Stroke, space: Size, startIndex: number, endIndex: number): SkPath {
  "worklet";
  const builder = Skia.PathBuilder.Make();
  addInkOutline(builder, stroke, space, startIndex, endIndex);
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
