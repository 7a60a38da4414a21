const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
const NativeEnvironment = require("jest-expo/src/preset/nativeEnvironment");

/** Adds CanvasKit, so that Skia draws real pixels, and keeps Node's network classes, which the preset replaces. */
module.exports = class AppEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit({});
    this.global.nodeGlobals = { fetch, Blob, FormData, Headers, Request, Response, WebSocket, AbortController, AbortSignal };
  }
};
