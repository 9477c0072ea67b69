const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const express = require('express');
const { cacheVersion, projectRoot } = require('../metro.config');

const config = getDefaultConfig(__dirname);
const pdfjs = express.static(dirname(require.resolve('pdfjs-dist/package.json')));

module.exports = {
  ...config,
  cacheVersion,
  watchFolders: [projectRoot],
  server: {
    ...config.server,
    // The web build copies pdf.js to this same path.
    enhanceMiddleware: metro => express.Router().use('/pdfjs', pdfjs).use(metro),
  },
};
