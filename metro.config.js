const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

module.exports = {
  ...config,
  // These are written into the web bundle, and Metro's cache wouldn't notice them change.
  cacheVersion: JSON.stringify(getConfig(__dirname, { skipPlugins: true }).exp.extra),
  transformer: { ...config.transformer, minifierPath: require.resolve('./scripts/minifier') },
};
