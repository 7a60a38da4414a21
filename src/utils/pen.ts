export interface PenColor {
  value: string;
  name: string;
}

export const WHITE_INK = "#FFFFFF";
export const BLACK_INK = "#111111";
export const DEFAULT_PEN_COLOR = "#FFD60A";

export const FREE_COLORS: readonly PenColor[] = [
  { value: WHITE_INK, name: "White" },
  { value: BLACK_INK, name: "Black" },
  { value: "#FF7AAE", name: "Pink" },
  { value: DEFAULT_PEN_COLOR, name: "Yellow" },
  { value: "#64D2FF", name: "Sky blue" },
];

export const PREMIUM_COLORS: readonly PenColor[] = [
  { value: "#FF3B30", name: "Red" },
  { value: "#FF8A1F", name: "Orange" },
  { value: "#B6F23A", name: "Lime" },
  { value: "#30C85E", name: "Green" },
  { value: "#1F7BFF", name: "Blue" },
  { value: "#A259FF", name: "Purple" },
  { value: "#FFB3B8", name: "Blush" },
  { value: "#FFCF9E", name: "Peach" },
  { value: "#FFF3B0", name: "Butter" },
  { value: "#A8F0CF", name: "Mint" },
  { value: "#B5CCFF", name: "Periwinkle" },
  { value: "#D9BFFF", name: "Lilac" },
  { value: "#9E1B3C", name: "Wine" },
  { value: "#8A5330", name: "Brown" },
  { value: "#C99A1C", name: "Gold" },
  { value: "#14664A", name: "Forest" },
  { value: "#1B2F7A", name: "Navy" },
  { value: "#8E8E93", name: "Grey" },
];

/** In length units, on a photo that is not zoomed. */
export const DEFAULT_PEN_WIDTH = 56;

export const PEN_WIDTHS = [
  { value: 26, name: "Thin" },
  { value: DEFAULT_PEN_WIDTH, name: "Medium" },
  { value: 130, name: "Thick" },
] as const;

export function isFreeColor(color: string): boolean {
  return FREE_COLORS.some(({ value }) => value === color);
}

/** Black or white ink, whichever is easier to read on `color` (#RRGGBB). */
export function getContrastingInk(color: string): string {
  const parseChannel = (index: number) => parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
  const luma = 0.299 * parseChannel(0) + 0.587 * parseChannel(1) + 0.114 * parseChannel(2);
  return luma > 135 ? BLACK_INK : WHITE_INK;
}
