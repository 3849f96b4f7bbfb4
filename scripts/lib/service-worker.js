import { join } from 'node:path';

/** Writes the worker that lets the browser app start offline. It never sees an API reply. */
export async function writeServiceWorker(dist) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(dist, 'service-worker.js'),
    globDirectory: dist,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}', 'manifest.json'],
    // Fonts are exported under assets/node_modules, which the default would leave out.
    // Mapbox draws nothing without the network, and most servers have no token for it.
    globIgnores: ['**/mapbox-gl*'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    // Pages go to the server first, so that a new release shows at the next load.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: 'index.html' } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}
