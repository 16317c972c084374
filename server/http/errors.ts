import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, STATUS_OF } from '../refusal';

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
    const { bodyLimit } = request.routeOptions;
    return new Refusal('too_large', `body: Send at most ${bodyLimit} bytes.`);
  }
  if (statusCode === 415) {
    return new Refusal('invalid', 'Content-Type: Use application/json.');
  }
  return statusCode < 500
    ? new Refusal(
        'invalid',
        'request: Its address, headers or length are malformed.',
      )
    : new Refusal('internal', 'The server failed. Try again.', {
        cause: error,
      });
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, retryAfterMs, cause } = refusalOf(error, request);
  const status = STATUS_OF[code];
  if (status >= 500) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ route, ...traceOf(cause) }, message);
  }
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  // If the connection closed on a sender in mid-body, it would see a lost network and send again.
  if (status === 413) reply.removeHeader('connection');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(status).send({ error: { code, message } });
}
