import {
  copyFileSync,
  existsSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { runExpo } from '../tools';
import { filesUnder, fingerprint } from './fingerprint';
import { addServiceWorker } from './offline';

const WEB_DIR = 'dist/web';
const STAMP_FILE = 'dist/web.stamp';

/** What cannot change the web build. Whatever else changes makes it stale. */
const NOT_SOURCE =
  /^(\..*|node_modules|dist|android|ios|server|tests|test-results|coverage|bench|docs|generated)$|\.(md|tgz|tsbuildinfo|test\.tsx?)$/;

/** Brotli's last two levels take many times longer, for a tenth less. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

function exportApp(): void {
  runExpo(['export', '--platform', 'web', '--output-dir', WEB_DIR]);
  rmSync(join(WEB_DIR, 'metadata.json'));
  copyFileSync(
    // It must be the very build that Skia's own code loads.
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm', {
      paths: [require.resolve('@shopify/react-native-skia/package.json')],
    }),
    join(WEB_DIR, 'canvaskit.wasm'),
  );
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Builds the web app unless it is up to date. A release also opens offline and is compressed. */
export async function buildWeb(kind: 'quick' | 'release'): Promise<void> {
  const sources = fingerprint(filesUnder('.', NOT_SOURCE));
  const built =
    existsSync(STAMP_FILE) && existsSync(WEB_DIR)
      ? readFileSync(STAMP_FILE, 'utf8')
      : '';
  if ([`${sources} ${kind}`, `${sources} release`].includes(built)) return;

  rmSync(STAMP_FILE, { force: true });
  if (built !== `${sources} quick`) exportApp();
  if (kind === 'release') {
    await addServiceWorker(WEB_DIR);
    await Promise.all(
      filesUnder(WEB_DIR)
        .filter(file => /\.(js|css|html|json|wasm|ttf)$/.test(file))
        .map(compress),
    );
  }
  writeFileSync(STAMP_FILE, `${sources} ${kind}`);
}
