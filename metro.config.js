const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // These are written into the web bundle, and Metro's cache wouldn't notice them change.
  cacheVersion: [process.env.API_URL, process.env.MAPBOX_TOKEN].join(),
};
