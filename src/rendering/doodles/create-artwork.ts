import { Skia, type SkPath } from "@shopify/react-native-skia";

import type { FontName } from "@/rendering/fonts";
import type { RenderResources } from "@/rendering/resources";
import { createParagraph, getParagraphSize } from "@/rendering/text";
import { NOMINAL_VIEW_SCALE } from "@/utils/canvas/view";
import {
  type DoodleDataOf,
  expandRect,
  getBoundingRect,
  getCenteredRect,
  getCorners,
  type MovableData,
} from "@/utils/doodle-geometry";
import type { Size } from "@/utils/grid-layout";
import { BLACK_INK, getContrastingInk, WHITE_INK } from "@/utils/pen";
import { GRID_SIZE } from "@/utils/point-codec";
import { findSticker, STICKER_BORDER_WIDTH } from "@/utils/stickers";

import type { Artwork } from "./artwork";
import { parsePath } from "./shapes";

/** In points on a photo that is 360 points wide. The sizes give the three fonts a similar letter height. */
export const TEXT_FONT_SIZES: Record<FontName, number> = { handwriting: 44, marker: 38, serif: 30 };
export const TEXT_LINE_HEIGHT = 42;

// Text is laid out at a usual font size and then scaled, because Skia caches no glyph above 256 pixels.
const TEXT_UNIT_SIZE = 1 / NOMINAL_VIEW_SCALE;
export const TEXT_WRAP_WIDTH = 310;
const TEXT_PADDING = { x: 14, y: 4 };
const TEXT_CORNER_RADIUS = 14;
const EMOJI_FONT_SIZE = 72;
const STICKER_UNIT_SIZE = 32;

const EMPTY_ARTWORK: Artwork = {
  bounds: { x: 0, y: 0, width: 0, height: 0 },
  unitSize: 1,
  shapes: [],
  paragraph: null,
  subjectPath: null,
};

/** The caller passes the result to `disposeArtwork`. */
export function createArtwork(data: MovableData, space: Size, resources: RenderResources): Artwork {
  switch (data.type) {
    case "text":
      return createTextArtwork(data, resources);
    case "emoji":
      return createEmojiArtwork(data, resources);
    case "sticker":
      return createStickerArtwork(data, resources);
    case "ai":
      return createAiArtwork(data, space);
  }
}

function createTextArtwork(data: DoodleDataOf<"text">, resources: RenderResources): Artwork {
  const { text, font, color, hasBackground } = data;
  const paragraph = createParagraph(
    {
      text,
      font,
      fontSize: TEXT_FONT_SIZES[font],
      lineHeight: TEXT_LINE_HEIGHT / TEXT_FONT_SIZES[font],
      color: hasBackground ? getContrastingInk(color) : color,
      maxWidth: TEXT_WRAP_WIDTH,
      align: "center",
      hasShadow: !hasBackground,
    },
    resources,
  );
  const { width, height } = getParagraphSize(paragraph);
  const size = { width: width + TEXT_PADDING.x * 2, height: height + TEXT_PADDING.y * 2 };
  const background = { rect: getCenteredRect(size), rx: TEXT_CORNER_RADIUS, ry: TEXT_CORNER_RADIUS };
  return {
    ...createEmptyArtwork(size, TEXT_UNIT_SIZE),
    shapes: hasBackground ? [{ path: Skia.Path.RRect(background), fill: color, stroke: null, strokeWidth: 0 }] : [],
    paragraph,
  };
}

function createEmojiArtwork({ emoji }: DoodleDataOf<"emoji">, resources: RenderResources): Artwork {
  const paragraph = createParagraph(
    {
      text: emoji,
      font: "serif",
      fontSize: EMOJI_FONT_SIZE,
      color: BLACK_INK,
      maxWidth: TEXT_WRAP_WIDTH,
      align: "center",
    },
    resources,
  );
  return { ...createEmptyArtwork(getParagraphSize(paragraph), TEXT_UNIT_SIZE), paragraph };
}

function createStickerArtwork({ stickerId }: DoodleDataOf<"sticker">, resources: RenderResources): Artwork {
  const sticker = findSticker(stickerId);
  // A newer version of the app may have stickers that this one lacks.
  if (!sticker) {
    return EMPTY_ARTWORK;
  }
  const { width, height, shapes, label, hasBorder } = sticker;
  const createPath = (pathData: string, isEvenOdd?: boolean) =>
    transformPath(parsePath(pathData, isEvenOdd), [1, 0, -width / 2, 0, 1, -height / 2, 0, 0, 1]);
  const borderShapes = (hasBorder ? shapes : []).map(({ path }) => ({
    path: createPath(path),
    fill: null,
    stroke: WHITE_INK,
    strokeWidth: STICKER_BORDER_WIDTH * 2,
  }));
  const colorShapes = shapes.map(({ path, isEvenOdd, fill, opacity }) => ({
    path: createPath(path, isEvenOdd),
    fill,
    opacity,
    stroke: null,
    strokeWidth: 0,
  }));
  return {
    ...createEmptyArtwork(expandRect(getCenteredRect(sticker), STICKER_BORDER_WIDTH), STICKER_UNIT_SIZE),
    shapes: [...borderShapes, ...colorShapes],
    paragraph: label ? createParagraph({ ...label, maxWidth: width * 2, align: "center" }, resources) : null,
  };
}

function createAiArtwork(data: DoodleDataOf<"ai">, space: Size): Artwork {
  const shapes = data.shapes.map((shape) => ({ ...shape, path: parsePath(shape.path) }));
  const corners = shapes.flatMap(({ path, strokeWidth }) =>
    getCorners(expandRect(path.computeTightBounds(), strokeWidth / 2)),
  );
  const gridToSpace = [space.width / GRID_SIZE, 0, 0, 0, space.height / GRID_SIZE, 0, 0, 0, 1];
  return {
    ...EMPTY_ARTWORK,
    bounds: getBoundingRect(corners),
    shapes,
    subjectPath: data.subjectPath === null ? null : transformPath(parsePath(data.subjectPath), gridToSpace),
  };
}

function createEmptyArtwork({ width, height }: Size, unitSize: number): Artwork {
  return {
    ...EMPTY_ARTWORK,
    unitSize,
    bounds: getCenteredRect({ width: width * unitSize, height: height * unitSize }),
  };
}

/** Disposes of `path`. `matrix` is 3 x 3, row by row. */
function transformPath(path: SkPath, matrix: number[]): SkPath {
  const builder = Skia.PathBuilder.MakeFromPath(path).transform(matrix);
  const transformedPath = builder.detach();
  builder.dispose();
  path.dispose();
  return transformedPath;
}
