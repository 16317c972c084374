import type { Socket } from 'node:net';
import type { FastifyReply } from 'fastify';

const queuedOn = new WeakMap<Socket, Set<() => void>>();

function queueOf(socket: Socket): Set<() => void> {
  const known = queuedOn.get(socket);
  if (known) return known;
  const queue = new Set<() => void>();
  queuedOn.set(socket, queue);
  socket.once('close', () => queue.forEach(end => end()));
  return queue;
}

/** Calls back once, when the reply has left the process or its connection has closed. */
export function whenOver(
  { raw, request }: FastifyReply,
  then: () => void,
): void {
  if (raw.socket) {
    raw.once('close', then);
    return;
  }
  // A reply that is pipelined behind another is not told when the connection closes.
  const queue = queueOf(request.raw.socket);
  const end = () => {
    if (queue.delete(end)) then();
  };
  queue.add(end);
  raw.once('close', end);
}
