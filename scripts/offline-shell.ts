// Adds pdf.js to the exported web app, and a service worker that keeps all of it on the device.

import { cp } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { generateSW } from 'workbox-build';

const pdfjs = dirname(require.resolve('pdfjs-dist/package.json'));
const pdfjsParts = [
  'LICENSE',
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'legacy/web/pdf_viewer.mjs',
  'legacy/web/pdf_viewer.css',
  'legacy/web/images',
  'cmaps',
  'iccs',
  'standard_fonts',
  'wasm',
];

export async function addPdfViewer(folder: string) {
  for (const part of pdfjsParts)
    await cp(join(pdfjs, part), join(folder, 'pdfjs', part), { recursive: true });
}

export async function addServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,mjs,css,ttf,pfb,png,gif,ico,icc,wasm}'],
    // Replaces the default, which skips assets/node_modules, where Expo puts the fonts.
    globIgnores: ['pdfjs/wasm/*_fallback.js'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    // Few PDFs need any of these 170 character maps, so each is kept once it has been used.
    runtimeCaching: [
      { urlPattern: /\/pdfjs\/cmaps\/[\w-]+\.bcmap$/, handler: 'StaleWhileRevalidate' },
    ],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // Each warning is a file that would be missing offline.
  if (warnings.length) throw new Error(warnings.join('\n'));
}
