import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { drink } from '../contract/samples';

export const JUST_UNDER_1_MB = 1_000_000;
const HALF_A_BODY = Buffer.alloc(JUST_UNDER_1_MB / 2, ' ');

export const head = (call: string, token?: string, bytes = 0) =>
  [
    `${call} HTTP/1.1`,
    'host: localhost',
    ...(token ? [`authorization: Bearer ${token}`] : []),
    ...(bytes
      ? ['content-type: application/json', `content-length: ${bytes}`]
      : []),
    '\r\n',
  ].join('\r\n');

/** A connection to a test's own server on loopback. It reads a reply's status and no more. */
export function openCall(url: string, ...parts: (string | Buffer)[]) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  const call = {
    socket,
    status: undefined as number | undefined,
    closed: new Promise(resolve => {
      socket.once('close', resolve);
    }),
  };
  socket.on('error', () => undefined);
  once(socket, 'readable').then(
    () => {
      call.status = Number(socket.read(12)?.toString().slice(9)) || undefined;
    },
    () => undefined,
  );
  parts.forEach(part => socket.write(part));
  return call;
}

export type OpenCall = ReturnType<typeof openCall>;

export const withStatus = (calls: OpenCall[], status: number | undefined) =>
  calls.filter(call => call.status === status).length;

export const hangUp = (calls: OpenCall[]) =>
  calls.forEach(({ socket }) => socket.destroy());

export const halfSendBodies = (url: string, token: string, count = 600) =>
  Array.from({ length: count }, () =>
    openCall(url, head('POST /records', token, JUST_UNDER_1_MB), HALF_A_BODY),
  );

/** They ask for no compression and read nothing, which costs the server most. */
export const askFirstSyncs = (url: string, token: string, count = 300) =>
  Array.from({ length: count }, () => openCall(url, head('GET /sync', token)));

export const drinks = (count: number) =>
  Array.from({ length: count }, () => drink({ id: randomUUID() }));
