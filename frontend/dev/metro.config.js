const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In the browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// The default uses only one core of a two-core machine.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
