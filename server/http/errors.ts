import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../../core/models/refusals';
import { replyTo } from '../wording';

/** A database's message can quote a row, so only the kind of error and its place are logged. */
export function traceOf(error: unknown): object {
  const { name, code, stack = '' } = Object(error) as FastifyError;
  const at = stack.split('\n').filter(line => line.startsWith('    at '));
  return { error: name, code, at: at.slice(0, 5).map(line => line.trim()) };
}

function refusalOf(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const max = request.routeOptions.bodyLimit;
    return new Refusal('tooManyBytes', { values: { max } });
  }
  if (statusCode === 415) return new Refusal('wrongContentType');
  if (statusCode < 500) return new Refusal('malformedRequest');
  return new Refusal('failed', { cause: error });
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalOf(error, request);
  const { retryAfterMs, cause } = refusal;
  const { status, ...body } = replyTo(refusal);
  if (status >= 500) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ route, ...traceOf(cause) }, body.error.message);
  }
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  // If the connection closed on a sender in mid-body, it would see a lost network and send again.
  if (status === 413) reply.removeHeader('connection');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).send(body);
}
