import { useFonts } from "expo-font";

import { FONT_ASSETS, type FontName } from "@/rendering/fonts";

/** The doodle fonts as native text and SVG name them. */
export const FONT_FAMILIES: Record<FontName, string> = {
  handwriting: "Caveat",
  marker: "GochiHand",
  serif: "Fraunces",
};

/** The root layout loads the other two. */
export function useMarkerFont(): void {
  useFonts({ [FONT_FAMILIES.marker]: FONT_ASSETS.marker });
}
