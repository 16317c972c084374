import { randomUUID } from 'node:crypto';
import { toStamp } from '../../core/data/sync/stamps';
import type { Feedback } from '../../core/models/feedback';
import { withUserLocked } from '../accounts/users';
import type { Tables } from '../db/tables';
import type { Handlers, Services } from './handlers';

export function describeFeedback({
  id,
  body,
  createdAt,
}: Omit<Tables['feedback'], 'userId'>): Feedback & { createdAt: string } {
  return {
    id,
    createdAt: toStamp(createdAt),
    ...(JSON.parse(body) as Feedback),
  };
}

export function feedbackRoutes(
  services: Services,
): Handlers<'sendFeedback' | 'listFeedback'> {
  const { db, guards, now } = services;
  return {
    async sendFeedback({
      body: { id = randomUUID(), ...content },
      session: { userId },
      address,
    }) {
      await guards.spend('feedback', { userId, address: address() });
      await withUserLocked(services, userId, trx =>
        trx
          .insertInto('feedback')
          .values({
            userId,
            id,
            createdAt: now(),
            body: JSON.stringify(content),
          })
          .onConflict(conflict => conflict.doNothing())
          .execute(),
      );
      return { id };
    },

    async listFeedback({ session }) {
      const rows = await db
        .selectFrom('feedback')
        .selectAll()
        .where('userId', '=', session.userId)
        .orderBy('createdAt')
        .execute();
      return { feedback: rows.map(describeFeedback) };
    },
  };
}
