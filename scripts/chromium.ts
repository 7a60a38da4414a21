import which from "which";

/** Playwright's launch options for the Chromium in `CHROMIUM_PATH` or on `PATH`. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
    // Skia needs WebGL, which machines without a GPU get from the software renderer.
    args: ["--enable-unsafe-swiftshader", "--disable-quic"],
  };
}
