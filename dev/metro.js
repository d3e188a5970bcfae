const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** A dev entry is a project of its own, which also watches the app's source and packages above it. */
module.exports = (entryFolder) => ({
  ...getDefaultConfig(entryFolder),
  watchFolders: [resolve(__dirname, '..')],
});
