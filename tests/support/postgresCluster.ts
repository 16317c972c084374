import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

/** Debian keeps the server's programs off the PATH. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if they are installed. */
export function findPostgres() {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map(version =>
        join(DEBIAN_VERSIONS, version, 'bin/initdb'),
      )
    : [];
  const initdb =
    which.sync('initdb', { nothrow: true }) ?? debian.findLast(existsSync);
  return initdb && dirname(initdb);
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) =>
    Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** A running PostgreSQL of its own, on loopback, in a temporary folder. */
export async function startPostgresCluster(settings: string[] = []) {
  const programs = findPostgres();
  if (!programs)
    throw new Error('Install PostgreSQL, and put its initdb on the PATH.');
  const owner = clusterOwner();
  const folder = mkdtempSync(join(tmpdir(), 'meal-reminder-'));
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], {
      cwd: folder,
      ...owner,
    });

  const password = randomUUID();
  const port = await freePort();
  writeFileSync(join(folder, 'password'), password);
  await run(
    'initdb',
    ...['--username=postgres', '--pwfile=password', '--auth=scram-sha-256'],
    ...['--encoding=UTF8', '--no-locale', '--no-sync'],
  );
  writeFileSync(
    join(folder, 'data/postgresql.auto.conf'),
    [
      "listen_addresses = '127.0.0.1'",
      `port = ${port}`,
      "unix_socket_directories = ''",
      'max_connections = 300',
      ...settings,
    ].join('\n'),
  );

  const cluster = {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', 'start', '--log=log'),
    /** `immediate` is a crash: nothing more is written, and the next start recovers. */
    stop: (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', '-m', mode),
    async dispose() {
      if (existsSync(join(folder, 'data/postmaster.pid')))
        await cluster.stop('immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
  await cluster.start();
  return cluster;
}
