// Serves the exported web app, with its security headers and caching.

import express, { type ErrorRequestHandler } from 'express';
import serveCompressed from 'express-static-gzip';
import helmet from 'helmet';

const mapbox = [
  'https://api.mapbox.com',
  'https://*.tiles.mapbox.com',
  'https://events.mapbox.com',
];
const hashedName = /[.-][0-9a-f]{32}[.@]/;

/** Such as for a range that lies outside the file. */
const answerClientErrors: ErrorRequestHandler = (error, _request, response, next) =>
  error.status < 500 ? void response.status(error.status).end() : next(error);

export function webApp(folder: string) {
  const headers = helmet({
    // Set for the whole server already.
    strictTransportSecurity: false,
    // Mapbox checks a restricted token against the page's origin.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // pdf.js decodes scanned pages in WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', ...mapbox],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  const files = serveCompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          hashedName.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'
        ),
    },
  });

  return express
    .Router()
    .use(headers, files)
    .get(/^[^.]*$/, (request, response, next) => {
      // Any path without a file extension is one of the app's routes.
      request.url = '/index.html';
      files(request, response, next);
    })
    .use(answerClientErrors);
}
