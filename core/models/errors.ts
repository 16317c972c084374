/* eslint max-classes-per-file: ["error", 3] */
import type { ErrorReply } from './calls';
import { createFault, FaultError, faultInMessage, type Fault } from './faults';

/** No usable answer came: no network, a timeout, or a reply from something other than our server. */
export class ServerUnreachable extends FaultError {
  /** A proxy answered that the server is down or busy, so the device itself is online. */
  readonly serverIsDown: boolean;

  constructor(
    readonly status = 0,
    readonly retryAfterMs = 0,
  ) {
    const serverIsDown = status >= 500 || status === 429;
    super(createFault(serverIsDown ? 'serverDown' : 'offline'));
    this.serverIsDown = serverIsDown;
  }
}

/** A server that gives no key is a 1.0.0 one, which names the field only in its message. */
export function faultInReply({
  key,
  field,
  values,
  message,
}: ErrorReply): Fault {
  if (!key) return faultInMessage(message);
  const lead = `${field}: `;
  return {
    key,
    field,
    values,
    message: message.startsWith(lead) ? message.slice(lead.length) : message,
  };
}

/** The server answered with one of its errors. */
export class ServerRefusal extends FaultError {
  readonly code: string;

  constructor(
    readonly status: number,
    reply: ErrorReply,
    readonly retryAfterMs = 0,
  ) {
    super(faultInReply(reply));
    this.code = reply.code;
  }
}

/** The device's storage did not take a write or give a value. */
export class StorageFailure extends FaultError {
  constructor(cause: unknown) {
    super(createFault('storageFailed'), { cause });
  }
}
