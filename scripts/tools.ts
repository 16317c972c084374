import { spawn, spawnSync, type ChildProcess } from 'node:child_process';

const EXPO_CLI = require.resolve('expo/bin/cli');

/** Expo's tools need none of Expo's services here. */
const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function startExpo(
  args: string[],
  env: Record<string, string>,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    stdio: 'inherit',
    env: { ...EXPO_ENV, ...env },
  });
}

export function runExpo(args: string[], cwd?: string): void {
  const { status } = spawnSync(process.execPath, [EXPO_CLI, ...args], {
    stdio: 'inherit',
    env: EXPO_ENV,
    cwd,
  });
  if (status !== 0) throw new Error(`"expo ${args.join(' ')}" failed.`);
}

/** Runs a script's work, and ends with its message and exit code 1 if it throws. */
export function runScript(work: () => Promise<void>): void {
  work().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
