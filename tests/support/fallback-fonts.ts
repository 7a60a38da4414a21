import { readFile } from "node:fs/promises";
import { join } from "node:path";

import type { FontSource } from "@/rendering/fonts";

const FONT_PATHS = [
  "twemoji-colr-font/twemoji.woff2",
  "@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2",
  "@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-400-normal.woff2",
  "@fontsource/zcool-kuaile/files/zcool-kuaile-chinese-simplified-400-normal.woff2",
];

async function readBytes(path: string): Promise<Uint8Array> {
  return new Uint8Array(await readFile(path));
}

/** CanvasKit cannot read the system fonts, which give a phone its emoji and other scripts. */
function readFallbackFonts(): Promise<Uint8Array[]> {
  return Promise.all(FONT_PATHS.map((path) => readBytes(join(__dirname, "../../node_modules", path))));
}

/** Importing a font file gives its path in tests (see font-transformer.js). */
export const fontSource: FontSource = { readAsset: (assetModule) => readBytes(String(assetModule)), readFallbackFonts };
