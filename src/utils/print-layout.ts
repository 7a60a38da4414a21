import type { Rect } from "./grid-layout";

/** The centre of an element on its page, its width and its clockwise rotation in degrees. */
export interface Placement {
  x: number;
  y: number;
  width: number;
  rotation: number;
}

export interface Ornament extends Placement {
  shape: "sparkle" | "heart" | "loop" | "sun";
}

/** The parts of an instant print, relative to its centre and before rotation. */
export function getPrintParts(width: number): Record<"frame" | "photo" | "caption" | "tape", Rect> {
  const createRect = (top: number, relativeWidth: number, height: number): Rect => ({
    x: (-relativeWidth / 2) * width,
    y: top * width,
    width: relativeWidth * width,
    height: height * width,
  });
  return {
    frame: createRect(-0.57, 1, 1.14),
    photo: createRect(-0.52, 0.9, 0.9),
    caption: createRect(0.405, 0.66, 0.135),
    tape: createRect(-0.61, 0.34, 0.09),
  };
}
