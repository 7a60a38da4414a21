import { FONT_ASSETS, type FontName } from "@/rendering/fonts";

/** The bundled fonts as native text, SVG and `global.css` name them. */
export const FONT_FAMILIES: Record<FontName, string> = {
  handwriting: "Caveat",
  marker: "GochiHand",
  serif: "Fraunces",
};

/** The argument of expo-font's `useFonts`. */
export const FONT_SOURCES = {
  [FONT_FAMILIES.handwriting]: FONT_ASSETS.handwriting,
  [FONT_FAMILIES.marker]: FONT_ASSETS.marker,
  [FONT_FAMILIES.serif]: FONT_ASSETS.serif,
};
