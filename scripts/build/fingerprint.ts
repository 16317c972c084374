import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The files under a folder, less those whose name, or whose folder's name, is left out. */
export function filesUnder(folder: string, leftOut?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !leftOut?.test(name))
    .flatMap(entry => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, leftOut) : [path];
    })
    .sort();
}

/** Changes when any of the files is edited, renamed, added or removed. */
export function fingerprint(files: string[]): string {
  const hash = createHash('sha256');
  files.forEach(file => {
    hash.update(`${file}\0`).update(readFileSync(file));
  });
  return hash.digest('hex');
}
