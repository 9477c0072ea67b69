const { getDefaultConfig } = require('expo/metro-config');
const { cacheVersion, projectRoot } = require('../metro.config');

module.exports = { ...getDefaultConfig(__dirname), cacheVersion, watchFolders: [projectRoot] };
