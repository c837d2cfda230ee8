import path from 'node:path';
import { generateSW } from 'workbox-build';

/**
 * Runs inside the worker, which is given its source, so it can refer to nothing around it. A page comes from the
 * server when that answers in time, so that a release shows at the next load, and else from the saved build.
 */
function openPage({ request }: { request: Request }): Promise<Response> {
  const timeUp = new Promise<undefined>((resolve) => setTimeout(resolve, 3000));
  return Promise.race([fetch(request).catch(() => undefined), timeUp]).then(async (answer) =>
    answer && answer.status < 500
      ? answer
      : ((await caches.match('/index.html', { ignoreSearch: true })) ?? fetch(request)),
  );
}

/** Makes the worker that saves the whole build, Quran included. It answers for those files and for pages, never for the API. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { count, size, warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['index.html', 'favicon.ico', '{_expo,assets}/**/*'],
    // In place of the default, which would leave out the fonts for having node_modules in their path.
    globIgnores: ['**/*.{br,gz}'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    directoryIndex: null,
    runtimeCaching: [{ urlPattern: ({ request }) => request.destination === 'document', handler: openPage }],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(folder, 'service-worker.js'),
  });
  if (warnings.length > 0) throw new Error(['The app would not work offline:', ...warnings].join('\n  '));
  console.log(`The service worker saves ${count} files (${(size / 2 ** 20).toFixed(1)} MB).`);
}
