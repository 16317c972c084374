import {
  FaultError,
  type Fault,
  type FaultArguments,
  type FaultKey,
} from './faults';

export const STATUS_OF = {
  invalid: 400,
  wrong_code: 400,
  wrong_credentials: 401,
  unauthorized: 401,
  account_deleted: 401,
  wrong_password: 403,
  purchases_off: 403,
  signups_closed: 403,
  not_found: 404,
  email_in_use: 409,
  email_unconfirmed: 409,
  too_large: 413,
  account_full: 413,
  too_many: 429,
  internal: 500,
  unavailable: 503,
};

type ErrorCode = keyof typeof STATUS_OF;
type Row = readonly [code: ErrorCode, field?: string];

/** The API's own refusals, each with its code and its usual field. */
const REFUSALS = {
  malformedRequest: ['invalid', 'request'],
  wrongContentType: ['invalid', 'Content-Type'],
  notJson: ['invalid', 'body'],
  tooDeep: ['invalid', 'body'],
  commonPassword: ['invalid', 'password'],
  samePassword: ['invalid', 'password'],
  notDeviceId: ['invalid', 'id'],
  idNotInPath: ['invalid', 'id'],
  wrongCode: ['wrong_code', 'code'],
  wrongCredentials: ['wrong_credentials'],
  unauthorized: ['unauthorized'],
  accountDeleted: ['account_deleted'],
  wrongPassword: ['wrong_password', 'password'],
  purchasesOff: ['purchases_off'],
  signUpsClosed: ['signups_closed'],
  emailNotListed: ['signups_closed', 'email'],
  notFound: ['not_found'],
  emailInUse: ['email_in_use', 'email'],
  emailUnconfirmed: ['email_unconfirmed'],
  tooManyBytes: ['too_large', 'body'],
  tooManyEntries: ['too_large', 'body'],
  tooManyValues: ['too_large', 'body'],
  tooManyObjects: ['too_large', 'body'],
  tooManyMalformed: ['too_large', 'records'],
  tooManyLargeRecords: ['too_large', 'records'],
  accountFull: ['account_full'],
  waitMinutes: ['too_many'],
  tooMuchAtOnce: ['too_many'],
  busy: ['too_many'],
  failed: ['internal'],
  databaseDown: ['unavailable'],
} as const satisfies Partial<Record<FaultKey, Row>>;

type RefusalKey = keyof typeof REFUSALS;

type Options = { retryAfterMs?: number; cause?: unknown };

/** One of the table's refusals, or the fault that a check found in the input. */
type Arguments =
  | { [Key in RefusalKey]: FaultArguments<Key, Options> }[RefusalKey]
  | [fault: Fault, details?: { code: ErrorCode }];

type Details = Options & Pick<Fault, 'field' | 'values'> & { code?: ErrorCode };

/** A fault that is meant for the caller. */
export class Refusal extends FaultError {
  readonly code: ErrorCode;

  readonly retryAfterMs?: number;

  constructor(...[reason, given]: Arguments) {
    const details: Details = given ?? {};
    const listed = typeof reason === 'string';
    const [code, usualField]: Row = listed
      ? REFUSALS[reason]
      : [details.code ?? 'invalid'];
    const { field = usualField, values, cause } = details;
    super(listed ? { key: reason, field, values } : reason, { cause });
    this.code = code;
    this.retryAfterMs = details.retryAfterMs;
  }
}
