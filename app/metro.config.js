const { resolve } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const settings = Object.entries(process.env).filter(([name]) => name.startsWith('RAFIQ_'));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [resolve(__dirname, '..')],
  // Settings are written into the code, so a changed one must not meet a cached file.
  cacheVersion: JSON.stringify(settings.sort()),
});
