import { FillType, type SkCanvas, Skia, type SkPath } from "@shopify/react-native-skia";

import { paintPath } from "@/rendering/paint";

export interface Shape {
  path: SkPath;
  fill: string | null;
  stroke: string | null;
  strokeWidth: number;
  opacity?: number;
  isBehindSubject?: boolean;
}

/** For invalid `pathData`, Skia's type declares null, but its native implementation throws. */
function createSvgPath(pathData: string): SkPath {
  try {
    return Skia.Path.MakeFromSVGString(pathData) ?? Skia.Path.Make();
  } catch {
    return Skia.Path.Make();
  }
}

/** The caller disposes of the path. Path data that Skia cannot parse gives an empty path. */
export function parsePath(pathData: string, isEvenOdd = false): SkPath {
  const path = createSvgPath(pathData);
  if (!isEvenOdd) {
    return path;
  }
  const builder = Skia.PathBuilder.Make().addPath(path).setFillType(FillType.EvenOdd);
  const evenOddPath = builder.detach();
  builder.dispose();
  path.dispose();
  return evenOddPath;
}

/** While `progress` runs from 0 to 1, the outline grows along the path and the fill fades in after it. */
export function drawShape(canvas: SkCanvas, shape: Shape, progress: number): void {
  "worklet";
  const { path, fill, stroke, strokeWidth, opacity = 1 } = shape;
  if (fill !== null) {
    paintPath(canvas, path, fill, 0, opacity * progress ** 3);
  }
  if (stroke === null || strokeWidth === 0) {
    return;
  }
  const partialPath = progress < 1 ? Skia.Path.Trim(path, 0, progress, false) : null;
  paintPath(canvas, partialPath ?? path, stroke, strokeWidth, opacity);
  partialPath?.dispose();
}
