import type { DoodleData } from "@/services/api/types";
import { isFreeColor } from "@/utils/pen";
import { findSticker } from "@/utils/stickers";
import { splitCharacters } from "@/utils/text";

import type { DoodleChange } from "./history";

export type LockedFeature = "colors" | "emoji" | "stickers" | "ai";

const MAX_TEXT_LENGTH = 200;

const FEATURES_BY_TYPE = { emoji: "emoji", sticker: "stickers", ai: "ai" } as const;

/** The Premium feature that a change needs. The plan matters only when an item is created or its colour changes. */
export function getRequiredFeature({ before, after }: DoodleChange): LockedFeature | null {
  if (after === null) {
    return null;
  }
  if (after.type !== "stroke" && after.type !== "text") {
    return before === null ? FEATURES_BY_TYPE[after.type] : null;
  }
  const isColorKept = before !== null && "color" in before && before.color === after.color;
  return isColorKept || isFreeColor(after.color) ? null : "colors";
}

/** Negative when `text` is too long. */
export function countRemainingCharacters(text: string): number {
  return MAX_TEXT_LENGTH - splitCharacters(text.trim()).length;
}

/** Follows a possessive: "Your drawing", "Jun's crown sticker". */
export function describeDoodle(data: DoodleData): string {
  switch (data.type) {
    case "stroke":
      return "drawing";
    case "text":
      return `text “${data.text.replaceAll("\n", " ")}”`;
    case "emoji":
      return `emoji ${data.emoji}`;
    case "sticker":
      return `${findSticker(data.stickerId)?.name ?? "new"} sticker`;
    case "ai":
      return "AI doodle";
  }
}
