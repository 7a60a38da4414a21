import arabicUrl from "@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2";
import hebrewUrl from "@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-400-normal.woff2";
import chineseUrl from "@fontsource/zcool-kuaile/files/zcool-kuaile-chinese-simplified-400-normal.woff2";
import emojiUrl from "twemoji-colr-font/twemoji.woff2";

/** Skia in a browser cannot read the system fonts, which give a phone its emoji and other scripts. */
export function readFallbackFonts(): Promise<Uint8Array[]> {
  return Promise.all(
    [emojiUrl, arabicUrl, hebrewUrl, chineseUrl].map(async (url) => {
      const response = await fetch(url);
      return new Uint8Array(await response.arrayBuffer());
    }),
  );
}
