import type { DoodleDataOf, DoodleTransform } from "@/utils/doodle-geometry";
import { encodePoints } from "@/utils/point-codec";

export const CENTER: DoodleTransform = { x: 2048, y: 2048, scale: 1, rotation: 0 };

export function createStrokeData(coordinates: number[][], color = "#FF0000", width = 100): DoodleDataOf<"stroke"> {
  return { type: "stroke", color, width, points: encodePoints(coordinates.map(([x = 0, y = 0]) => ({ x, y }))) };
}

export function createTextData(text: string, overrides: Partial<DoodleDataOf<"text">> = {}): DoodleDataOf<"text"> {
  return {
    type: "text",
    text,
    color: "#FF0000",
    font: "handwriting",
    hasBackground: false,
    transform: CENTER,
    ...overrides,
  };
}

/** A red square of 2,000 length units. */
export function createAiData(overrides: Partial<DoodleDataOf<"ai">> = {}): DoodleDataOf<"ai"> {
  const path = "M-1000 -1000l2000 0 0 2000 -2000 0z";
  const square = { path, fill: "#FF0000", stroke: null, strokeWidth: 0, isBehindSubject: true };
  return { type: "ai", shapes: [square], subjectPath: null, transform: CENTER, ...overrides };
}
