import type { FastifyInstance } from 'fastify';
import { MINUTE_MS } from '../../core/data/time/calendar';
import { Refusal } from '../../core/models/refusals';
import { ruleOf } from '../accounts/signUps';
import { outage } from '../db/engine';
import waitAtMost from '../waitAtMost';
import type { Handlers, Services } from './handlers';

const ANSWER_WITHIN_MS = 2000;
/** A small write can succeed where larger ones fail, so a success does not end this. */
const REFUSAL_SHOWS_MS = MINUTE_MS;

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
    async health() {
      const accepts = await waitAtMost(ANSWER_WITHIN_MS, acceptsWrites());
      if (accepts === undefined)
        throw outage(new Error('The database is silent.'));
      return {
        ok: true,
        writable: accepts && now() - refusedAt >= REFUSAL_SHOWS_MS,
        mail: mailer.enabled,
        testPurchases: settings.testPurchases,
        signUps: ruleOf(settings.signUps),
      };
    },
  };
}
