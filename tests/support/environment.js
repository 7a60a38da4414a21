const { readFileSync } = require("node:fs");
const { dirname } = require("node:path");
const { compileFunction, runInContext } = require("node:vm");

const NativeEnvironment = require("jest-expo/src/preset/nativeEnvironment");

const CANVAS_KIT_PATH = require.resolve("canvaskit-wasm/bin/full/canvaskit");

/** CanvasKit checks its arguments with `instanceof`, so it must share the arrays of the tests' own context. */
function loadCanvasKit(parsingContext) {
  // Passed as parameters, because reading them as globals of the sandbox is slow.
  const globals = runInContext("({ Math, Array, Float32Array })", parsingContext);
  const scope = { ...globals, module: { exports: {} }, exports: {}, require, __dirname: dirname(CANVAS_KIT_PATH) };
  compileFunction(readFileSync(CANVAS_KIT_PATH, "utf8"), Object.keys(scope), { parsingContext })(
    ...Object.values(scope),
  );
  return scope.module.exports({});
}

/** Adds CanvasKit, so that Skia draws real pixels, and keeps Node's network classes, which the preset replaces. */
module.exports = class AppEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit(this.getVmContext());
    this.global.nodeGlobals = {
      fetch,
      Blob,
      FormData,
      Headers,
      Request,
      Response,
      WebSocket,
      AbortController,
      AbortSignal,
    };
  }
};
