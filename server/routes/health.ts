import type { FastifyInstance } from 'fastify';
import { MINUTE_MS } from '../../core/data/time/calendar';
import { Refusal } from '../../core/models/refusals';
import { ruleOf } from '../accounts/signUps';
import { outage } from '../db/engine';
import type { Handlers, Services } from './handlers';

const ANSWER_WITHIN_MS = 2000;
/** A small write can succeed where larger ones fail, so a success does not end this. */
const REFUSAL_SHOWS_MS = MINUTE_MS;

function inTime<Result>(answer: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(outage(new Error('The database is silent.'))),
      ANSWER_WITHIN_MS,
    );
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** It only reads, so it waits behind no write. */
export function healthRoutes(
  { db, engine, mailer, settings, now }: Services,
  app: FastifyInstance,
): Handlers<'health'> {
  let refusedAt = -Infinity;
  app.addHook('onError', async ({ method }, _, error: Error) => {
    const isOutage = error instanceof Refusal && error.code === 'unavailable';
    if (isOutage && !['GET', 'HEAD'].includes(method)) refusedAt = now();
  });

  async function acceptsWrites() {
    await db.selectFrom('meta').select('name').execute();
    return engine.acceptsWrites(db);
  }

  return {
    health: async () => ({
      ok: true,
      writable:
        (await inTime(acceptsWrites())) &&
        now() - refusedAt >= REFUSAL_SHOWS_MS,
      mail: mailer.enabled,
      testPurchases: settings.testPurchases,
      signUps: ruleOf(settings.signUps),
    }),
  };
}
