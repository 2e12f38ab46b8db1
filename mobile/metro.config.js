const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The files of the demo. src/adapters/deviceDemoContent.js says why they have this extension.
config.resolver.assetExts.push("bin");

module.exports = config;
