import { getLayoutSize, type Rect, type Size } from "./grid-layout";
import type { Ornament, Placement } from "./print-layout";

export const SCRAPBOOK_SIZE: Size = { width: 1000, height: 1250 };

export const SCRAPBOOK_AREAS = {
  title: { x: 64, y: 34, width: 760, height: 124 },
  contributors: { x: 64, y: 1180, width: 500, height: 48 },
  dates: { x: 584, y: 1188, width: 352, height: 36 },
} satisfies Record<string, Rect>;

export interface ScrapbookLayout {
  /** In `cellIndex` order. A print may touch the white frame of another, never its photo or caption. */
  prints: Placement[];
  ornaments: Ornament[];
}

const PRINT_AREA: Rect = { x: 36, y: 176, width: 928, height: 992 };

/** Fixed instead of random, so that the preview and the export are the same picture. */
const ROTATION_FACTORS = [-1, 0.9, -0.5, 0.7, 0.8, -0.9, 1, -0.6, -0.7, 0.6, -1, 0.9, 0.5, -0.8, 0.7, -0.9];

const TITLE_ORNAMENTS: Ornament[] = [
  { shape: "sparkle", x: 918, y: 82, width: 58, rotation: 0 },
  { shape: "sparkle", x: 860, y: 124, width: 32, rotation: 0 },
];

const TWO_PRINT_LAYOUT: ScrapbookLayout = {
  prints: [
    { x: 284, y: 474, width: 466, rotation: 3.5 },
    { x: 724, y: 872, width: 466, rotation: 3 },
  ],
  ornaments: [
    ...TITLE_ORNAMENTS,
    { shape: "heart", x: 190, y: 900, width: 130, rotation: -14 },
    { shape: "sun", x: 770, y: 370, width: 190, rotation: 8 },
    { shape: "loop", x: 290, y: 1050, width: 270, rotation: -12 },
    { shape: "sparkle", x: 346, y: 858, width: 48, rotation: 0 },
    { shape: "sparkle", x: 620, y: 500, width: 44, rotation: 0 },
  ],
};

const THREE_PRINT_LAYOUT: ScrapbookLayout = {
  prints: [
    { x: 500, y: 474, width: 490, rotation: -2.5 },
    { x: 268, y: 962, width: 336, rotation: -4 },
    { x: 732, y: 956, width: 336, rotation: 4 },
  ],
  ornaments: [
    ...TITLE_ORNAMENTS,
    { shape: "heart", x: 872, y: 560, width: 112, rotation: 14 },
    { shape: "sun", x: 126, y: 370, width: 150, rotation: 0 },
    { shape: "sparkle", x: 140, y: 620, width: 52, rotation: 0 },
    { shape: "sparkle", x: 850, y: 380, width: 40, rotation: 0 },
    { shape: "sparkle", x: 502, y: 960, width: 46, rotation: 0 },
  ],
};

export function getScrapbookLayout(photoCount: number): ScrapbookLayout {
  const layoutSize = getLayoutSize(photoCount);
  if (layoutSize === 2) {
    return TWO_PRINT_LAYOUT;
  }
  if (layoutSize === 3) {
    return THREE_PRINT_LAYOUT;
  }
  return { prints: getPrintGrid(Math.sqrt(layoutSize)), ornaments: TITLE_ORNAMENTS };
}

function getPrintGrid(columnCount: number): Placement[] {
  const columnWidth = PRINT_AREA.width / columnCount;
  const rowHeight = PRINT_AREA.height / columnCount;
  return ROTATION_FACTORS.slice(0, columnCount ** 2).map((rotationFactor, index) => ({
    x: PRINT_AREA.x + ((index % columnCount) + 0.5) * columnWidth,
    y: PRINT_AREA.y + (Math.floor(index / columnCount) + 0.5) * rowHeight,
    width: rowHeight * 0.835,
    rotation: rotationFactor * 3.2,
  }));
}
