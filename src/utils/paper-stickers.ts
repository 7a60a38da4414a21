import { colors } from "./colors";
import type { Sticker, StickerPack, StickerShape } from "./sticker-types";

const TAPE_SIZE = { width: 52, height: 14 };
const TAPE_OUTLINE = "M2 0H50l2 2.3-2 2.4 2 2.3-2 2.3 2 2.4-2 2.3H2l-2-2.3 2-2.4-2-2.3 2-2.3-2-2.4z";
const TAPE_PATTERNS = {
  striped: [4, 12, 20, 28, 36].map((x) => `M${x} 14l7-14h4l-7 14z`).join(""),
  dotted: [6, 11, 16, 21, 26, 31, 36, 41, 46]
    .map((x, index) => `M${x - 1.5} ${index % 2 ? 10 : 4}a1.5 1.5 0 0 0 3 0a1.5 1.5 0 0 0-3 0z`)
    .join(""),
  checked: `M2 2.5h48v3H2zM2 8.5h48v3H2z${[6.5, 12.5, 18.5, 24.5, 30.5, 36.5, 42.5].map((x) => `M${x} 0h3v14h-3z`).join("")}`,
  hearts: [8, 17, 26, 35, 44].map((x) => `M${x} 10c-6-4-2-8 0-4.6c2-3.4 6 .6 0 4.6z`).join(""),
};

const LABEL_SIZE = { width: 56, height: 20 };
const LABEL_OUTLINES = {
  pill: "M10 1h36a9 9 0 0 1 0 18H10a9 9 0 0 1 0-18z",
  ribbon: "M0 2h56l-5 8 5 8H0l5-8z",
  ticket: "M2 1h52q2 0 2 2v4a3 3 0 0 0 0 6v4q0 2-2 2H2q-2 0-2-2v-4a3 3 0 0 0 0-6V3q0-2 2-2z",
  arrow: "M2 3h42V0l12 10-12 10v-3H2q-2 0-2-2V5q0-2 2-2z",
};

const BUBBLE_SIZE = { width: 46, height: 38 };
const BUBBLE_OUTLINES = {
  round: "M23 4c13 0 23 6 23 15S36 34 23 34q-4 0-7-.6Q11 38 4 38q4-3 4.5-7Q0 27 0 19C0 10 10 4 23 4z",
  square: "M8 6h30q8 0 8 8v10q0 8-8 8l3 6-12-6H8q-8 0-8-8V14q0-8 8-8z",
  thought:
    "M9 12a8 8 0 0 1 13-5a8 8 0 0 1 14 4a8 8 0 0 1 3 15a8 8 0 0 1-13 4a9 9 0 0 1-15-2A8 8 0 0 1 9 12z" +
    "M3 33a2.5 2.5 0 0 1 5 0a2.5 2.5 0 0 1-5 0zM0 37a1 1 0 0 1 2 0a1 1 0 0 1-2 0z",
  burst: "M23 7l6-7 2 8 11-4-4 9 8 4-7 4 6 9-11-1-2 9-8-7-8 7-2-9-12 3 5-10-7-5 8-3-4-10 11 4 1-8z",
};

function createTape(name: string, fill: string, pattern?: keyof typeof TAPE_PATTERNS): Sticker {
  const shapes: StickerShape[] = [{ path: TAPE_OUTLINE, fill, opacity: 0.85 }];
  if (pattern) {
    shapes.push({ path: TAPE_PATTERNS[pattern], fill: colors.print, opacity: 0.65 });
  }
  return { id: `tape-${name.replace(" ", "-")}`, name: `${name} tape`, ...TAPE_SIZE, shapes, hasBorder: false };
}

function createLabel(id: string, text: string, outline: keyof typeof LABEL_OUTLINES, fill: string): Sticker {
  return {
    id: `label-${id}`,
    name: `${text} label`,
    ...LABEL_SIZE,
    shapes: [{ path: LABEL_OUTLINES[outline], fill }],
    label: { text, font: "marker", fontSize: 10, color: colors.paperInk },
    hasBorder: true,
  };
}

function createBubble(id: string, text: string, outline: keyof typeof BUBBLE_OUTLINES, fill: string): Sticker {
  return {
    id: `bubble-${id}`,
    name: `${text || "empty"} bubble`,
    ...BUBBLE_SIZE,
    shapes: [{ path: BUBBLE_OUTLINES[outline], fill }],
    ...(text && { label: { text, font: "marker", fontSize: 13, color: colors.paperInk } }),
    hasBorder: true,
  };
}

export const PAPER_STICKER_PACKS: StickerPack[] = [
  {
    name: "Bubbles",
    stickers: [
      createBubble("hi", "hi!", "round", colors.info),
      createBubble("wow", "wow", "burst", colors.highlight),
      createBubble("lol", "lol", "square", colors.success),
      createBubble("hmm", "hmm", "thought", colors.premium),
      createBubble("yum", "yum!", "round", colors.warning),
      createBubble("omg", "omg", "burst", colors.primary),
      createBubble("speech", "", "round", colors.print),
      createBubble("thought", "", "thought", colors.print),
    ],
  },
  {
    name: "Labels",
    stickers: [
      createLabel("best-day", "best day", "ribbon", colors.highlight),
      createLabel("besties", "besties", "pill", colors.primary),
      createLabel("admit-one", "admit one", "ticket", colors.warning),
      createLabel("look", "look!", "arrow", colors.success),
      createLabel("road-trip", "road trip", "arrow", colors.info),
      createLabel("good-times", "good times", "pill", colors.premium),
      createLabel("so-cute", "so cute", "ribbon", colors.primary),
      createLabel("weekend", "weekend", "ticket", colors.paper),
    ],
  },
  {
    name: "Tape",
    stickers: [
      createTape("yellow", colors.highlight),
      createTape("paper", colors.paper),
      createTape("pink striped", colors.primary, "striped"),
      createTape("blue striped", colors.info, "striped"),
      createTape("lilac dotted", colors.premium, "dotted"),
      createTape("orange dotted", colors.warning, "dotted"),
      createTape("green checked", colors.success, "checked"),
      createTape("red hearts", colors.destructive, "hearts"),
    ],
  },
];
