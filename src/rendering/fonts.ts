import { Caveat_700Bold } from "@expo-google-fonts/caveat/700Bold";
import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold";
import { GochiHand_400Regular } from "@expo-google-fonts/gochi-hand/400Regular";
import { Skia, type SkTypefaceFontProvider } from "@shopify/react-native-skia";

import type { Services } from "@/services/interfaces/services";

/** The bundled fonts by family name. */
export const FONT_ASSETS = {
  handwriting: Caveat_700Bold,
  marker: GochiHand_400Regular,
  serif: Fraunces_700Bold,
} satisfies Record<string, number>;

export type FontName = keyof typeof FONT_ASSETS;

export type FontSource = Pick<Services, "readAsset" | "readFallbackFonts">;

export interface Fonts {
  provider: SkTypefaceFontProvider;
  /** Tried in order for a missing glyph. After them, Skia on a phone searches the system fonts. */
  fallbackFamilies: string[];
}

export async function loadFonts(source: FontSource): Promise<Fonts> {
  const provider = Skia.TypefaceFontProvider.Make();
  const [fallbackFiles] = await Promise.all([
    source.readFallbackFonts(),
    ...Object.entries(FONT_ASSETS).map(async ([family, asset]) =>
      registerFont(provider, family, await source.readAsset(asset)),
    ),
  ]);
  const fallbackFamilies = fallbackFiles.map((content, index) => {
    const family = `fallback-${index}`;
    registerFont(provider, family, content);
    return family;
  });
  return { provider, fallbackFamilies };
}

function registerFont(provider: SkTypefaceFontProvider, family: string, content: Uint8Array): void {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(content));
  if (typeface === null) {
    throw new Error(`The ${content.length} bytes of family=${family} are not a font file`);
  }
  provider.registerFont(typeface, family);
}
