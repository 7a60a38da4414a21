import { type SkCanvas, Skia } from "@shopify/react-native-skia";

import { convertGridToSpace, type Stroke } from "@/utils/doodle-geometry";
import type { Size } from "@/utils/grid-layout";
import { getInkOutline } from "@/utils/ink";

import { paintPath } from "./shapes";

/** Draws finished and in-progress strokes alike, on either thread, so that ink does not shift on release. */
export function drawStroke(canvas: SkCanvas, { color, width, points }: Stroke, space: Size): void {
  "worklet";
  const { polygons, circles } = getInkOutline(
    points.map((point) => convertGridToSpace(point, space)),
    width,
  );
  const builder = Skia.PathBuilder.Make();
  for (const polygon of polygons) {
    builder.addPoly(polygon, true);
  }
  for (const { x, y, radius } of circles) {
    builder.addCircle(x, y, radius, false);
  }
  const path = builder.detach();
  paintPath(canvas, path, color);
  path.dispose();
  builder.dispose();
}
