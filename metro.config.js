const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's watcher crashes on the short-lived directories that other tools create in these.
const UNWATCHED_DIRECTORIES = [
  'server',
  'screenshots',
  'test-results',
  'node_modules/.vite',
];

function escapeRegExp(text) {
  return text.replace(/[^\w]/g, '\\$&');
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: UNWATCHED_DIRECTORIES.map(
      directory =>
        new RegExp(`^${escapeRegExp(path.join(__dirname, directory))}`),
    ),
  },
});
