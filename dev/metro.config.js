const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The web build of expo-sqlite, and the ringtones.
config.resolver.assetExts.push("wasm", "ogg");

module.exports = config;
