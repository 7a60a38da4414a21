import {
  FillType,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPath,
  StrokeCap,
  StrokeJoin,
} from "@shopify/react-native-skia";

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

/** Fills `path`, or outlines it when `strokeWidth` is above 0. */
export function paintPath(canvas: SkCanvas, path: SkPath, color: string, strokeWidth = 0, opacity = 1): void {
  "worklet";
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  if (strokeWidth > 0) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  canvas.drawPath(path, paint);
  paint.dispose();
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
