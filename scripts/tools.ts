import {
  spawn,
  spawnSync,
  type ChildProcess,
  type SpawnOptions,
} from 'node:child_process';

type ExpoOptions = { env?: Record<string, string> };

const EXPO_CLI = require.resolve('expo/bin/cli');

/** Expo's tools need none of Expo's services here. */
function withoutServices(options: ExpoOptions): SpawnOptions {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...env, ...options.env },
  };
}

export function startExpo(args: string[], options: ExpoOptions): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], withoutServices(options));
}

export function runExpo(args: string[], options: ExpoOptions = {}): void {
  const { status } = spawnSync(
    process.execPath,
    [EXPO_CLI, ...args],
    withoutServices(options),
  );
  if (status !== 0) throw new Error(`"expo ${args.join(' ')}" failed.`);
}

/** Runs a script's work, and ends with its message and exit code 1 if it throws. */
export function runScript(work: () => Promise<void>): void {
  work().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
