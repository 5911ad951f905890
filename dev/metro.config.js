const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { transformer } = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = transformer.getTransformOptions;
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite loads a WebAssembly build of SQLite in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
