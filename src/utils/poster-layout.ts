import { getBoundingRect, rotatePoint } from "./doodle-geometry";
import type { Rect, Size } from "./grid-layout";
import type { Point } from "./point-codec";
import { createSparkle, FULL_TEMPLATE, POSTER_TEMPLATES, type StickerSlot } from "./poster-templates";
import type { Ornament, Placement } from "./print-layout";

export const POSTER_SIZE: Size = { width: 1080, height: 1920 };

/** All between y=250 and y=1670, because story apps draw their controls over the rest. */
export const POSTER_AREAS = {
  overline: { x: 72, y: 258, width: 600, height: 40 },
  title: { x: 68, y: 292, width: 690, height: 140 },
  dayStrip: { x: 50, y: 1492, width: 980, height: 174 },
} satisfies Record<string, Rect>;

export const STICKER_BORDER_WIDTH = 10;

export type Polygon = readonly Point[];

/** Maps a photo's pixels to the poster: scale, rotate around the origin, then move the origin to `x` and `y`. */
export interface StickerTransform {
  x: number;
  y: number;
  rotation: number;
  scale: number;
}

export interface PosterLayout<Sticker> {
  hero: Placement;
  stickers: (Sticker & { transform: StickerTransform })[];
  ornaments: Ornament[];
}

/** Each `outline` is in its photo's pixels. Tall stickers get the tall slots, so that all come out large. */
export function getPosterLayout<Sticker extends { outline: Polygon }>(
  stickers: readonly Sticker[],
): PosterLayout<Sticker> {
  const template = POSTER_TEMPLATES.find(({ slots }) => slots.length >= stickers.length) ?? FULL_TEMPLATE;
  const slots = template.slots.slice(0, stickers.length).sort(compareAspectRatios);
  const sortedStickers = [...stickers].sort((a, b) =>
    compareAspectRatios(getBoundingRect(a.outline), getBoundingRect(b.outline)),
  );
  const emptySlotOrnaments = template.slots
    .slice(stickers.length)
    .flatMap(({ x, y }) => [
      createSparkle(x, y - 12, 66),
      createSparkle(x + (x < template.hero.x ? -56 : 56), y + 40, 34),
    ]);
  return {
    hero: template.hero,
    stickers: sortedStickers.flatMap((sticker, index) =>
      slots[index] ? [{ ...sticker, transform: fitSticker(sticker.outline, slots[index]) }] : [],
    ),
    ornaments: [...template.ornaments, ...emptySlotOrnaments],
  };
}

export function transformPolygon(polygon: Polygon, transform: StickerTransform): Polygon {
  return polygon.map((point) => {
    const { x, y } = rotatePoint(point, (transform.rotation * Math.PI) / 180);
    return { x: transform.x + x * transform.scale, y: transform.y + y * transform.scale };
  });
}

function fitSticker(outline: Polygon, slot: StickerSlot): StickerTransform {
  const bounds = getBoundingRect(transformPolygon(outline, { x: 0, y: 0, rotation: slot.rotation, scale: 1 }));
  const scale = Math.min(
    (slot.width - 2 * STICKER_BORDER_WIDTH) / bounds.width,
    (slot.height - 2 * STICKER_BORDER_WIDTH) / bounds.height,
  );
  return {
    x: slot.x - (bounds.x + bounds.width / 2) * scale,
    y: slot.y - (bounds.y + bounds.height / 2) * scale,
    rotation: slot.rotation,
    scale,
  };
}

function compareAspectRatios(a: Size, b: Size): number {
  return a.width / a.height - b.width / b.height;
}
