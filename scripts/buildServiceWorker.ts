import { generateSW } from 'workbox-build';

/** Writes `dist/sw.js`, which keeps the whole web app on the device. */
async function main(): Promise<void> {
  const { count, warnings } = await generateSW({
    globDirectory: 'dist',
    swDest: 'dist/sw.js',
    globPatterns: ['**/*'],
    // The default leaves out `node_modules`, under which Expo puts SQLite and the fonts.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker keeps ${count} files.`);
}

void main();
