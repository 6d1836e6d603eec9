const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Metro's watcher crashes on the short-lived directories that other tools create here.
    blockList: [/[/\\](\.venv|\.vite[^/\\]*|test-results)[/\\]/],
  },
});
