const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.watchFolders = [path.resolve(__dirname, '..')];
// The default leaves one core idle, which is half of a two-core machine.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
