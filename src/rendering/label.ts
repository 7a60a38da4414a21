import type { Rect } from "@/utils/grid-layout";

import type { SceneContext } from "./render-scene";
import { drawText, measureText, type TextOptions } from "./text";

const LINE_HEIGHT = 1.08;
const SHRINK_FACTOR = 0.95;

interface LabelOptions extends Pick<TextOptions, "text" | "font" | "fontSize" | "color" | "align" | "letterSpacing"> {
  minFontSize?: number;
}

/** Centres the text vertically in `rect`. To fit, it shrinks down to `minFontSize`, then wraps, then ends in an ellipsis. */
export function drawLabel({ canvas, resources }: SceneContext, rect: Rect, label: LabelOptions): void {
  const { minFontSize = label.fontSize * 0.6, ...style } = label;
  const options = { ...style, maxWidth: rect.width, lineHeight: LINE_HEIGHT };
  const isWrapped = () => measureText(options, resources).height > 1.5 * options.fontSize * LINE_HEIGHT;
  while (options.fontSize > minFontSize && isWrapped()) {
    options.fontSize = Math.max(options.fontSize * SHRINK_FACTOR, minFontSize);
  }
  const maxLines = Math.max(Math.floor(rect.height / (options.fontSize * LINE_HEIGHT)), 1);
  const { height } = measureText({ ...options, maxLines }, resources);
  drawText(canvas, { ...options, maxLines, x: rect.x, y: rect.y + (rect.height - height) / 2 }, resources);
}
