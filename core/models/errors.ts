/* eslint max-classes-per-file: ["error", 3] */

/** No usable answer came: no network, a timeout, or a reply from something other than our server. */
export class ServerUnreachable extends Error {
  constructor(
    readonly status = 0,
    readonly retryAfterMs = 0,
  ) {
    super(
      'You are offline, or the server is not answering. Try again in a moment.',
    );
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
