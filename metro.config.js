const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// In a browser a module runs when first used, so SQLite starts before the screens' code does.
// Babel's imports make a smaller web bundle than Metro's, which wrap every export in a getter.
config.transformer.getTransformOptions = async (_, { platform }) => ({
  transform: { experimentalImportSupport: platform !== 'web', inlineRequires: platform === 'web' },
});

module.exports = config;
