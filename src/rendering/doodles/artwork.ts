import { ClipOp, type SkCanvas, type SkParagraph, type SkPath } from "@shopify/react-native-skia";

import { clampValue, convertGridToSpace, type DoodleTransform } from "@/utils/doodle-geometry";
import type { Rect, Size } from "@/utils/grid-layout";

import { drawShape, type Shape } from "./shapes";

/** A movable item as Skia objects around its own origin. It can be drawn at any transform, on either thread. */
export interface Artwork {
  /** In length units. */
  bounds: Rect;
  /** Length units for each unit of `shapes` and `paragraph`. */
  unitSize: number;
  shapes: Shape[];
  /** Centred on the origin, above the shapes. */
  paragraph: SkParagraph | null;
  /** In the photo's space, so that it stays on the subject when the item moves. */
  subjectPath: SkPath | null;
}

/** The fraction of the whole animation during which one shape draws itself. */
const SHAPE_DURATION = 0.3;

function getShapeProgress(index: number, shapeCount: number, progress: number): number {
  "worklet";
  const start = (index / shapeCount) * (1 - SHAPE_DURATION);
  return progress >= 1 ? 1 : clampValue((progress - start) / SHAPE_DURATION, 0, 1);
}

export function applyTransform(canvas: SkCanvas, transform: DoodleTransform, space: Size): void {
  "worklet";
  const center = convertGridToSpace(transform, space);
  canvas.translate(center.x, center.y);
  canvas.rotate((transform.rotation * 180) / Math.PI, 0, 0);
  canvas.scale(transform.scale, transform.scale);
}

/** While `progress` runs from 0 to 1, the shapes draw themselves one after another. */
export function drawArtwork(
  canvas: SkCanvas,
  { unitSize, shapes, paragraph, subjectPath }: Artwork,
  transform: DoodleTransform,
  space: Size,
  progress = 1,
): void {
  "worklet";
  const pushItemTransform = (isBehindSubject: boolean) => {
    canvas.save();
    if (isBehindSubject && subjectPath) {
      canvas.clipPath(subjectPath, ClipOp.Difference, true);
    }
    applyTransform(canvas, transform, space);
    canvas.scale(unitSize, unitSize);
  };

  // An antialiased clip is costly, so consecutive shapes on the same side of the subject share one.
  let isClipped = false;
  pushItemTransform(isClipped);
  shapes.forEach((shape, index) => {
    const shapeProgress = getShapeProgress(index, shapes.length, progress);
    if (shapeProgress === 0) {
      return;
    }
    if (isClipped !== (shape.isBehindSubject ?? false)) {
      isClipped = !isClipped;
      canvas.restore();
      pushItemTransform(isClipped);
    }
    drawShape(canvas, shape, shapeProgress);
  });
  paragraph?.paint(canvas, -paragraph.getMaxWidth() / 2, -paragraph.getHeight() / 2);
  canvas.restore();
}

export function disposeArtwork({ shapes, paragraph, subjectPath }: Artwork): void {
  "worklet";
  for (const shape of shapes) {
    shape.path.dispose();
  }
  paragraph?.dispose();
  subjectPath?.dispose();
}
