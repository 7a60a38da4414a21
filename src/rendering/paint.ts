import {
  BlurStyle,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkPaint,
  StrokeCap,
  StrokeJoin,
} from "@shopify/react-native-skia";

import type { Placement } from "@/utils/print-layout";

export interface PaintOptions {
  color: string;
  /** Draws the outline instead of the fill. */
  strokeWidth?: number;
  blurSigma?: number;
}

/** Calls `draw` with a paint that is disposed of afterwards. */
export function drawWithPaint({ color, strokeWidth, blurSigma }: PaintOptions, draw: (paint: SkPaint) => void): void {
  const paint = Skia.Paint();
  const blur = blurSigma ? Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true) : null;
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (blur) {
    paint.setMaskFilter(blur);
  }
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  draw(paint);
  blur?.dispose();
  paint.dispose();
}

/** Saves the canvas and moves its origin to the centre of `placement`. The caller restores it. */
export function enterPlacement(canvas: SkCanvas, { x, y, rotation }: Omit<Placement, "width">): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(rotation, 0, 0);
}
