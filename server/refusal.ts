import type { ErrorCode } from '../core/models/calls';

export const STATUS_OF: Record<ErrorCode, number> = {
  invalid: 400,
  wrong_code: 400,
  wrong_credentials: 401,
  unauthorized: 401,
  account_deleted: 401,
  wrong_password: 403,
  purchases_off: 403,
  not_found: 404,
  email_in_use: 409,
  too_large: 413,
  account_full: 413,
  too_many: 429,
  internal: 500,
  unavailable: 503,
};

export type Fault = { code: ErrorCode; message: string };

/** An error whose message is meant for the caller. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  readonly retryAfterMs: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    { retryAfterMs, cause }: { retryAfterMs?: number; cause?: unknown } = {},
  ) {
    super(message, { cause });
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function outage(cause: unknown): Refusal {
  return new Refusal(
    'unavailable',
    'The server cannot use its database just now. Try again shortly.',
    { retryAfterMs: 5000, cause },
  );
}

export function unauthorized(): Refusal {
  return new Refusal('unauthorized', 'Sign in again.');
}

export function accountDeleted(): Refusal {
  return new Refusal('account_deleted', 'This account was deleted.');
}
