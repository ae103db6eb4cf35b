const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Cargo's build output would exhaust the file watcher.
  resolver: {blockList: /[\\/]server[\\/](target|media|models)([\\/]|$)/},
});
