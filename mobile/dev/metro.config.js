const { cpSync } = require("node:fs");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

// The database worker loads sqlite-wasm unbundled, as that package advises, from public/.
cpSync(
  path.dirname(require.resolve("@sqlite.org/sqlite-wasm/sqlite3.wasm")),
  path.join(__dirname, "public/sqlite-wasm/dist"),
  { recursive: true },
);

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, "../..")];
// A development bundle holds both branches of index.js, and expo-sqlite imports a .wasm file.
config.resolver.assetExts.push("wasm");
// The files of the demo, as in ../metro.config.js.
config.resolver.assetExts.push("bin");

module.exports = config;
