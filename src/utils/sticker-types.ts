import type { FontName } from "@/rendering/fonts";

import type { Size } from "./grid-layout";

export interface StickerShape {
  /** SVG path data inside the sticker's `width` and `height`. */
  path: string;
  fill: string;
  opacity?: number;
  isEvenOdd?: boolean;
}

export interface Sticker extends Size {
  /** Stored in doodle items, so it never changes. */
  id: string;
  name: string;
  shapes: StickerShape[];
  /** Centred on the sticker. */
  label?: { text: string; font: FontName; fontSize: number; color: string };
  hasBorder: boolean;
}

export interface StickerPack {
  name: string;
  stickers: Sticker[];
}
