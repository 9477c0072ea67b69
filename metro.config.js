const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These are written into the web bundle, and Metro's cache wouldn't notice them change.
config.cacheVersion = JSON.stringify(getConfig(__dirname, { skipPlugins: true }).exp.extra);
config.transformer.minifierPath = require.resolve('./scripts/minifier');

module.exports = config;
