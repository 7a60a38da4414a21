import { Skia, type SkCanvas, type SkPaint } from "@shopify/react-native-skia";

import { colors } from "@/utils/colors";
import type { Size } from "@/utils/grid-layout";

import { drawWithPaint } from "./paint";

export interface PaperTheme {
  background: string;
  pattern: "dots" | "grid" | "crosses";
  patternColor: string;
  ink: string;
  mutedInk: string;
  shadow: string;
  /** Pink, yellow and blue, in tones that show on `background`. */
  accents: readonly string[];
}

export const PAPER_THEMES = {
  cream: {
    background: colors.paper,
    pattern: "dots",
    patternColor: "#DCCDB6",
    ink: colors.paperInk,
    mutedInk: "#7A6353",
    shadow: "#4A2E1447",
    accents: [colors.primary, "#F2B705", "#5AB4F5"],
  },
  mint: {
    background: "#DDF1E7",
    pattern: "grid",
    patternColor: "#C2E0D2",
    ink: "#14382C",
    mutedInk: "#436B5C",
    shadow: "#14382C42",
    accents: ["#F76BA0", "#F0A800", "#3F9FE8"],
  },
  midnight: {
    background: "#1E2142",
    pattern: "crosses",
    patternColor: "#383D6E",
    ink: "#FFF4DC",
    mutedInk: "#B4B8E6",
    shadow: "#00000099",
    accents: [colors.primary, colors.highlight, colors.info],
  },
} satisfies Record<string, PaperTheme>;

export type PaperThemeName = keyof typeof PAPER_THEMES;

const PATTERN_SPACING = 40;

export function drawPaper(canvas: SkCanvas, size: Size, theme: PaperTheme): void {
  canvas.clear(Skia.Color(theme.background));
  drawWithPaint({ color: theme.patternColor }, (paint) => {
    for (let y = PATTERN_SPACING / 2; y < size.height + PATTERN_SPACING / 2; y += PATTERN_SPACING) {
      for (let x = PATTERN_SPACING / 2; x < size.width; x += PATTERN_SPACING) {
        drawPatternMark(canvas, theme.pattern, x, y, paint);
      }
    }
  });
}

function drawPatternMark(canvas: SkCanvas, pattern: PaperTheme["pattern"], x: number, y: number, paint: SkPaint): void {
  if (pattern === "dots") {
    canvas.drawCircle(x, y, 2.2, paint);
    return;
  }
  // A grid is crosses that are long enough to join.
  const length = pattern === "grid" ? PATTERN_SPACING + 1 : 8;
  const thickness = 1.6;
  canvas.drawRect({ x: x - length / 2, y: y - thickness / 2, width: length, height: thickness }, paint);
  canvas.drawRect({ x: x - thickness / 2, y: y - length / 2, width: thickness, height: length }, paint);
}
