import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { buildServer } from '../app';
import { SERVER_LIMITS } from '../limits';
import type { ServerSettings } from '../settings';

const STOP_SIGNALS = ['SIGTERM', 'SIGINT'];
const CLOSE_IDLE_MS = 100;
const CLOSE_ALL_MS = 20_000;

/** Lets open requests finish, for a while. */
async function finish(app: FastifyInstance): Promise<void> {
  // A kept-alive connection that was busy at the signal would otherwise stay open when done.
  const sweep = setInterval(
    () => app.server.closeIdleConnections(),
    CLOSE_IDLE_MS,
  );
  const cutoff = setTimeout(
    () => app.server.closeAllConnections(),
    CLOSE_ALL_MS,
  );
  await app.close();
  clearInterval(sweep);
  clearTimeout(cutoff);
}

export async function serve(settings: ServerSettings): Promise<void> {
  const { host, port, webDir } = settings;
  if (webDir && !existsSync(path.join(webDir, 'index.html'))) {
    throw new Error(`WEB_DIR: There is no index.html in ${webDir}.`);
  }
  // The log may be on the disk that is full, and an unheard error would end the process.
  process.stderr.on('error', () => undefined);
  const { app } = await buildServer(settings);
  try {
    await app.listen({ host, port, backlog: SERVER_LIMITS.backlog });
  } catch (error) {
    await app.close();
    const { code = '', message } = error as NodeJS.ErrnoException;
    const setting = ['EADDRINUSE', 'EACCES'].includes(code) ? 'PORT' : 'HOST';
    throw new Error(`${setting}: ${message}`, { cause: error });
  }

  let closing: Promise<void> | undefined;
  STOP_SIGNALS.forEach(signal =>
    process.on(signal, () => {
      closing ??= finish(app);
    }),
  );

  const name = host.includes(':') ? `[${host}]` : host;
  const bound = (app.server.address() as AddressInfo).port;
  console.log(`Meal Reminder is at http://${name}:${bound}`);
}
