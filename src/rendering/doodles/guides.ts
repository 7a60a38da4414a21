import { type SkCanvas, Skia, type SkPath } from "@shopify/react-native-skia";

import { paintPath } from "@/rendering/paint";
import type { ItemDrag } from "@/utils/canvas/item-transform";
import { colors } from "@/utils/colors";
import { type DoodleTransform, expandRect } from "@/utils/doodle-geometry";
import type { Rect, Size } from "@/utils/grid-layout";

import { applyTransform } from "./artwork";
import type { SceneSelection } from "./scene";

// Guides are drawn in length units, but keep these sizes in points at any zoom. `pointSize` converts.
const LINE_WIDTH = 1.75;
const CROP_MARK_LENGTH = 14;
const CROP_MARK_INSET = 7;
const SELECTION_MARGIN = 5;
const SELECTION_RADIUS = 9;

/** The dark edge keeps the line visible on any photo. Disposes of `path`. */
function drawGuide(canvas: SkCanvas, path: SkPath, color: string, pointSize: number): void {
  "worklet";
  paintPath(canvas, path, colors.background, (LINE_WIDTH + 1.5) * pointSize, 0.25);
  paintPath(canvas, path, color, LINE_WIDTH * pointSize, 0.9);
  path.dispose();
}

export function drawCropMarks(canvas: SkCanvas, crop: Rect, pointSize: number): void {
  "worklet";
  const { x, y, width, height } = expandRect(crop, -CROP_MARK_INSET * pointSize);
  const length = CROP_MARK_LENGTH * pointSize;
  const builder = Skia.PathBuilder.Make();
  for (const [cornerX, directionX] of [
    [x, 1],
    [x + width, -1],
  ] as const) {
    for (const [cornerY, directionY] of [
      [y, 1],
      [y + height, -1],
    ] as const) {
      builder
        .moveTo(cornerX, cornerY + directionY * length)
        .arcToTangent(cornerX, cornerY, cornerX + directionX * length, cornerY, length * 0.6)
        .lineTo(cornerX + directionX * length, cornerY);
    }
  }
  drawGuide(canvas, builder.detach(), colors.foreground, pointSize);
  builder.dispose();
}

export function drawSelection(
  canvas: SkCanvas,
  { bounds, color }: SceneSelection,
  transform: DoodleTransform | null,
  space: Size,
  pointSize: number,
): void {
  "worklet";
  canvas.save();
  if (transform) {
    applyTransform(canvas, transform, space);
  }
  const localPointSize = pointSize / (transform?.scale ?? 1);
  const radius = SELECTION_RADIUS * localPointSize;
  const outline = { rect: expandRect(bounds, SELECTION_MARGIN * localPointSize), rx: radius, ry: radius };
  drawGuide(canvas, Skia.Path.RRect(outline), color, localPointSize);
  canvas.restore();
}

export function drawSnapLines(canvas: SkCanvas, { snaps }: ItemDrag, { width, height }: Size, pointSize: number): void {
  "worklet";
  if (snaps.x) {
    drawGuide(canvas, Skia.Path.Line({ x: width / 2, y: 0 }, { x: width / 2, y: height }), colors.info, pointSize);
  }
  if (snaps.y) {
    drawGuide(canvas, Skia.Path.Line({ x: 0, y: height / 2 }, { x: width, y: height / 2 }), colors.info, pointSize);
  }
}
