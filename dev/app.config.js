// The app's own config, as seen from dev/, which is an Expo root of its own.

const { getConfig } = require('expo/config');

const { exp } = getConfig(`${__dirname}/..`, { skipPlugins: true, isPublicConfig: true });

module.exports = {
  ...JSON.parse(JSON.stringify(exp).replaceAll('"./assets/', '"../assets/')),
  plugins: [],
};
