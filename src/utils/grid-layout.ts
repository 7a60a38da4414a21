export const MAX_PHOTO_COUNT = 16;

const LAYOUT_SIZES = [1, 2, 3, 4, 9, MAX_PHOTO_COUNT] as const;

export type LayoutSize = (typeof LAYOUT_SIZES)[number];

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export interface GridLayout extends Size {
  /** Square cells in `cellIndex` order. */
  cells: Rect[];
}

export function getLayoutSize(photoCount: number): LayoutSize {
  return LAYOUT_SIZES.find((size) => size >= photoCount) ?? MAX_PHOTO_COUNT;
}

/** How many more photos complete the grid. A single photo is not a grid yet. */
export function getMissingPhotoCount(photoCount: number): number {
  return getLayoutSize(Math.max(photoCount, 2)) - photoCount;
}

export function getGridLayout(layoutSize: LayoutSize, width: number, gap: number): GridLayout {
  if (layoutSize === 3) {
    const smallCells = getUniformCells(2, 2, width, gap).map((cell) => ({ ...cell, y: width + gap }));
    return createGridLayout([{ x: 0, y: 0, width, height: width }, ...smallCells], width);
  }
  const columnCount = layoutSize === 2 ? 1 : Math.sqrt(layoutSize);
  return createGridLayout(getUniformCells(layoutSize, columnCount, width, gap), width);
}

/** The square part of a photo that its cell shows. `cropOffset` runs from 0 to 1 along the long edge. */
export function getCropRect({ width, height, cropOffset }: Size & { cropOffset: number }): Rect {
  const side = Math.min(width, height);
  return { x: (width - side) * cropOffset, y: (height - side) * cropOffset, width: side, height: side };
}

/** The largest size with the aspect ratio of `content` that fits inside `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Returns -1 when the point is outside every cell. */
export function findCellIndex(cells: readonly Rect[], x: number, y: number): number {
  return cells.findIndex((cell) => x >= cell.x && x <= cell.x + cell.width && y >= cell.y && y <= cell.y + cell.height);
}

function getUniformCells(cellCount: number, columnCount: number, width: number, gap: number): Rect[] {
  const side = (width - gap * (columnCount - 1)) / columnCount;
  return Array.from({ length: cellCount }, (_, index) => ({
    x: (index % columnCount) * (side + gap),
    y: Math.floor(index / columnCount) * (side + gap),
    width: side,
    height: side,
  }));
}

function createGridLayout(cells: Rect[], width: number): GridLayout {
  return { width, height: Math.max(...cells.map((cell) => cell.y + cell.height)), cells };
}
