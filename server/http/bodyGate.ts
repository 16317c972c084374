import { finished } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../../core/models/refusals';
import { SERVER_LIMITS } from '../limits';

/** A body without a declared length may be as long as its route allows. */
function mayBeLarge({
  request: { headers, routeOptions },
}: FastifyReply): boolean {
  const bytes = headers['transfer-encoding']
    ? routeOptions.bodyLimit
    : Number(headers['content-length']);
  return bytes > SERVER_LIMITS.largeBodyBytes;
}

/** Keeps one account from filling the memory with many large bodies at once. */
export function createBodyGate(): (
  userId: string,
  reply: FastifyReply,
) => void {
  const underWay = new Map<string, number>();
  const add = (userId: string, change: number) => {
    const count = (underWay.get(userId) ?? 0) + change;
    if (count > 0) underWay.set(userId, count);
    else underWay.delete(userId);
  };
  return (userId, reply) => {
    if (!mayBeLarge(reply)) return;
    if ((underWay.get(userId) ?? 0) >= SERVER_LIMITS.largeBodiesAtOnce) {
      throw new Refusal('largeBatchesAtOnce', { retryAfterMs: 1000 });
    }
    add(userId, 1);
    finished(reply.raw, () => add(userId, -1));
  };
}
