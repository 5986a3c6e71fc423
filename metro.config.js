const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite's web build, and the plate detector.
config.resolver.assetExts.push('wasm', 'onnx');

config.transformer.babelTransformerPath = require.resolve('./metro.transformer');
// A DOM component compiles to its absolute path, so two checkouts must not share Metro's cache.
config.cacheVersion = __dirname;

module.exports = config;
