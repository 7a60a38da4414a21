import fluentEmojiPacks from "@assets/stickers/fluent-emoji.json";

import { PAPER_STICKER_PACKS } from "./paper-stickers";
import type { Sticker, StickerPack } from "./sticker-types";

/** The white die-cut edge, in the units of a sticker's paths. */
export const STICKER_BORDER_WIDTH = 1.4;

const FLUENT_EMOJI_SIZE = { width: 32, height: 32 };

export const STICKER_PACKS: StickerPack[] = [
  ...fluentEmojiPacks.map(({ name, stickers }) => ({
    name,
    stickers: stickers.map(({ id, shapes }) => ({
      id,
      name: id.replaceAll("-", " "),
      ...FLUENT_EMOJI_SIZE,
      shapes,
      hasBorder: true,
    })),
  })),
  ...PAPER_STICKER_PACKS,
];

const stickersById = new Map(STICKER_PACKS.flatMap(({ stickers }) => stickers).map((sticker) => [sticker.id, sticker]));

export function findSticker(stickerId: string): Sticker | undefined {
  return stickersById.get(stickerId);
}
