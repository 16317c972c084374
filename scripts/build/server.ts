import path from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';

export const PROGRAM = 'dist/server/main.js';

/** Bundles the `meal-reminder` program. Only native modules stay outside, as `dependencies`. */
export async function buildServer(outfile = PROGRAM): Promise<void> {
  await build({
    entryPoints: {
      [path.basename(outfile, '.js')]: 'server/cli/main.ts',
      // Each of SQLite's threads loads only this.
      sqliteWorker: 'server/db/sqliteWorker.js',
    },
    outdir: path.dirname(outfile),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...Object.keys(dependencies), 'pg-native'],
    // The source stays in memory while the server runs.
    minifyWhitespace: true,
    legalComments: 'linked',
    logLevel: 'warning',
  });
}
