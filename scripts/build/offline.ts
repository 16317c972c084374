import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { fingerprint } from './fingerprint';

async function bundle(
  source: string,
  outfile: string,
  define?: Record<string, string>,
): Promise<void> {
  const entryPoints = [join(__dirname, source)];
  await build({ entryPoints, outfile, define, bundle: true, minify: true });
}

/** Makes an exported web app open offline once it has been visited. */
export async function addServiceWorker(webDir: string): Promise<void> {
  const page = join(webDir, 'index.html');
  await bundle('registerWorker.js', join(webDir, 'offline.js'));
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace(
      '</body>',
      '<script src="/offline.js" defer></script></body>',
    ),
  );

  const { manifestEntries, warnings } = await getManifest({
    globDirectory: webDir,
    globPatterns: ['**/*'],
    // This replaces the default, which leaves out the fonts under assets/node_modules.
    globIgnores: ['canvaskit.wasm'],
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  await bundle('serviceWorker.js', join(webDir, 'sw.js'), {
    'process.env.APP_FILES': JSON.stringify(manifestEntries),
    'process.env.SKIA_BUILD': JSON.stringify(
      fingerprint([join(webDir, 'canvaskit.wasm')]),
    ),
  });
}
