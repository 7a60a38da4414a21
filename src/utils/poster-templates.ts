import type { Ornament, Placement } from "./print-layout";

/** A box around `x` and `y` that holds one sticker, after its rotation and with its border. */
export interface StickerSlot extends Placement {
  height: number;
}

export interface PosterTemplate {
  hero: Placement;
  /** In the order in which they are filled, which keeps a partly filled template balanced. */
  slots: StickerSlot[];
  ornaments: Ornament[];
}

function createSlot(x: number, y: number, width: number, height: number, rotation: number): StickerSlot {
  return { x, y, width, height, rotation };
}

export function createSparkle(x: number, y: number, width: number): Ornament {
  return { shape: "sparkle", x, y, width, rotation: 0 };
}

const MARGIN_ORNAMENTS: Ornament[] = [
  createSparkle(900, 150, 64),
  createSparkle(976, 214, 34),
  { shape: "loop", x: 250, y: 1790, width: 280, rotation: -6 },
  createSparkle(470, 1770, 40),
];

const RING_HERO: Placement = { x: 540, y: 930, width: 520, rotation: -3 };

const RING_SLOTS = [
  createSlot(915, 420, 280, 280, 7),
  createSlot(150, 1350, 260, 250, -6),
  createSlot(160, 570, 280, 260, -8),
  createSlot(925, 1315, 270, 310, 6),
  createSlot(145, 960, 250, 330, 5),
  createSlot(930, 860, 260, 340, -5),
  createSlot(425, 1360, 250, 235, 4),
  createSlot(675, 1350, 225, 250, -7),
  createSlot(540, 520, 340, 165, -3),
];

const FULL_RING_SLOTS = [
  createSlot(915, 410, 280, 280, 7),
  createSlot(150, 1360, 260, 235, -6),
  createSlot(165, 570, 290, 260, -8),
  createSlot(925, 1315, 270, 310, 6),
  createSlot(150, 840, 260, 260, 5),
  createSlot(930, 1005, 260, 290, -6),
  createSlot(425, 1360, 260, 235, 4),
  createSlot(925, 705, 270, 290, -5),
  createSlot(155, 1105, 270, 255, -4),
  createSlot(675, 1350, 225, 250, -7),
  createSlot(540, 520, 360, 165, -3),
];

/** Apps cover these two bands with their controls, so they hold no text and are filled last. */
const MARGIN_SLOTS = [
  createSlot(670, 135, 250, 220, -6),
  createSlot(325, 1795, 205, 205, 6),
  createSlot(755, 1795, 205, 205, -5),
  createSlot(150, 135, 250, 220, 5),
  createSlot(965, 1790, 195, 215, 7),
  createSlot(410, 128, 250, 215, -3),
  createSlot(115, 1790, 195, 215, -7),
  createSlot(930, 140, 250, 230, 4),
  createSlot(540, 1800, 205, 200, 3),
];

export const FULL_TEMPLATE: PosterTemplate = {
  hero: RING_HERO,
  slots: [...FULL_RING_SLOTS, ...MARGIN_SLOTS],
  ornaments: [],
};

/** In ascending order of slot count. */
export const POSTER_TEMPLATES: PosterTemplate[] = [
  {
    hero: { x: 540, y: 965, width: 790, rotation: -3 },
    slots: [],
    ornaments: [
      ...MARGIN_ORNAMENTS,
      { shape: "heart", x: 905, y: 370, width: 130, rotation: 14 },
      createSparkle(70, 1130, 60),
      createSparkle(1012, 880, 48),
    ],
  },
  {
    hero: { x: 430, y: 1060, width: 670, rotation: -4 },
    slots: [createSlot(850, 632, 400, 390, 7)],
    ornaments: [
      ...MARGIN_ORNAMENTS,
      { shape: "heart", x: 940, y: 1190, width: 124, rotation: 14 },
      createSparkle(130, 540, 56),
      createSparkle(930, 970, 60),
      createSparkle(990, 1360, 36),
    ],
  },
  {
    hero: { x: 540, y: 960, width: 640, rotation: -4 },
    slots: [createSlot(895, 602, 330, 330, 8), createSlot(185, 1290, 320, 370, -8)],
    ornaments: [
      ...MARGIN_ORNAMENTS,
      { shape: "heart", x: 905, y: 1400, width: 104, rotation: 12 },
      createSparkle(110, 700, 64),
      createSparkle(140, 830, 34),
      createSparkle(1000, 1010, 54),
    ],
  },
  {
    hero: { x: 520, y: 865, width: 600, rotation: -4 },
    slots: [
      createSlot(910, 520, 300, 320, 8),
      createSlot(170, 1270, 300, 370, -8),
      createSlot(912, 1190, 300, 460, 4),
      createSlot(155, 600, 280, 300, -7),
      createSlot(545, 1355, 400, 245, -2),
    ],
    ornaments: [
      ...MARGIN_ORNAMENTS,
      createSparkle(950, 810, 60),
      createSparkle(96, 880, 52),
      createSparkle(140, 960, 30),
    ],
  },
  {
    hero: RING_HERO,
    slots: RING_SLOTS,
    ornaments: [
      ...MARGIN_ORNAMENTS,
      createSparkle(980, 625, 48),
      createSparkle(70, 750, 40),
      createSparkle(900, 1095, 36),
    ],
  },
  { hero: RING_HERO, slots: FULL_RING_SLOTS, ornaments: MARGIN_ORNAMENTS },
  FULL_TEMPLATE,
];
