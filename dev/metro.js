const { resolve } = require('node:path');
const releaseConfig = require('../plugins/metro');

/** A dev entry is a project of its own, which also watches the app's source and packages above it. */
module.exports = (entryFolder) => ({
  ...releaseConfig(entryFolder),
  watchFolders: [resolve(__dirname, '..')],
});
