import {
  BlurStyle,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPath,
  StrokeCap,
  StrokeJoin,
} from "@shopify/react-native-skia";

import type { Placement } from "@/utils/print-layout";

export interface PaintOptions {
  color: string;
  /** Above 0, draws the outline instead of the fill. */
  strokeWidth?: number;
  /** Replaces the alpha of `color`. */
  opacity?: number;
}

function createPaint({ color, strokeWidth = 0, opacity }: PaintOptions): SkPaint {
  "worklet";
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (opacity !== undefined) {
    paint.setAlphaf(opacity);
  }
  if (strokeWidth > 0) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  return paint;
}

/** Fills `path`, or outlines it when `strokeWidth` is above 0. */
export function paintPath(canvas: SkCanvas, path: SkPath, color: string, strokeWidth = 0, opacity = 1): void {
  "worklet";
  const paint = createPaint({ color, strokeWidth, opacity });
  canvas.drawPath(path, paint);
  paint.dispose();
}

/** Calls `draw` with a paint that is disposed of afterwards. */
export function drawWithPaint(options: PaintOptions & { blurSigma?: number }, draw: (paint: SkPaint) => void): void {
  const paint = createPaint(options);
  const blur = options.blurSigma ? Skia.MaskFilter.MakeBlur(BlurStyle.Normal, options.blurSigma, true) : null;
  if (blur) {
    paint.setMaskFilter(blur);
  }
  draw(paint);
  blur?.dispose();
  paint.dispose();
}

/** Saves the canvas and moves its origin to the centre of `placement`. The caller restores it. */
export function pushTransform(canvas: SkCanvas, { x, y, rotation }: Omit<Placement, "width">): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(rotation, 0, 0);
}
