import { ClipOp, Skia, type SkCanvas } from "@shopify/react-native-skia";

import { colors } from "@/utils/colors";
import { expandRect } from "@/utils/doodle-geometry";
import type { Rect } from "@/utils/grid-layout";
import { getPrintParts, type Placement } from "@/utils/print-layout";

import { drawLabel } from "./label";
import { drawWithPaint, pushTransform, paintPath } from "./paint";
import type { PaperTheme } from "./paper";
import { drawPhoto } from "./photo";
import type { SceneContext, ScenePhoto } from "./render-scene";

const TAPE_COLORS = [colors.primary, colors.highlight, colors.info, colors.success, colors.premium];
const TAPE_OPACITY = 0.78;
const TAPE_EDGE_POINT_COUNT = 9;

export interface Print {
  photo: ScenePhoto;
  caption: string;
}

/** Draws an instant print that is taped to the paper. `index` selects the colour of the tape. */
export async function drawPrint(
  context: SceneContext,
  { photo, caption }: Print,
  placement: Placement,
  { theme, index }: { theme: PaperTheme; index: number },
): Promise<void> {
  const { canvas } = context;
  const { width } = placement;
  const parts = getPrintParts(width);
  pushTransform(canvas, placement);
  drawShadow(canvas, parts.frame, theme.shadow);
  drawWithPaint({ color: colors.print }, (paint) => canvas.drawRect(parts.frame, paint));
  await drawPhoto(context, photo, parts.photo, { isCropped: true });
  drawLabel(context, parts.caption, {
    text: caption,
    font: "handwriting",
    fontSize: Math.min(width * 0.12, 26 + width * 0.055),
    color: colors.paperInk,
    align: "center",
  });
  drawTape(canvas, parts.tape, -Math.sign(placement.rotation) * 4, index);
  canvas.restore();
}

function drawShadow(canvas: SkCanvas, frame: Rect, color: string): void {
  canvas.save();
  // The print hides most of its shadow, and blending those pixels takes time at 4096 px.
  canvas.clipRect(expandRect(frame, -frame.width * 0.02), ClipOp.Difference, false);
  drawWithPaint({ color, blurSigma: frame.width * 0.022 }, (paint) =>
    canvas.drawRect({ ...frame, y: frame.y + frame.width * 0.018 }, paint),
  );
  canvas.restore();
}

function drawTape(canvas: SkCanvas, { y, width, height }: Rect, rotation: number, index: number): void {
  const serratedEdge = Array.from({ length: TAPE_EDGE_POINT_COUNT }, (_, pointIndex) => ({
    x: width / 2 - (pointIndex % 2) * height * 0.1,
    y: (pointIndex / (TAPE_EDGE_POINT_COUNT - 1) - 0.5) * height,
  }));
  const path = Skia.Path.Polygon(
    [...serratedEdge, ...serratedEdge.map((point) => ({ x: -point.x, y: -point.y }))],
    true,
  );
  pushTransform(canvas, { x: 0, y: y + height / 2, rotation });
  paintPath(canvas, path, TAPE_COLORS[index % TAPE_COLORS.length] ?? colors.primary, 0, TAPE_OPACITY);
  canvas.restore();
  path.dispose();
}
