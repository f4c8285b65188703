const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("sql");
config.resolver.assetExts.push("wasm", "pmtiles");

// A rem of 16 makes sizes on a phone equal those in the browser.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
