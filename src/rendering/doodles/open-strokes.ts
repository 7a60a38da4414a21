import type { SkCanvas, SkPath } from "@shopify/react-native-skia";

import { paintPath } from "@/rendering/paint";
import type { Stroke } from "@/utils/doodle-geometry";
import type { Size } from "@/utils/grid-layout";

import { INK_LOOKAHEAD } from "./ink";
import { createStrokePath } from "./stroke";

/** A stroke that is not in a tile yet. Under one `id`, points are only ever appended. */
export interface OpenStroke extends Stroke {
  id: string;
}

/** With the outlines of its complete chunks, which no further point changes. */
export interface CachedStroke extends OpenStroke {
  chunkPaths: SkPath[];
}

const CHUNK_POINT_COUNT = 64;

/** Outlines each chunk once, so that a long stroke costs a frame no more than a short one. Disposes of unused paths. */
export function cacheOpenStrokes(
  previous: readonly CachedStroke[],
  strokes: readonly OpenStroke[],
  space: Size,
): CachedStroke[] {
  "worklet";
  for (const endedStroke of previous.filter(({ id }) => strokes.every((stroke) => stroke.id !== id))) {
    endedStroke.chunkPaths.forEach((path) => path.dispose());
  }
  return strokes.map((stroke) => {
    const chunkPaths = [...(previous.find(({ id }) => id === stroke.id)?.chunkPaths ?? [])];
    while ((chunkPaths.length + 1) * CHUNK_POINT_COUNT + INK_LOOKAHEAD <= stroke.points.length) {
      const startIndex = chunkPaths.length * CHUNK_POINT_COUNT;
      chunkPaths.push(createStrokePath(stroke, space, startIndex, startIndex + CHUNK_POINT_COUNT));
    }
    return { ...stroke, chunkPaths };
  });
}

export function drawCachedStroke(canvas: SkCanvas, stroke: CachedStroke, space: Size): void {
  "worklet";
  const tailPath = createStrokePath(stroke, space, stroke.chunkPaths.length * CHUNK_POINT_COUNT, stroke.points.length);
  for (const path of [...stroke.chunkPaths, tailPath]) {
    paintPath(canvas, path, stroke.color);
  }
  tailPath.dispose();
}
