import fastify, { type FastifyInstance } from 'fastify';
import { MINUTE_MS } from '../core/data/time/calendar';
import { Refusal } from '../core/models/refusals';
import { createGuards } from './accounts/guards';
import { openDatabase, type Database } from './db/database';
import { scrubIfDue } from './db/scrub';
import { dropExpired } from './db/upkeep';
import { proxyTrust } from './http/address';
import { sendError, traceOf } from './http/errors';
import webApp from './http/webApp';
import { SERVER_LIMITS } from './limits';
import { createMailer } from './mail';
import api from './routes/api';
import type { ServerSettings } from './settings';

export type ServerOptions = {
  now?: () => number;
  /** Where faults are logged, a JSON line each. Requests are not logged. */
  logTo?: { write(line: string): unknown };
};

export type Server = Database & {
  app: FastifyInstance;
  /** Runs now what runs every ten minutes. */
  upkeep: () => Promise<void>;
};

/** Under the app's own 15 seconds, so that it hears the 503. */
const QUERY_TIMEOUT_MS = 10_000;
const UPKEEP_MS = 10 * MINUTE_MS;

/** Opens the database and builds the server, not yet listening. `app.close()` closes both. */
export async function buildServer(
  settings: ServerSettings,
  { now = Date.now, logTo = process.stderr }: ServerOptions = {},
): Promise<Server> {
  const database = await openDatabase(settings, QUERY_TIMEOUT_MS);
  const app = fastify({
    logger: { level: 'warn', stream: logTo },
    trustProxy: proxyTrust(settings),
    bodyLimit: SERVER_LIMITS.bodyBytes,
    requestTimeout: SERVER_LIMITS.requestMs,
    connectionTimeout: SERVER_LIMITS.silenceMs,
    http: {
      headersTimeout: SERVER_LIMITS.silenceMs,
      connectionsCheckingInterval: 1000,
    },
    // While it closes, a request on an open connection is served, and the connection then ends.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  const { log } = app;
  const mailer = createMailer(settings, log);
  const guards = createGuards(database.db, now, settings.rateLimits);

  const logFailure = (error: unknown) =>
    log.error(traceOf(error), 'Upkeep failed.');
  const expire = () => dropExpired(database.db, now()).catch(logFailure);
  const scrub = () => scrubIfDue(database, now()).catch(logFailure);
  // A scrub can take long, so the server starts without waiting for it.
  const firstExpiry = expire();
  let lastUpkeep = firstExpiry.then(scrub);
  function queueUpkeep() {
    lastUpkeep = lastUpkeep.then(expire).then(scrub);
  }
  function upkeep() {
    queueUpkeep();
    return lastUpkeep;
  }
  const timer = setInterval(queueUpkeep, UPKEEP_MS);
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await Promise.all([lastUpkeep, mailer.drain()]);
    await database.db.destroy();
  });

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound');
  });
  app.register(api, {
    services: { ...database, settings, now, guards, mailer, log },
  });
  if (settings.webDir)
    app.register(webApp, {
      root: settings.webDir,
      limited: settings.rateLimits,
    });
  await Promise.all([app.ready(), firstExpiry]);
  return { ...database, app, upkeep };
}
