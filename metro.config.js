const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Metro's file watcher crashes when the preview renames a directory in its cache. */
const VITE_CACHE_PATTERN = /node_modules[/\\]\.vite/;

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, VITE_CACHE_PATTERN] },
});
