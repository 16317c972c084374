/* eslint max-classes-per-file: ["error", 3] */

/** No usable answer came: no network, a timeout, or a reply from something other than our server. */
export class ServerUnreachable extends Error {
  /** A proxy answered that the server is down or busy, so the device itself is online. */
  readonly serverIsDown: boolean;

  constructor(
    readonly status = 0,
    readonly retryAfterMs = 0,
  ) {
    const serverIsDown = status >= 500 || status === 429;
    super(
      serverIsDown
        ? 'The server is not available just now. Try again in a moment.'
        : 'You are offline, or the server is not answering. Try again in a moment.',
    );
    this.serverIsDown = serverIsDown;
  }
}

/** The server answered with one of its errors. */
export class ServerRefusal extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    fault: { code: string; message: string },
    readonly retryAfterMs = 0,
  ) {
    super(fault.message);
    this.code = fault.code;
  }
}

/** The device's storage did not take a write or give a value. */
export class StorageFailure extends Error {
  constructor(cause: unknown) {
    super(
      'This device could not use its storage, so nothing was saved. Free some space and try again.',
      { cause },
    );
  }
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
