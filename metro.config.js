const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key omits the Babel configuration, so a new plugin would skip every unchanged file.
  cacheVersion: JSON.stringify(require('./babel.config')),
});
