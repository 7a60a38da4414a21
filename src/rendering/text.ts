import { type SkCanvas, Skia, type SkParagraph, TextAlign, TextDirection } from "@shopify/react-native-skia";

import type { Size } from "@/utils/grid-layout";

import type { FontName } from "./fonts";
import type { RenderResources } from "./resources";

export interface TextOptions {
  text: string;
  font: FontName;
  fontSize: number;
  color: string;
  /** The width at which lines wrap. */
  maxWidth: number;
  /** Further lines are replaced by an ellipsis. */
  maxLines?: number;
  align?: keyof typeof ALIGNMENTS;
  /** A multiple of `fontSize`. */
  lineHeight?: number;
  letterSpacing?: number;
  hasShadow?: boolean;
}

const ALIGNMENTS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };
const RIGHT_TO_LEFT_START_PATTERN = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

/** Lays the text out in a box of `maxWidth`. The caller disposes of the paragraph. */
export function createParagraph(options: TextOptions, { fonts }: RenderResources): SkParagraph {
  const { text, font, fontSize, color, maxWidth, maxLines, align = "left", lineHeight, letterSpacing } = options;
  const shadow = { color: Skia.Color("#00000059"), blurRadius: fontSize * 0.05, offset: { x: 0, y: fontSize * 0.025 } };
  // The builder is left to the garbage collector: its type declares `dispose`, but the native object has none.
  const paragraph = Skia.ParagraphBuilder.Make(
    {
      textAlign: ALIGNMENTS[align],
      textDirection: RIGHT_TO_LEFT_START_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR,
      maxLines,
      ellipsis: maxLines === undefined ? undefined : "…",
    },
    fonts.provider,
  )
    .pushStyle({
      fontFamilies: [font, ...fonts.fallbackFamilies],
      fontSize,
      color: Skia.Color(color),
      heightMultiplier: lineHeight,
      halfLeading: true,
      letterSpacing,
      shadows: options.hasShadow ? [shadow] : [],
    })
    .addText(text)
    .build();
  paragraph.layout(maxWidth);
  return paragraph;
}

/** The width of the longest line, and the height of all lines. */
export function getParagraphSize(paragraph: SkParagraph): Size {
  return { width: Math.max(paragraph.getLongestLine(), 0), height: paragraph.getHeight() };
}

export function measureText(options: TextOptions, resources: RenderResources): Size {
  const paragraph = createParagraph(options, resources);
  const size = getParagraphSize(paragraph);
  paragraph.dispose();
  return size;
}

/** `x` and `y` are the top left corner of the box of `maxWidth`. */
export function drawText(
  canvas: SkCanvas,
  options: TextOptions & { x: number; y: number },
  resources: RenderResources,
): void {
  const paragraph = createParagraph(options, resources);
  paragraph.paint(canvas, options.x, options.y);
  paragraph.dispose();
}
