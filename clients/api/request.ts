import type { z } from 'zod';
import { DEVICE_SECRET_HEADER } from '../../core/models/account';
import {
  CALLS,
  errorReplySchema,
  type Call,
  type CallBody,
  type CallName,
  type CallReply,
} from '../../core/models/calls';
import { ServerRefusal, ServerUnreachable } from '../../core/models/errors';
import type { Clock } from '../clock/clock';

export const TIMEOUT_MS = 15_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export type CallInput<Name extends CallName> = {
  body?: CallBody<Name>;
  params?: Record<string, string>;
  query?: Record<string, string>;
};

type Route = {
  fetch: Fetch;
  clock: Clock;
  server: string;
  token?: string;
  deviceSecret?: string;
  /** The language of any mail that the call sends. */
  language?: string;
};

function urlOf(
  server: string,
  path: string,
  { params = {}, query = {} }: CallInput<CallName>,
): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = new URLSearchParams(query).toString();
  return `${server}${filled}${search && `?${search}`}`;
}

/** Retry-After is a number of seconds or an HTTP date. */
function retryAfterMs(header: string | null, nowMs: number): number {
  const ms = /^\d+$/.test(header ?? '')
    ? Number(header) * 1000
    : Date.parse(header ?? '') - nowMs;
  return ms > 0 ? ms : 0;
}

async function readAs(response: Response, schema: z.ZodType): Promise<unknown> {
  return schema.safeParse(await response.json().catch(() => undefined)).data;
}

async function exchange(
  { fetch, clock, server, token, deviceSecret, language }: Route,
  call: Call,
  input: CallInput<CallName>,
  signal: AbortSignal,
): Promise<unknown> {
  const body =
    input.body === undefined ? undefined : JSON.stringify(input.body);
  const response = await fetch(urlOf(server, call.path, input), {
    method: call.method,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...(deviceSecret && { [DEVICE_SECRET_HEADER]: deviceSecret }),
      ...(language && { 'accept-language': language }),
    },
    body,
    signal,
  }).catch(() => {
    throw new ServerUnreachable();
  });
  if (response.status === call.status && !call.reply) return undefined;
  const reply = await readAs(
    response,
    (response.status === call.status && call.reply) || errorReplySchema,
  );
  if (reply && response.status === call.status) return reply;

  const wait = retryAfterMs(response.headers.get('retry-after'), clock.now());
  // Without our error body it came from a proxy or a sign-in portal, and decides nothing.
  if (!reply) throw new ServerUnreachable(response.status, wait);
  throw new ServerRefusal(
    response.status,
    (reply as z.infer<typeof errorReplySchema>).error,
    wait,
  );
}

/** Makes one call. It throws ServerRefusal for the server's own "no", else ServerUnreachable. */
export async function request<Name extends CallName>(
  route: Route,
  name: Name,
  input: CallInput<Name> = {},
): Promise<CallReply<Name>> {
  const controller = new AbortController();
  const cancelTimeout = route.clock.after(TIMEOUT_MS, () => controller.abort());
  try {
    return (await exchange(
      route,
      CALLS[name],
      input,
      controller.signal,
    )) as CallReply<Name>;
  } finally {
    cancelTimeout();
  }
}
