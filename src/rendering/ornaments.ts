import type { SkCanvas } from "@shopify/react-native-skia";

import type { Ornament } from "@/utils/print-layout";

import { parsePath } from "./doodles/shapes";
import { pushTransform, paintPath } from "./paint";
import type { PaperTheme } from "./paper";

/** Paths in a box of this size around the origin. */
const SHAPE_SIZE = 100;

export const ORNAMENT_PATHS = {
  sparkle: "M0 -50Q7 -7 50 0Q7 7 0 50Q-7 7 -50 0Q-7 -7 0 -50Z",
  heart: "M3 44C-26 24 -50 2 -46 -20C-42 -44 -10 -44 0 -16C8 -46 44 -46 47 -20C49 2 22 26 -5 41",
  loop: "M-49 9C-34 15 -14 6 -15 -6C-16 -16 -31 -13 -28 -1C-24 15 14 14 16 -4C17 -15 1 -15 3 -2C6 13 34 11 49 -4",
  sun:
    "M2 -23C-14 -25 -25 -12 -24 2C-23 16 -11 25 2 24C16 23 25 11 23 -3C22 -14 13 -23 -3 -22" +
    "M-8 -6V-2M8 -6V-2M-10 7Q0 17 10 7" +
    "M0 -34L1 -48M24 -24L33 -33M34 1L48 0M24 25L34 34M0 35L-1 48M-25 24L-34 33M-35 -1L-48 0M-24 -25L-34 -34",
} satisfies Record<Ornament["shape"], string>;

const INK_WIDTH = 7;
const COLOR_INDEXES = { heart: 0, sun: 1, loop: 2 };

export function drawOrnaments(canvas: SkCanvas, ornaments: readonly Ornament[], theme: PaperTheme): void {
  for (const [index, ornament] of ornaments.entries()) {
    const scale = ornament.width / SHAPE_SIZE;
    const colorIndex = ornament.shape === "sparkle" ? index : COLOR_INDEXES[ornament.shape];
    const color = theme.accents[colorIndex % theme.accents.length] ?? theme.ink;
    const path = parsePath(ORNAMENT_PATHS[ornament.shape]);
    pushTransform(canvas, ornament);
    canvas.scale(scale, scale);
    paintPath(canvas, path, color, ornament.shape === "sparkle" ? 0 : INK_WIDTH / scale);
    path.dispose();
    canvas.restore();
  }
}
