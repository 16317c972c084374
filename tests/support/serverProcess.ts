import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FROM_SOURCE = {
  cwd: join(__dirname, '../..'),
  program: ['--import', 'tsx', 'server/cli/main.ts'],
};

/** The developer's own settings must not reach a test's server, least of all their database. */
const OWN_SETTINGS =
  /^(DATABASE_URL|SMTP_URL|MAIL_FROM|TRUST_PROXY|SIGNUPS|TEST_PURCHASES|RATE_LIMITS|WEB_DIR)$/;

/** The real program as a process of its own, on loopback, with a data folder of its own. */
export function createServerProcess(
  settings: Record<string, string> = {},
  { cwd, program } = FROM_SOURCE,
) {
  const dataDir = mkdtempSync(join(tmpdir(), 'meal-reminder-'));
  const env = {
    ...Object.fromEntries(
      Object.entries(process.env).filter(([name]) => !OWN_SETTINGS.test(name)),
    ),
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIR: dataDir,
    ...settings,
  };
  let child: ChildProcess | undefined;

  const server = {
    /** Known once it has started, and the same after a restart. */
    url: '',
    output: '',
    pid: () => child?.pid,

    /** Settings given here hold from now on. */
    async start(changes: Record<string, string> = {}) {
      Object.assign(env, changes);
      child = spawn(process.execPath, [...program, 'serve'], {
        cwd,
        env,
      });
      server.output = '';
      server.url = await new Promise<string>((resolve, reject) => {
        const listen = chunk => {
          server.output += chunk;
          const url = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(server.output);
          if (url) resolve(url[0]);
        };
        child.stdout.on('data', listen);
        child.stderr.on('data', listen);
        child.once('close', () =>
          reject(new Error(`The server did not start:\n${server.output}`)),
        );
      });
      env.PORT = new URL(server.url).port;
      return server;
    },

    /** Resolves to the exit code, which is null if the signal killed it. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      if (child && child.exitCode === null && child.signalCode === null) {
        child.kill(signal);
        await once(child, 'exit');
      }
      return child?.exitCode;
    },

    /** Runs another of the program's commands on the same data, such as `reset-code`. */
    command: (...args: string[]) => server.commandWithInput('', ...args),

    commandWithInput: (input: string, ...args: string[]) =>
      new Promise<{ code: unknown; stdout: string; stderr: string }>(
        resolve => {
          execFile(
            process.execPath,
            [...program, ...args],
            { cwd, env },
            (error, stdout, stderr) =>
              resolve({ code: error ? error.code : 0, stdout, stderr }),
          ).stdin.end(input);
        },
      ),

    async dispose() {
      await server.stop('SIGKILL');
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
  return server;
}

export type ServerProcess = ReturnType<typeof createServerProcess>;
