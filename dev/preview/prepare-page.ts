import interUrl from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";

import { loadStoredFiles } from "./stored-files";

/** Loads what must exist before the app's modules are imported, and makes the page look like a phone's screen. */
export async function preparePage(): Promise<void> {
  // react-native-web's system font list names Segoe UI, so this face stands in for the phone's system font.
  const systemFont = new FontFace("Segoe UI", `url(${interUrl})`, { weight: "100 900" });
  document.fonts.add(systemFont);

  const style = document.createElement("style");
  style.textContent = `
    body { background: #000; letter-spacing: -0.015em; }
    #root { position: relative; max-width: 430px; margin: 0 auto; overflow: hidden; }
    input, textarea { outline: none; resize: none; }
    * { scrollbar-width: none; }`;
  document.head.append(style);

  await Promise.all([systemFont.load(), LoadSkiaWeb({ locateFile: () => canvasKitUrl }), loadStoredFiles()]);
}
