const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withUniwindConfig } = require("uniwind/metro");

const config = getDefaultConfig(__dirname);
config.watchFolders = ["src", "assets", "node_modules"].map((directory) => path.join(__dirname, "..", directory));
config.resolver.assetExts.push("wasm", "woff2");

// Paths are relative to the repository root, from which the npm scripts start Expo.
module.exports = withUniwindConfig(config, { cssEntryFile: "./src/global.css" });
