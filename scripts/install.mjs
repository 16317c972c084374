// Runs before any package is there, so it imports only from Node.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** npm writes this last, so an install that was cut short has none. */
const INSTALLED = 'node_modules/.package-lock.json';

const packagesIn = file => JSON.parse(readFileSync(file, 'utf8')).packages;

function npm(command) {
  // The npm that runs this script hands its own settings down, such as --silent.
  const { status } = spawnSync(
    `npm ${command} --global=false --dry-run=false --loglevel=error`,
    {
      // On Windows npm is a batch file.
      shell: true,
      // Standard output belongs to the script that follows, which may print JSON.
      stdio: ['ignore', process.stderr, process.stderr],
      env: { ...process.env, MEAL_REMINDER_INSTALLING: '1' },
    },
  );
  if (status === 0) return;
  console.error(`"npm ${command}" failed.`);
  process.exit(1);
}

function matchesLockfile() {
  const installed = packagesIn(INSTALLED);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      path === '' ||
      (installed[path] ? installed[path].version === version : optional),
  );
}

/** It does not after an install that skipped scripts, or under another major version of Node. */
function sqliteLoads() {
  try {
    const Database = createRequire(import.meta.url)('better-sqlite3');
    new Database(':memory:').close();
    return true;
  } catch {
    return false;
  }
}

/** Brings node_modules in line with the lockfile. A build alone needs no compiled modules. */
export function install({ compiled }) {
  const flags = `--include=dev --no-audit --no-fund${compiled ? '' : ' --ignore-scripts'}`;
  if (!existsSync(INSTALLED)) {
    console.error('Installing packages. This takes a few minutes, once.');
    npm(`ci ${flags}`);
  } else if (!matchesLockfile()) {
    console.error('Updating packages.');
    npm(`install --no-save ${flags}`);
  }
  if (compiled && !sqliteLoads()) {
    console.error('Compiling native modules.');
    npm('rebuild');
  }
}
